import type { CoinReference } from '../csv/importRows.js';
import { groupBy } from '../../../arrays.js';
import type { CoinQuestion, ImportAnswers } from './schemas.js';

export interface KnownCoin {
  id: string;
  symbol: string;
  name: string;
  rank: number | null;
}

export type CoinResolution = KnownCoin | 'unknown_coin' | 'needs_answer';

/** Identifies a row's coin by its id, else by its symbol and name, else by the user's choice. `coins` is in rank order. */
export function createCoinResolver(coins: KnownCoin[], choices: ImportAnswers['coinChoices'] = []) {
  const coinsById = new Map(coins.map((coin) => [coin.id, coin]));
  const coinsBySymbol = groupBy(coins, ({ symbol }) => symbol.toUpperCase());
  const chosenCoinIds = new Map(choices.map(({ symbol, coinId }) => [symbol, coinId]));
  const questions = new Map<string, CoinQuestion>();

  function resolveCoin({ coinId, symbol, coinName }: CoinReference): CoinResolution {
    if (coinId) return coinsById.get(coinId) ?? coinsById.get(coinId.toLowerCase()) ?? 'unknown_coin';
    const candidates = coinsBySymbol.get(symbol) ?? [];
    const matches = coinName
      ? candidates.filter(({ name }) => name.toLowerCase() === coinName.toLowerCase())
      : candidates;
    if (matches[0] && matches.length === 1) return matches[0];
    if (candidates.length === 0) return 'unknown_coin';

    questions.set(symbol, {
      symbol,
      options: candidates.map(({ id, name, rank }) => ({ coinId: id, name, rank })),
    });
    const chosenCoinId = chosenCoinIds.get(symbol);
    if (chosenCoinId === null) return 'unknown_coin';
    return candidates.find(({ id }) => id === chosenCoinId) ?? 'needs_answer';
  }

  return { resolveCoin, getQuestions: () => [...questions.values()] };
}
