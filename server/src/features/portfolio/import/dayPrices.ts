import { Big } from '../../../decimal.js';
import { readBitcoinCandles } from '../../markets/bitcoinCandles.js';
import type { CoinDate } from '../../markets/closingPrices.js';
import { isDollarStablecoin } from '../csv/currencies.js';
import type { KnownCoin } from './resolveCoins.js';
import type { ResolvedMovement } from './resolveMovements.js';

export type DayPrice = CoinDate & { priceUsd: string };
export type FindDayPrice = (coin: KnownCoin, date: string) => Big | undefined;

const ONE = new Big('1');

let bitcoinCloses: Map<string, string> | undefined;

/** The feed's history reaches back one year, and most older exchanges of two coins were against Bitcoin. */
function findShippedPrice(coin: KnownCoin, date: string): string | undefined {
  if (coin.id !== 'bitcoin') return undefined;
  bitcoinCloses ??= new Map(readBitcoinCandles().map((candle) => [candle.date, String(candle.close)]));
  return bitcoinCloses.get(date);
}

function listStatedPrices(movements: ResolvedMovement[]): DayPrice[] {
  return movements.flatMap(({ assetCoin, statedPrice, date }) =>
    assetCoin.coin && assetCoin.multiplier === '1' && statedPrice && statedPrice.priceUsd !== '0'
      ? [{ coinId: assetCoin.coin.id, date, priceUsd: statedPrice.priceUsd }]
      : [],
  );
}

/** A day's price is the last of `knownPrices` for it, else one that the file states, else a current or shipped one. */
export function createDayPriceFinder(
  movements: ResolvedMovement[],
  knownPrices: DayPrice[],
  utcToday: string,
): FindDayPrice {
  const pricesByKey = new Map(
    [...listStatedPrices(movements), ...knownPrices].map(({ coinId, date, priceUsd }) => [
      `${date} ${coinId}`,
      priceUsd,
    ]),
  );
  return (coin, date) => {
    if (isDollarStablecoin(coin.symbol.toUpperCase())) return ONE;
    const priceUsd =
      pricesByKey.get(`${date} ${coin.id}`) ??
      (date >= utcToday ? coin.priceUsd : findShippedPrice(coin, date));
    return priceUsd === undefined ? undefined : new Big(priceUsd);
  };
}
