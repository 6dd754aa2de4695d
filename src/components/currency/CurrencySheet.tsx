import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Currency } from '../../api/generated';
import { CURRENCIES } from '../../i18n/currencies';
import { useFormatters } from '../../i18n/useFormatters';
import { selectConverterOf } from '../../store/currency/selectors';
import { useAppSelector } from '../../store/hooks';
import { AppText, ListRow, Sheet } from '../common';

type CurrencyRowProps = { currency: Currency; isSelected: boolean; onPress: () => void };

function CurrencyRow({ currency, isSelected, onPress }: CurrencyRowProps) {
  const { t } = useTranslation();
  const { formatCurrencyPrice, formatUsdPrice } = useFormatters();
  const currentRate = useAppSelector((state) => selectConverterOf(state, currency)?.currentRate);
  if (currentRate === undefined) return null;
  return (
    <ListRow
      title={t(`currency.names.${currency}`)}
      subtitle={
        currency === 'USD'
          ? currency
          : t('currency.rate', {
              currency,
              usd: formatUsdPrice(1),
              rate: formatCurrencyPrice(currentRate, currency),
            })
      }
      isSelected={isSelected}
      onPress={onPress}
      testID={`currency-option-${currency}`}
    />
  );
}

type CurrencySheetProps = {
  isOpen: boolean;
  selectedCurrency: Currency;
  /** Shown above the list. */
  description?: string;
  onSelect: (currency: Currency) => void;
  onClose: () => void;
};

/** Lists the currencies that the phone has a rate for. */
export function CurrencySheet({
  isOpen,
  selectedCurrency,
  description,
  onSelect,
  onClose,
}: CurrencySheetProps) {
  const { t } = useTranslation();
  const status = useAppSelector(({ feedRates }) => {
    if (!feedRates) return 'notLoaded';
    return Object.keys(feedRates.rateDates).length === 0 ? 'unavailable' : undefined;
  });
  const message = status ? t(`currency.${status}`) : description;

  function selectCurrency(currency: Currency) {
    onSelect(currency);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('settings.currency')}>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
      <View>
        {CURRENCIES.map((currency) => (
          <CurrencyRow
            key={currency}
            currency={currency}
            isSelected={currency === selectedCurrency}
            onPress={() => selectCurrency(currency)}
          />
        ))}
      </View>
    </Sheet>
  );
}
