import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetCoinPriceOnDateQuery } from '../../../api/portfolioApi';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useCoin, useIsQuoteStale } from '../../../store/market';
import { AmountField, TextButton } from '../../common';
import { getAmountError, type TransactionFormValues } from './useTransactionForm';

type TransactionPriceFieldProps = { today: string; isInitiallyPrefilled: boolean };

/** Follows the market price of the chosen coin and date until the user types a price. */
export function TransactionPriceField({ today, isInitiallyPrefilled }: TransactionPriceFieldProps) {
  const { t } = useTranslation();
  const { formatInput } = useDecimalInput();
  const { control, clearErrors, setValue } = useFormContext<TransactionFormValues>();
  const { field, fieldState } = useController({ control, name: 'priceUsd' });
  const [coinId, date] = useWatch({ control, name: ['coinId', 'date'] });
  const [isPrefilled, setIsPrefilled] = useState(isInitiallyPrefilled);

  const coin = useCoin(coinId || undefined);
  const isQuoteStale = useIsQuoteStale(coinId);
  const { currentData } = useGetCoinPriceOnDateQuery(coinId && date !== today ? { coinId, date } : skipToken);
  const marketPriceUsd = date === today ? coin?.priceUsd : currentData?.priceUsd;
  const marketPriceText = marketPriceUsd ? formatInput(marketPriceUsd) : '';

  useEffect(() => {
    if (!isPrefilled) return;
    setValue('priceUsd', marketPriceText);
    if (marketPriceText) clearErrors('priceUsd');
  }, [isPrefilled, marketPriceText, setValue, clearErrors]);

  function changeText(text: string) {
    setIsPrefilled(false);
    field.onChange(text);
  }

  const isStalePrefill = isPrefilled && date === today && isQuoteStale;
  const canUseMarketPrice = marketPriceText !== '' && marketPriceText !== field.value;
  return (
    <AmountField
      label={t(isStalePrefill ? 'portfolio.form.stalePrice' : 'portfolio.form.price')}
      unit="USD"
      value={field.value}
      onChangeText={changeText}
      error={getAmountError(fieldState.error, t)}
      trailing={
        canUseMarketPrice ? (
          <TextButton label={t('portfolio.form.useMarketPrice')} onPress={() => setIsPrefilled(true)} />
        ) : undefined
      }
      testID="price-field"
    />
  );
}
