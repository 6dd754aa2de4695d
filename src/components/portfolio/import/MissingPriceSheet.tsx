import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useFormatters } from '../../../i18n/useFormatters';
import { AmountField, AppText, Button, Sheet, TextButton } from '../../common';
import { createAmountSchema, getAmountError } from '../form/amountSchema';

type MissingPriceSheetProps = {
  isOpen: boolean;
  symbol: string;
  date: string;
  onSubmit: (priceUsd: string) => void;
  onSearchCoin: () => void;
  onClose: () => void;
};

/** Asks for a coin's USD price on a date for which the server has none. */
export function MissingPriceSheet({
  isOpen,
  symbol,
  date,
  onSubmit,
  onSearchCoin,
  onClose,
}: MissingPriceSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`${symbol} · ${formatDate(date)}`}>
      <AppText color="textSecondary">{t('portfolio.import.priceExplanation', { symbol })}</AppText>
      <PriceForm onSubmit={onSubmit} />
      <TextButton label={t('portfolio.import.chooseAnotherCoin')} onPress={onSearchCoin} />
    </Sheet>
  );
}

function PriceForm({ onSubmit }: Pick<MissingPriceSheetProps, 'onSubmit'>) {
  const { t } = useTranslation();
  const { parseInput } = useDecimalInput();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ priceUsd: createAmountSchema(parseInput) })),
    defaultValues: { priceUsd: '' },
  });
  const { field, fieldState } = useController({ control, name: 'priceUsd' });
  const submitPrice = handleSubmit(({ priceUsd }) => onSubmit(priceUsd));

  return (
    <>
      <AmountField
        label={t('portfolio.form.price')}
        unit="USD"
        value={field.value}
        onChangeText={field.onChange}
        error={getAmountError(fieldState.error, t)}
        testID="price-field"
      />
      <Button label={t('portfolio.import.usePrice')} onPress={() => void submitPrice()} />
    </>
  );
}
