import { groupBy } from '../../../arrays.js';
import { addCalendarDays } from '../../../localDate.js';
import type { CsvFormatName } from '../csv/formats/csvFormat.js';
import type { Asset } from '../csv/movement.js';
import type { CoinQuestion, ImportAnswers } from './schemas.js';
import { TICKER_RULES, type TickerRule } from './tickerRules.js';

// The feed's records are daily aggregates, which one exchange's price can exceed.
const PRICE_RECORD_TOLERANCE = 3;
const YEAR_WITH_MARGIN_DAY_COUNT = 400;

export interface KnownCoin {
  id: string;
  symbol: string;
  name: string;
  rank: number | null;
  priceUsd: string;
  allTimeLowUsd: number | null;
  allTimeHighUsd: number | null;
  change1yPct: number | null;
}

/** One mention of a coin in a file. */
export interface CoinReference {
  asset: Asset;
  date: string;
  /** Per unit, where the file states or implies one. */
  priceUsd: number | undefined;
}

export type CoinResolution = { coinKey: string } & (
  { coin: KnownCoin; multiplier: string } | { coin: undefined; reason: 'unknown_coin' | 'needs_answer' }
);

interface ResolutionContext {
  /** In rank order. */
  coins: KnownCoin[];
  format: CsvFormatName;
  today: string;
  choices: ImportAnswers['coinChoices'];
}

const findRule = ({ asset, date }: CoinReference, format: CsvFormatName) =>
  TICKER_RULES.get(asset.symbol)?.find(
    ({ before, formats }) => (!before || date < before) && (formats?.includes(format) ?? true),
  );

/** Distinguishes the mentions of one ticker that can mean different coins. */
function getVariant(reference: CoinReference, format: CsvFormatName): string {
  const before = findRule(reference, format)?.before;
  return reference.asset.coinId ?? reference.asset.coinName ?? (before ? `< ${before}` : '');
}

function isPriceImpossible(
  { allTimeLowUsd, allTimeHighUsd }: KnownCoin,
  { priceUsd }: CoinReference,
): boolean {
  if (!priceUsd) return false;
  return (
    priceUsd * PRICE_RECORD_TOLERANCE < (allTimeLowUsd ?? 0) ||
    priceUsd / PRICE_RECORD_TOLERANCE > (allTimeHighUsd ?? Infinity)
  );
}

/** Identifies each reference's coin by its id, the ticker rules, its symbol and name, or the user's choice. */
export function resolveCoins(
  references: CoinReference[],
  { coins, format, today, choices = [] }: ResolutionContext,
) {
  const coinsById = new Map(coins.map((coin) => [coin.id, coin]));
  const coinsBySymbol = groupBy(coins, ({ symbol }) => symbol.toUpperCase());
  const chosenCoinIds = new Map(choices.map(({ symbol, coinId }) => [symbol, coinId]));
  // A feed that reports one-year changes omits that of a coin which is younger.
  const reportsAge = typeof coins[0]?.change1yPct === 'number';
  const earliestYoungCoinDate = addCalendarDays(today, -YEAR_WITH_MARGIN_DAY_COUNT);

  function identifyCoin(
    { coinId, symbol, coinName }: Asset,
    rule: TickerRule | undefined,
    group: CoinReference[],
  ) {
    if (coinId) return coinsById.get(coinId) ?? coinsById.get(coinId.toLowerCase());
    const symbolMatches = coinsBySymbol.get(symbol) ?? [];
    const namedCoin = symbolMatches.find(({ name }) => name.toLowerCase() === coinName?.toLowerCase());
    if (namedCoin) return namedCoin;
    if (rule) return (!rule.needsConfirmation && coinsById.get(rule.coinId ?? '')) || 'reused_ticker';

    const [coin, ...otherMatches] = symbolMatches;
    const hasOtherMeaning = TICKER_RULES.get(symbol)?.some(
      ({ coinId, before }) => coinId && !before && coinId !== coin?.id,
    );
    if (!coin || otherMatches.length > 0 || hasOtherMeaning || coinName) return 'shared_ticker';
    if (group.some((reference) => isPriceImpossible(coin, reference))) return 'impossible_price';
    const isYoung = reportsAge && coin.change1yPct === null;
    return isYoung && group.some(({ date }) => date < earliestYoungCoinDate) ? 'impossible_date' : coin;
  }

  function listOptions(symbol: string, chosenCoinId: string | null | undefined): CoinQuestion['options'] {
    const ruleCoinIds = TICKER_RULES.get(symbol)?.map(({ coinId }) => coinId) ?? [];
    const coinIds = [...(coinsBySymbol.get(symbol) ?? []).map(({ id }) => id), ...ruleCoinIds];
    const options = [...new Set(coinIds)].flatMap((coinId) => coinsById.get(coinId ?? '') ?? []);
    const chosenCoin = coinsById.get(chosenCoinId ?? '');
    if (options.length > 0 && chosenCoin && !options.includes(chosenCoin)) options.push(chosenCoin);
    return options.map(({ id, name, rank }) => ({ coinId: id, name, rank }));
  }

  const questions: CoinQuestion[] = [];

  function resolveGroup(coinKey: string, reference: CoinReference, group: CoinReference[]): CoinResolution {
    const rule = reference.asset.coinId ? undefined : findRule(reference, format);
    const chosenCoinId = chosenCoinIds.get(coinKey);
    const identity = identifyCoin(reference.asset, rule, group);
    const options = typeof identity === 'string' ? listOptions(reference.asset.symbol, chosenCoinId) : [];
    if (typeof identity === 'string' && options.length > 0)
      questions.push({ symbol: coinKey, reason: identity, options });

    const identifiedCoin = typeof identity === 'string' ? undefined : identity;
    const coin = chosenCoinId === undefined ? identifiedCoin : coinsById.get(chosenCoinId ?? '');
    if (coin) return { coinKey, coin, multiplier: (coin.id === rule?.coinId && rule.multiplier) || '1' };
    return {
      coinKey,
      coin,
      reason: options.length > 0 && chosenCoinId !== null ? 'needs_answer' : 'unknown_coin',
    };
  }

  const resolutions = new Map<Asset, CoinResolution>();
  for (const [symbol, symbolGroup] of groupBy(references, ({ asset }) => asset.symbol)) {
    const variants = groupBy(symbolGroup, (reference) => getVariant(reference, format));
    for (const [variant, group] of variants) {
      const coinKey = variants.size > 1 && variant ? `${symbol} (${variant})` : symbol;
      const resolution = resolveGroup(coinKey, group[0] as CoinReference, group);
      for (const { asset } of group) resolutions.set(asset, resolution);
    }
  }
  return { resolutions, questions };
}
