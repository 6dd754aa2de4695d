import { useEffect, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../common';
import { CurrencySheet } from '../../currency/CurrencySheet';
import { getAmountError } from './amountSchema';
import type { TransactionFormValues } from './transactionFormSchema';
import { UnitButton } from './UnitButton';
import type { MarketPrice } from './useMarketPrice';

export function PriceField({ marketPrice }: { marketPrice: MarketPrice }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TransactionFormValues>();
  const { field, fieldState } = useController({ control, name: 'price' });
  const currency = useWatch({ control, name: 'currency' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { setIsFieldFocused } = marketPrice;
  // An input that is removed while focused reports no blur.
  useEffect(() => () => setIsFieldFocused(false), [setIsFieldFocused]);

  function changeText(text: string) {
    setValue('isPricePrefilled', false, { shouldDirty: true });
    field.onChange(text);
  }

  return (
    <>
      <AmountField
        label={t(marketPrice.isStalePrefill ? 'portfolio.form.stalePrice' : 'portfolio.form.price')}
        unit={currency}
        value={field.value}
        onChangeText={changeText}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
        error={getAmountError(fieldState.error, t)}
        hint={marketPrice.isMissing && field.value === '' ? t('portfolio.form.noMarketPrice') : undefined}
        trailing={
          <UnitButton
            unit={currency}
            accessibilityLabel={t('settings.currency')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        testID="price-field"
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        selectedCurrency={currency}
        description={t('portfolio.form.currencyDescription')}
        onSelect={(selectedCurrency) => setValue('currency', selectedCurrency, { shouldDirty: true })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
