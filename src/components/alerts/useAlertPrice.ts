import type { Currency } from '../../api/generated';
import { getCoinDirection } from '../../domain/markets/changePeriods';
import { useFormatters } from '../../i18n/useFormatters';
import { selectConverterOf } from '../../store/currency/selectors';
import { useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';

const MAX_SHOWN_DIGIT_COUNT = 8;

/** A coin's price in an alert's `currency`, as a decimal and as text. Undefined without a quote or a rate. */
export function useAlertPrice(coinId: string, currency: Currency, target: string | undefined) {
  const { formatCurrencyPrice, formatExactCurrencyPrice } = useFormatters();
  const coin = useCoin(coinId);
  const converter = useAppSelector((state) => selectConverterOf(state, currency));
  if (!coin || !converter) return undefined;

  const price = converter.convertUsd(coin.priceUsd);
  // Rounding must not make the price equal the target, or 1, which is a stablecoin's peg.
  const roundedText = formatCurrencyPrice(price, currency);
  const isAmbiguous = [target, '1'].some((level) => formatCurrencyPrice(level, currency) === roundedText);
  const exactPrice = currency === 'USD' ? price : price.prec(MAX_SHOWN_DIGIT_COUNT);
  return {
    value: price.toFixed(),
    text: isAmbiguous ? formatExactCurrencyPrice(exactPrice, currency) : roundedText,
    change24hPct: converter.convertChangePct(coin.change24hPct),
    direction: getCoinDirection(coin, '24h', converter),
  };
}

export type AlertPrice = ReturnType<typeof useAlertPrice>;
