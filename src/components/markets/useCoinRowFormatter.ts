import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CurrencyConverter } from '../../domain/currency/currencyConverter';
import { getChangePct, getCoinDirection, type ChangePeriod } from '../../domain/markets/changePeriods';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useSparklineConverter } from '../../store/currency/useSparklineConverter';
import type { MarketCoin } from '../../store/market';
import { useChangePeriod } from '../../store/market/useChangePeriod';

type Formatters = ReturnType<typeof useFormatters>;

// A space keeps each line's height.
const BLANK_TEXT = '\u00a0';

export const BLANK_FIGURES = {
  price: BLANK_TEXT,
  change: BLANK_TEXT,
  marketCap: BLANK_TEXT,
  volume: BLANK_TEXT,
  staleLabel: BLANK_TEXT,
  direction: 'neutral',
  sparkline: null,
  sparklineDirection: 'neutral',
} as const;

function createCoinRowFormatter(
  t: TFunction,
  formatters: Formatters,
  period: ChangePeriod,
  converter: CurrencyConverter,
  getSparkline: ReturnType<typeof useSparklineConverter>,
) {
  const { formatConvertedCompact, formatNumber, formatSignedPercent, formatConvertedPrice } = formatters;
  const periodPhrase = t(`markets.periods.${period}.phrase`);
  const staleLabel = t('markets.row.stale');

  function formatRow(coin: MarketCoin) {
    const changePct = getChangePct(coin, period, converter);
    const figures = {
      price: formatConvertedPrice(coin.priceUsd),
      change: formatSignedPercent(changePct, Math.abs(changePct ?? 0) >= 100 ? 0 : 2),
      marketCap: formatConvertedCompact(coin.marketCapUsd),
      volume: formatConvertedCompact(coin.volume24hUsd),
    };
    const { name, symbol } = coin;
    return {
      ...figures,
      staleLabel,
      summary: t('markets.row.summary', {
        ...figures,
        name,
        symbol,
        rank: formatNumber(coin.rank),
        period: periodPhrase,
      }),
      direction: getCoinDirection(coin, period, converter),
      sparkline: getSparkline(coin),
      // The sparkline covers 24 hours whichever period is selected.
      sparklineDirection: getCoinDirection(coin, '24h', converter),
    };
  }

  // A coin keeps its identity until its quote changes, so each quote is formatted once.
  const rowsByCoin = new WeakMap<MarketCoin, ReturnType<typeof formatRow>>();
  return (coin: MarketCoin) => {
    const row = rowsByCoin.get(coin) ?? formatRow(coin);
    rowsByCoin.set(coin, row);
    return row;
  };
}

export type CoinRowFormatter = ReturnType<typeof createCoinRowFormatter>;

/** A list calls it once and passes the result to its rows, which then need no translation hook of their own. */
export function useCoinRowFormatter(): CoinRowFormatter {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const period = useChangePeriod();
  const converter = useCurrencyConverter();
  const getSparkline = useSparklineConverter();
  return useMemo(
    () => createCoinRowFormatter(t, formatters, period, converter, getSparkline),
    [t, formatters, period, converter, getSparkline],
  );
}
