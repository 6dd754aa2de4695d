import { groupBy } from '../../../arrays.js';
import { Big } from '../../../decimal.js';
import { DAY_MS } from '../../../durations.js';
import { createQuote } from './assets.js';
import { isDollarStablecoin } from './currencies.js';
import { getSortTimeMs, type Amount, type Movement } from './movement.js';

const MAX_SIDE_GAP_MS = 10_000;
const MAX_MIGRATION_GAP_MS = 7 * DAY_MS;

const getTimeMs = ({ timestamp }: Movement) => getSortTimeMs(timestamp);
const hasOneSymbol = (movements: Movement[]) =>
  new Set(movements.map(({ asset }) => asset.symbol)).size === 1;
const compareQuantities = (first: Movement, second: Movement) =>
  new Big(first.asset.quantity).cmp(second.asset.quantity);

const sumAmounts = (first: Amount, others: Amount[]): Amount => ({
  ...first,
  quantity: others.reduce((sum, { quantity }) => sum.plus(quantity), new Big(first.quantity)).toFixed(),
});

/** Splits the rows of one `groupKey`, oldest first, where time passes after both sides of an exchange were seen. */
function splitIntoClusters(movements: Movement[]): Movement[][] {
  const clusters: Movement[][] = [];
  const sides = new Set<Movement['side']>();
  let previousTimeMs = -Infinity;
  for (const movement of movements) {
    const gapMs = getTimeMs(movement) - previousTimeMs;
    const maxGapMs = movement.kind === 'migration' ? MAX_MIGRATION_GAP_MS : MAX_SIDE_GAP_MS;
    if (gapMs > maxGapMs || (gapMs > 0 && sides.size === 2)) {
      clusters.push([]);
      sides.clear();
    }
    clusters.at(-1)?.push(movement);
    if (movement.kind !== 'fee') sides.add(movement.side);
    previousTimeMs = getTimeMs(movement);
  }
  return clusters;
}

/** Ranks the sides of an exchange, so that it is recorded as a trade of a coin against money. */
const getQuoteRank = ({ asset }: Movement) => (asset.isCash ? 2 : Number(isDollarStablecoin(asset.symbol)));

/** One fill's two sides as one movement. The fees are attached afterwards. */
function joinSides(received: Movement, sent: Movement): Movement {
  const rankDifference = getQuoteRank(received) - getQuoteRank(sent);
  const isSentBase = rankDifference > 0 || (rankDifference === 0 && sent.price !== null);
  const [base, quoteSide] = isSentBase ? [sent, received] : [received, sent];
  const { price, counter } = createQuote(
    base.asset.quantity,
    quoteSide.asset,
    undefined,
    quoteSide.asset.quantity,
  );
  return {
    ...base,
    line: Math.min(received.line, sent.line),
    kind: base.kind === 'trade' && counter && !price ? 'conversion' : base.kind,
    price: base.kind === 'conversion' ? (base.price ?? price) : (price ?? base.price),
    counter,
    fee: null,
  };
}

function sumMovements([first, ...others]: Movement[]): Movement[] {
  return first
    ? [
        {
          ...first,
          asset: sumAmounts(
            first.asset,
            others.map(({ asset }) => asset),
          ),
        },
      ]
    : [];
}

/** Undefined when the rows do not tell which received amount belongs to which sent one. */
function pairSides(received: Movement[], sent: Movement[]): [Movement[], Movement[]] | undefined {
  const isOnePair = hasOneSymbol(received) && hasOneSymbol(sent);
  // The fills of one order have nearly the same price, so their two sides have the same order by size.
  if (isOnePair && received.length === sent.length)
    return [received.toSorted(compareQuantities), sent.toSorted(compareQuantities)];
  if (isOnePair) return [sumMovements(received), sumMovements(sent)];
  const isPairedInOrder =
    received.length === sent.length &&
    received.every(({ asset }, index) => asset.symbol !== sent[index]?.asset.symbol);
  return isPairedInOrder ? [received, sent] : undefined;
}

