import type { MarketCoin } from './marketData';

export const CHANGE_PERIODS = ['1h', '24h', '7d', '30d'] as const;
export type ChangePeriod = (typeof CHANGE_PERIODS)[number];

export const CHANGE_FIELDS = {
  '1h': 'change1hPct',
  '24h': 'change24hPct',
  '7d': 'change7dPct',
  '30d': 'change30dPct',
} as const;

const MAX_NOISE_PCT = 0.4;

export type ChangeDirection = 'rising' | 'falling' | 'neutral';

export const getChangePct = (coin: MarketCoin, period: ChangePeriod) => coin[CHANGE_FIELDS[period]];

/** Neutral when `changePct` is missing or rounds to 0.00. */
export function getDirection(changePct: number | null): ChangeDirection {
  if (changePct === null || Math.abs(changePct) < 0.005) return 'neutral';
  return changePct > 0 ? 'rising' : 'falling';
}

/** Also neutral for a stablecoin's noise: a small change of a coin whose sparkline the server sends as constant. */
export function getCoinDirection(coin: MarketCoin, period: ChangePeriod): ChangeDirection {
  const changePct = getChangePct(coin, period);
  const isNoise =
    Math.abs(changePct ?? 0) < MAX_NOISE_PCT &&
    coin.sparkline?.every((level, _index, levels) => level === levels[0]);
  return isNoise ? 'neutral' : getDirection(changePct);
}
