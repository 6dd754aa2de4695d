import type Big from 'big.js';
import type { PortfolioHistory, Transaction } from '../../api/generated';
import type { CurrencyConverter } from '../currency/currencyConverter';
import { calculateHoldingAt, ZERO, type Holding } from './holdings';
import { calculatePercentage, type ValuedHolding } from './valuation';

/** A holding at the start of a range. `value` is null when the coin was held and has no price at that time. */
export type OpeningHolding = Pick<Holding, 'moneyIn' | 'moneyOut'> & { value: Big | null };

const EMPTY_OPENING: OpeningHolding = { value: ZERO, moneyIn: ZERO, moneyOut: ZERO };

type Opening = NonNullable<PortfolioHistory['opening']>;

export function calculateOpeningHoldings(
  transactionsByCoinId: ReadonlyMap<string, Transaction[]>,
  opening: Opening,
  converter: CurrencyConverter,
): Map<string, OpeningHolding> {
  const pricesUsd = new Map(opening.prices.map(({ coinId, priceUsd }) => [coinId, priceUsd]));
  const entries = Array.from(transactionsByCoinId, ([coinId, transactions]): [string, OpeningHolding] => {
    const holding = calculateHoldingAt(coinId, transactions, converter, opening.localTime);
    const priceUsd = holding?.quantity.eq(ZERO) ? 0 : pricesUsd.get(coinId);
    if (!holding || priceUsd === undefined) return [coinId, { ...EMPTY_OPENING, value: null }];
    const value = holding.quantity.times(converter.convertUsd(priceUsd, Date.parse(opening.time)));
    return [coinId, { ...holding, value }];
  });
  return new Map(entries);
}

/**
 * The change in value since `openings`, less the inflows and plus the outflows. The percentage
 * is of the opening value plus the inflows. A coin without an entry in `openings` counts from its first
 * transaction, and one that lacks its opening or current price is excluded.
 */
export function calculateRangeGain(holdings: ValuedHolding[], openings: ReadonlyMap<string, OpeningHolding>) {
  const excludedCoinIds: string[] = [];
  let gain = ZERO;
  let investedAmount = ZERO;
  for (const holding of holdings) {
    const opening = openings.get(holding.coinId) ?? EMPTY_OPENING;
    const value = holding.quantity.eq(ZERO) ? ZERO : holding.value;
    if (value === null || opening.value === null) {
      excludedCoinIds.push(holding.coinId);
      continue;
    }
    const coinInvestedAmount = opening.value.plus(holding.moneyIn).minus(opening.moneyIn);
    gain = gain.plus(value).plus(holding.moneyOut).minus(opening.moneyOut).minus(coinInvestedAmount);
    investedAmount = investedAmount.plus(coinInvestedAmount);
  }
  const isKnown = excludedCoinIds.length === 0 || investedAmount.gt(ZERO) || !gain.eq(ZERO);
  return { gain: isKnown ? gain : null, gainPct: calculatePercentage(gain, investedAmount), excludedCoinIds };
}
