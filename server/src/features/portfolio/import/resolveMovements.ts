import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '../../../durations.js';
import type { CoinDate } from '../../markets/closingPrices.js';
import { isCurrency, type Currency } from '../../markets/exchangeRates/currencies.js';
import type { ExchangeRates } from '../../markets/exchangeRates/service.js';
import { isDollarStablecoin } from '../csv/currencies.js';
import type { Asset, Movement, Timestamp } from '../csv/movement.js';
import type { MovementFile } from '../csv/readMovements.js';
import { resolveCoins, type CoinReference, type CoinResolution, type KnownCoin } from './resolveCoins.js';
import type { ImportAnswers } from './schemas.js';

const MAX_RATE_DRIFT = 0.02;

/** A price per unit, as paid and in USD. */
export interface UnitPrice {
  price: string;
  currency: Currency;
  priceUsd: string;
}

export interface ResolvedMovement extends Movement {
  /** In the user's zone. */
  date: string;
  time: string | null;
  /** The file's price, unless it has none or its currency has no exchange rate. */
  statedPrice: UnitPrice | undefined;
  assetCoin: CoinResolution;
  counterCoin: CoinResolution | undefined;
  feeCoin: CoinResolution | undefined;
}

export interface MovementContext {
  coins: KnownCoin[];
  rates: ExchangeRates;
  timeZone: string;
  today: string;
  answers: ImportAnswers;
}

export type ResolvedFile = ReturnType<typeof resolveMovements>;

/** A dollar stablecoin counts as USD. Undefined for a currency without exchange rates. */
export function toCurrency(symbol: string): Currency | undefined {
  if (isDollarStablecoin(symbol)) return 'USD';
  return isCurrency(symbol) ? symbol : undefined;
}

/**
 * An export's USD value used the rate of the moment, which can differ a little from the day's final one. A larger
 * difference means that the amount was edited in the file.
 */
export function preferExportedUsd(
  convertedUsd: string,
  currency: Currency,
  exportedUsd: string | undefined,
): string {
  if (currency === 'USD' || exportedUsd === undefined) return convertedUsd;
  return Math.abs(Number(exportedUsd) / Number(convertedUsd) - 1) <= MAX_RATE_DRIFT
    ? exportedUsd
    : convertedUsd;
}

function toLocalTime({ date, time, utcMs }: Timestamp, timeZone: string) {
  if (utcMs === null) return { date, time };
  const localText = new Date(utcMs + tzOffset(timeZone, new Date(utcMs)) * MINUTE_MS).toISOString();
  return { date: localText.slice(0, 10), time: localText.slice(11, 19) };
}

function readStatedPrice(
  { price, exported }: Movement,
  date: string,
  rates: ExchangeRates,
): UnitPrice | undefined {
  const currency = price && toCurrency(price.currency);
  if (!price || !currency) return undefined;
  const priceUsd = preferExportedUsd(
    rates.convertToUsd(price.amount, currency, date),
    currency,
    exported?.priceUsd,
  );
  return { price: price.amount, currency, priceUsd };
}

function listReferences({
  asset,
  counter,
  fee,
  date,
  statedPrice,
}: Omit<ResolvedMovement, `${string}Coin`>): CoinReference[] {
  const priceUsd = statedPrice && Number(statedPrice.priceUsd);
  const references: CoinReference[] = [{ asset, date, priceUsd }];
  if (counter) {
    const counterPriceUsd =
      priceUsd && counter.quantity
        ? (priceUsd * Number(asset.quantity)) / Number(counter.quantity)
        : undefined;
    references.push({ asset: counter, date, priceUsd: counterPriceUsd });
  }
  if (fee && !fee.isCash) references.push({ asset: fee, date, priceUsd: undefined });
  return references;
}

/** Gives each movement the user's date and time, its price in USD and its coins. */
export function resolveMovements(
  file: MovementFile,
  { coins, rates, timeZone, today, answers }: MovementContext,
) {
  const datedMovements = file.movements.map((movement) => {
    const { date, time } = toLocalTime(movement.timestamp, timeZone);
    return { ...movement, date, time, statedPrice: readStatedPrice(movement, date, rates) };
  });
  const { resolutions, questions } = resolveCoins(datedMovements.flatMap(listReferences), {
    coins,
    today,
    format: file.format,
    choices: answers.coinChoices,
  });
  const getResolution = (asset: Asset | null) => (asset ? resolutions.get(asset) : undefined);
  const movements = datedMovements.map((movement): ResolvedMovement => ({
    ...movement,
    assetCoin: getResolution(movement.asset) as CoinResolution,
    counterCoin: getResolution(movement.counter),
    feeCoin: getResolution(movement.fee),
  }));
  return { ...file, movements, coinQuestions: questions };
}

/** The day prices that can be needed to value `movements`, each once. */
export function listNeededPrices(movements: ResolvedMovement[]): CoinDate[] {
  const coinDates = new Map<string, CoinDate>();
  for (const { date, statedPrice, assetCoin, counterCoin, feeCoin, counter } of movements) {
    const resolutions = statedPrice
      ? [
          counter?.quantity === null ? counterCoin : undefined,
          feeCoin?.coin === assetCoin.coin ? undefined : feeCoin,
        ]
      : [assetCoin, counterCoin, feeCoin];
    for (const coin of resolutions.flatMap((resolution) => resolution?.coin ?? []))
      if (!isDollarStablecoin(coin.symbol.toUpperCase()))
        coinDates.set(`${date} ${coin.id}`, { coinId: coin.id, date });
  }
  return [...coinDates.values()];
}
