import type { CurrencyConverter } from '../currency/currencyConverter';
import type { MarketCoin } from './marketData';

export const CHANGE_PERIODS = ['1h', '24h', '7d', '30d'] as const;
export type ChangePeriod = (typeof CHANGE_PERIODS)[number];

export const CHANGE_FIELDS = {
  '1h': 'change1hPct',
  '24h': 'change24hPct',
  '7d': 'change7dPct',
  '30d': 'change30dPct',
} as const;

// Exchange rates are daily, so a 1-hour change includes no move of the currency.
const PERIOD_DAY_COUNTS = { '1h': 0, '24h': 1, '7d': 7, '30d': 30 };
const MAX_NOISE_PCT = 0.4;

type ChangeDirection = 'rising' | 'falling' | 'neutral';

/** In the display currency. */
export function getChangePct(
  coin: MarketCoin,
  period: ChangePeriod,
  converter: CurrencyConverter,
): number | null {
  return converter.convertChangePct(coin[CHANGE_FIELDS[period]], PERIOD_DAY_COUNTS[period]);
}

/** Neutral when `changePct` is missing or rounds to 0.00. */
function getDirection(changePct: number | null): ChangeDirection {
  if (changePct === null || Math.abs(changePct) < 0.005) return 'neutral';
  return changePct > 0 ? 'rising' : 'falling';
}

/** Also neutral for a stablecoin's noise: a small change of a coin whose sparkline the server sends as constant. */
export function getCoinDirection(
  coin: MarketCoin,
  period: ChangePeriod,
  converter: CurrencyConverter,
): ChangeDirection {
  const changePct = getChangePct(coin, period, converter);
  const isNoise =
    Math.abs(changePct ?? 0) < MAX_NOISE_PCT &&
    coin.sparkline?.every((level, _index, levels) => level === levels[0]);
  return isNoise ? 'neutral' : getDirection(changePct);
}
