import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetCoinPriceOnDateQuery } from '../../../store/api/portfolioApi';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useCoin, useIsQuoteStale } from '../../../store/market';
import { AmountField, TextButton } from '../../common';
import { getAmountError } from './amountSchema';
import type { TransactionFormValues } from './useTransactionForm';

/** Follows the market price of the chosen coin and date until the user types a price. */
export function TransactionPriceField({ today }: { today: string }) {
  const { t } = useTranslation();
  const { formatInput } = useDecimalInput();
  const { control, clearErrors, setValue } = useFormContext<TransactionFormValues>();
  const { field, fieldState } = useController({ control, name: 'priceUsd' });
  const [coinId, date, isPrefilled] = useWatch({ control, name: ['coinId', 'date', 'isPricePrefilled'] });
  const setIsPrefilled = (value: boolean) => setValue('isPricePrefilled', value, { shouldDirty: true });

  const coin = useCoin(coinId || undefined);
  const isQuoteStale = useIsQuoteStale(coinId);
  const { currentData, isFetching } = useGetCoinPriceOnDateQuery(
    coinId && date !== today ? { coinId, date } : skipToken,
  );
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
  const isMarketPriceMissing = coinId !== '' && marketPriceText === '' && !isFetching;
  return (
    <AmountField
      label={t(isStalePrefill ? 'portfolio.form.stalePrice' : 'portfolio.form.price')}
      unit="USD"
      value={field.value}
      onChangeText={changeText}
      error={getAmountError(fieldState.error, t)}
      hint={isMarketPriceMissing ? t('portfolio.form.noMarketPrice') : undefined}
      trailing={
        canUseMarketPrice ? (
          <TextButton label={t('portfolio.form.useMarketPrice')} onPress={() => setIsPrefilled(true)} />
        ) : undefined
      }
      testID="price-field"
    />
  );
}