/** One fee for each index of `exchanges`, or their sum on the largest fill, since it can exceed the smallest one. */
function distributeFees(exchanges: Movement[], fees: Movement[]): (Movement | undefined)[] {
  if (fees.length === exchanges.length) return fees.toSorted(compareQuantities);
  const [feeSum] = sumMovements(fees);
  // The fills of one pair are in ascending order of size.
  const payingExchange =
    exchanges.findLast(({ asset }) => asset.symbol === feeSum?.asset.symbol) ?? exchanges[0];
  return exchanges.map((exchange) => (exchange === payingExchange ? feeSum : undefined));
}

/** Gives each exchange one fee, preferring a fee in money. The remaining fees in coins become payments. */
function attachFees(exchanges: Movement[], fees: Movement[]): Movement[] {
  const feesBySymbol = [...groupBy(fees, ({ asset }) => asset.symbol).values()];
  const [attachedFees = [], ...otherFees] = feesBySymbol.toSorted(
    ([first], [second]) => Number(second?.asset.isCash) - Number(first?.asset.isCash),
  );
  if (exchanges.length === 0) return fees;
  const feesByIndex = distributeFees(exchanges, attachedFees);
  return [
    ...exchanges.map((exchange, index) => ({ ...exchange, fee: feesByIndex[index]?.asset ?? null })),
    ...otherFees.flatMap(sumMovements).map((fee) => ({ ...fee, line: exchanges[0]?.line ?? fee.line })),
  ];
}

function mergeCluster(cluster: Movement[]): Movement[] {
  const sides = cluster.filter(({ kind }) => kind !== 'fee');
  const received = sides.filter(({ side }) => side === 'buy');
  const sent = sides.filter(({ side }) => side === 'sell');
  const pairs = pairSides(received, sent);
  // Each side then changes its own holding at its day's price.
  if (!pairs)
    return cluster.map((movement) =>
      movement.kind === 'trade' && !movement.price ? { ...movement, kind: 'conversion' } : movement,
    );

  const exchanges = pairs[0].flatMap((movement, index) =>
    pairs[1][index] ? [joinSides(movement, pairs[1][index])] : [],
  );
  const fees = cluster.flatMap((movement): Movement[] => {
    if (movement.kind === 'fee') return [movement];
    return movement.fee
      ? [{ ...movement, kind: 'fee', side: 'sell', asset: movement.fee, price: null, fee: null }]
      : [];
  });
  return attachFees(exchanges, fees);
}

// A withdrawal precedes a deposit of the same second, which is then its return.
const isWithdrawal = ({ kind, side }: Movement) => kind === 'transfer' && side === 'sell';

function compareByTime(first: Movement, second: Movement): number {
  const isTimed = first.timestamp.utcMs !== null && second.timestamp.utcMs !== null;
  return (
    getTimeMs(first) - getTimeMs(second) ||
    (isTimed ? Number(isWithdrawal(second)) - Number(isWithdrawal(first)) : 0)
  );
}

/** Joins the rows that record the two sides and the fee of one exchange. The result is oldest first. */
export function mergeMovements(movements: Movement[]): Movement[] {
  const [first, last] = [movements[0], movements.at(-1)];
  const isNewestFirst = first && last && getTimeMs(first) > getTimeMs(last);
  const compareByTimeAndLine = (first: Movement, second: Movement) =>
    compareByTime(first, second) || (isNewestFirst ? second.line - first.line : first.line - second.line);

  const sides = movements.filter(({ groupKey }) => groupKey !== undefined).sort(compareByTimeAndLine);
  const merged = [...groupBy(sides, ({ groupKey }) => String(groupKey)).values()]
    .flatMap(splitIntoClusters)
    .flatMap(mergeCluster);
  return [...movements.filter(({ groupKey }) => groupKey === undefined), ...merged].sort(
    compareByTimeAndLine,
  );
}
