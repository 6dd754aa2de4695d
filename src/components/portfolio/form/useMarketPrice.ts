import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDecimalInput } from '../../../i18n/useDecimalInput';
import { useGetCoinPriceOnDateQuery } from '../../../store/api/portfolioApi';
import { selectConverterOf } from '../../../store/currency/selectors';
import { useAppSelector } from '../../../store/hooks';
import { useCoin, useIsQuoteStale } from '../../../store/market';
import type { TransactionFormValues } from './transactionFormSchema';

const SIGNIFICANT_DIGIT_COUNT = 7;
const MAX_FRACTION_DIGIT_COUNT = 20;

/**
 * Keeps the form's price at the market price of its coin, date and currency until the user types one. The text of a
 * focused field is not replaced, since that would move its cursor or drop its selection.
 */
export function useMarketPrice(today: string) {
  const { formatInput } = useDecimalInput();
  const { control, clearErrors, setValue } = useFormContext<TransactionFormValues>();
  const [coinId, date, currency, isPrefilled] = useWatch({
    control,
    name: ['coinId', 'date', 'currency', 'isPricePrefilled'],
  });
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const converter = useAppSelector((state) => selectConverterOf(state, currency));
  const coin = useCoin(coinId || undefined);
  const isQuoteStale = useIsQuoteStale(coinId);
  const { currentData, isFetching } = useGetCoinPriceOnDateQuery(
    coinId && date !== today ? { coinId, date } : skipToken,
  );

  const priceUsd = date === today ? coin?.priceUsd : currentData?.priceUsd;
  const price = priceUsd ? converter?.convertUsd(priceUsd, date === today ? undefined : date) : undefined;
  const text = price ? formatInput(price.prec(SIGNIFICANT_DIGIT_COUNT).round(MAX_FRACTION_DIGIT_COUNT)) : '';

  useEffect(() => {
    if (!isPrefilled || isFieldFocused) return;
    setValue('price', text);
    if (text) clearErrors('price');
  }, [isPrefilled, isFieldFocused, text, setValue, clearErrors]);

  return {
    text,
    setIsFieldFocused,
    isMissing: coinId !== '' && text === '' && !isFetching,
    isStalePrefill: isPrefilled && date === today && isQuoteStale,
  };
}

export type MarketPrice = ReturnType<typeof useMarketPrice>;
