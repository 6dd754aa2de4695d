import { Big } from '../../decimal.js';

export interface QuantityChange {
  side: 'buy' | 'sell';
  quantity: string;
  date: string;
}

interface DailyBalance {
  date: string;
  quantity: Big;
}

const ZERO = new Big('0');

const compareDates = (first: { date: string }, second: { date: string }) =>
  Number(first.date > second.date) - Number(first.date < second.date);

/** One coin's quantity at the end of each date. Buys apply before sells, so that is also the date's minimum after a sell. */
function calculateDailyBalances(changes: QuantityChange[]): DailyBalance[] {
  const quantityByDate = new Map<string, Big>();
  let quantity = ZERO;
  for (const change of changes.toSorted(compareDates)) {
    quantity = change.side === 'buy' ? quantity.plus(change.quantity) : quantity.minus(change.quantity);
    quantityByDate.set(change.date, quantity);
  }
  return Array.from(quantityByDate, ([date, quantity]) => ({ date, quantity }));
}

export function findFirstNegativeBalance(changes: QuantityChange[]): DailyBalance | undefined {
  return calculateDailyBalances(changes).find(({ quantity }) => quantity.lt(ZERO));
}

/**
 * Takes `candidateSells` in date order and returns those that would make one coin's holding negative on their
 * own date or on any later one, given `acceptedChanges` and the sells taken before them.
 */
export function findUncoveredSells<Sell extends QuantityChange>(
  acceptedChanges: QuantityChange[],
  candidateSells: Sell[],
): Sell[] {
  const sellDates = candidateSells.map(({ date, side }) => ({ date, side, quantity: '0' }));
  const sellableQuantityByDate = new Map<string, Big>();
  let minLaterQuantity: Big | undefined;
  for (const { date, quantity } of calculateDailyBalances([...acceptedChanges, ...sellDates]).reverse()) {
    if (!minLaterQuantity || quantity.lt(minLaterQuantity)) minLaterQuantity = quantity;
    sellableQuantityByDate.set(date, minLaterQuantity);
  }

  let soldQuantity = ZERO;
  return candidateSells.toSorted(compareDates).filter((sell) => {
    const nextSoldQuantity = soldQuantity.plus(sell.quantity);
    if (nextSoldQuantity.gt(sellableQuantityByDate.get(sell.date) ?? ZERO)) return true;
    soldQuantity = nextSoldQuantity;
    return false;
  });
}
