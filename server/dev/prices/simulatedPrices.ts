import { HOUR_MS } from '../../src/durations.js';
import { toDecimal } from '../../src/decimal.js';
import { simulatedCoinsById, type SimulatedCoin } from './catalog.js';
import { hashToUnit, sampleRandomWalk, sampleValueNoise } from './noise.js';
import { PEGS_USD, UNDERLYING_COIN_IDS } from './referenceValues.js';

const MARKET_SEED = 5000;
const BITCOIN_DAILY_VOLATILITY = 0.023;
const PEG_DEVIATION = 0.0004;

/** Follows the market, as Bitcoin does exactly, and adds noise of its own that grows down the ranks. */
function calculateLogReturn({ index }: SimulatedCoin, timeMs: number): number {
  const marketReturn = BITCOIN_DAILY_VOLATILITY * sampleRandomWalk(MARKET_SEED, timeMs);
  if (index === 0) return marketReturn;
  const beta = 0.95 + 0.35 * hashToUnit(index, 5);
  const ownVolatility = (0.008 + 0.0045 * Math.log(index)) * (0.7 + 0.6 * hashToUnit(index, 6));
  return beta * marketReturn + ownVolatility * sampleRandomWalk(index, timeMs);
}

export function calculatePriceUsd(coin: SimulatedCoin, timeMs: number): number {
  if (PEGS_USD.has(coin.id))
    return coin.basePriceUsd * (1 + PEG_DEVIATION * sampleValueNoise(coin.index, timeMs, 3 * HOUR_MS));
  const underlyingCoin = simulatedCoinsById.get(UNDERLYING_COIN_IDS[coin.id] ?? '') ?? coin;
  return coin.basePriceUsd * Math.exp(calculateLogReturn(underlyingCoin, timeMs));
}

/** As feeds quote: whole cents for a large price, five significant digits for any other. */
export const roundPriceUsd = (priceUsd: number) =>
  Number(priceUsd >= 100 ? priceUsd.toFixed(2) : priceUsd.toPrecision(5));

/** The simulated price as a decimal string. The same coin and time always give the same price. */
export function getSimulatedPrice(coinId: string, time: Date): string {
  const coin = simulatedCoinsById.get(coinId);
  if (!coin) throw new Error(`coinId must be in the simulated catalogue, received "${coinId}"`);
  return toDecimal(roundPriceUsd(calculatePriceUsd(coin, time.getTime())));
}

export function calculateChangePct(coin: SimulatedCoin, priceUsd: number, earlierTimeMs: number): number {
  return (priceUsd / calculatePriceUsd(coin, earlierTimeMs) - 1) * 100;
}
