import { groupBy } from '../../../arrays.js';
import { Big } from '../../../decimal.js';
import type { CsvFormatName } from '../csv/formats/csvFormat.js';
import { FIRST_ENTRY_NUMBER } from '../limits.js';
import type { Transaction } from '../schemas.js';
import type { Leg } from './createLegs.js';
import type { ImportRecord } from './tables.js';

export type StoredTransaction = Transaction & { symbol: string };

// A spreadsheet that saves a file again drops the seconds and the last digits.
const IDENTITY_DIGIT_COUNT = 8;
const SUM_TOLERANCE = 1e-6;
const MINUTE_TEXT_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const VERSION_1_USD_CURRENCIES = ['USD', 'USDT', 'USDC'];

const roundForIdentity = (decimal: string) => new Big(decimal).prec(IDENTITY_DIGIT_COUNT).toFixed();

/**
 * A leg's identity in the file, independent of the user's answers and zone. An exchange's reports of one trade agree on
 * its minute and quantity, but not on its price's currency.
 */
export function getIdentity({ movement, amount, isCounter, fields }: Leg, format: CsvFormatName): string {
  const { date, time, utcMs } = movement.timestamp;
  const minute = (utcMs === null ? `${date}T${time ?? ''}` : new Date(utcMs).toISOString()).slice(
    0,
    MINUTE_TEXT_LENGTH,
  );
  const isQuantityDerived = isCounter && movement.counter?.quantity === null;
  const quantity = roundForIdentity(isQuantityDerived ? movement.asset.quantity : amount.quantity);
  const price =
    (utcMs === null || format === 'custom') && movement.price ? roundForIdentity(movement.price.amount) : '';
  return [minute, fields.kind, fields.side, amount.coinId ?? amount.symbol, quantity, price].join(' ');
}

/** A leg and a candidate match when their keys are equal. An undefined key matches nothing. */
interface Pass<Candidate> {
  getLegKey: (leg: Leg) => string | undefined;
  getCandidateKey: (candidate: Candidate) => string | undefined;
}

function createIdentityPasses(legs: Leg[], format: CsvFormatName): Pass<ImportRecord>[] {
  const identities = new Map(legs.map((leg) => [leg, getIdentity(leg, format)]));
  return [
    {
      getLegKey: (leg) => `${identities.get(leg)} ${leg.movement.rowId}`,
      getCandidateKey: ({ identity, rowId }) => `${identity} ${rowId}`,
    },
    // Different ids distinguish two rows, but older reports have none.
    {
      getLegKey: (leg) => identities.get(leg),
      getCandidateKey: ({ identity, rowId }) => (rowId ? undefined : identity),
    },
    {
      getLegKey: (leg) => (leg.movement.rowId ? undefined : identities.get(leg)),
      getCandidateKey: ({ identity }) => identity,
    },
  ];
}

// Decimals are stored and parsed in canonical form, so equal values have equal text.
const getValueKey = ({
  coinId,
  kind,
  side,
  date,
  quantity,
  price,
  currency,
}: Omit<Transaction, 'id' | 'entryNumber' | 'note'>) =>
  [coinId, kind, side, date, quantity, price, currency].join(' ');

const isFromVersion1 = ({ entryNumber }: StoredTransaction) => entryNumber < FIRST_ENTRY_NUMBER;

/** Version 1 stored a trade under the file's own ticker and date, and estimated every price that was not in USD. */
function createVersion1Passes(
  getLegCoin: (leg: Leg) => string,
  getCoin: (stored: StoredTransaction) => string,
): Pass<StoredTransaction>[] {
  const getLegKey = (leg: Leg) =>
    [
      getLegCoin(leg),
      leg.fields.kind,
      leg.fields.side,
      leg.movement.timestamp.date,
      leg.amount.quantity,
    ].join(' ');
  const getKey = (stored: StoredTransaction) =>
    [getCoin(stored), stored.kind, stored.side, stored.date, stored.quantity].join(' ');
  const hasUsdPrice = ({ isCounter, movement }: Leg) =>
    !isCounter && VERSION_1_USD_CURRENCIES.includes(movement.price?.currency ?? '');
  return [
    {
      getLegKey: (leg) =>
        hasUsdPrice(leg)
          ? `${getLegKey(leg)} ${leg.movement.price?.statedAmount ?? leg.movement.price?.amount}`
          : undefined,
      getCandidateKey: (stored) =>
        stored.time === null ? `${getKey(stored)} ${stored.priceUsd}` : undefined,
    },
    {
      getLegKey: (leg) => (hasUsdPrice(leg) && !leg.fields.isPriceEstimated ? undefined : getLegKey(leg)),
      getCandidateKey: (stored) =>
        stored.time === null && (stored.isPriceEstimated || isFromVersion1(stored))
          ? getKey(stored)
          : undefined,
    },
  ];
}

const getSignificantDigits = (decimal: string) => decimal.replace('.', '').replace(/^0+|0+$/g, '');

/** Version 1 read the quantity in a Coinbase note in English notation, so that 0,3125 became 3125. */
const NOTE_QUANTITY_PASS: Pass<StoredTransaction> = {
  getLegKey: ({ isCounter, coin, fields, movement, amount }) =>
    isCounter
      ? [coin.id, fields.side, movement.timestamp.date, getSignificantDigits(amount.quantity)].join(' ')
      : undefined,
  getCandidateKey: (stored) =>
    isFromVersion1(stored)
      ? [stored.coinId, stored.side, stored.date, getSignificantDigits(stored.quantity)].join(' ')
      : undefined,
};

/** For transactions that were entered by hand, imported by version 1, or exported by Paperwick. */
const VALUE_PASSES: Pass<StoredTransaction>[] = [
  {
    getLegKey: ({ fields }) => `${getValueKey(fields)} ${fields.time?.slice(0, 5)}`,
    getCandidateKey: (stored) => `${getValueKey(stored)} ${stored.time?.slice(0, 5)}`,
  },
  {
    getLegKey: ({ fields }) => getValueKey(fields),
    getCandidateKey: (stored) => (stored.time ? undefined : getValueKey(stored)),
  },
  {
    getLegKey: ({ fields }) => (fields.time ? undefined : getValueKey(fields)),
    getCandidateKey: getValueKey,
  },
  ...createVersion1Passes(
    ({ coin }) => coin.id,
    ({ coinId }) => coinId,
  ),
  ...createVersion1Passes(
    ({ amount }) => (amount.coinId ? '' : amount.symbol),
    ({ symbol }) => symbol.toUpperCase(),
  ),
];

/** Pairs one to one, so identical rows count as many times as they occur. */
function pairInPasses<Candidate>(
  legs: Leg[],
  candidates: Candidate[],
  passes: Pass<Candidate>[],
): Map<Leg, Candidate> {
  const matches = new Map<Leg, Candidate>();
  const unpaired = new Set(candidates);
  for (const { getLegKey, getCandidateKey } of passes) {
    if (unpaired.size === 0 || matches.size === legs.length) break;
    const candidatesByKey = groupBy([...unpaired], (candidate) => getCandidateKey(candidate) ?? '');
    for (const leg of legs.filter((leg) => !matches.has(leg))) {
      const key = getLegKey(leg);
      const candidate = key === undefined ? undefined : candidatesByKey.get(key)?.pop();
      if (!candidate) continue;
      matches.set(leg, candidate);
      unpaired.delete(candidate);
    }
  }
  return matches;
}

/**
 * Binance lists an order once in its order history and fill by fill elsewhere, with no shared id. The legs of one
 * minute, side and coin are therefore stored when they add up to its remaining records.
 */
function findLegsWithEqualSum(legs: Leg[], records: ImportRecord[], format: CsvFormatName): Leg[] {
  if (format !== 'binance' || records.length === 0) return [];
  // The last two words of an identity are its quantity and its price.
  const getGroupKey = (identity: string) => identity.split(' ').slice(0, -2).join(' ');
  const sumQuantities = (identities: string[]) =>
    identities.reduce((sum, identity) => sum + Number(identity.split(' ').at(-2)), 0);
  const storedGroups = groupBy(
    records.map(({ identity }) => identity),
    getGroupKey,
  );
  return [...groupBy(legs, (leg) => getGroupKey(getIdentity(leg, format)))].flatMap(([key, group]) => {
    const sum = sumQuantities(group.map((leg) => getIdentity(leg, format)));
    return Math.abs(sumQuantities(storedGroups.get(key) ?? []) - sum) <= sum * SUM_TOLERANCE ? group : [];
  });
}

/**
 * Finds the legs that are already stored: by identity, and otherwise by value among the transactions that no
 * exchange's file has claimed. `valueMatches` gives the transaction of each leg of the second kind.
 * `misreadMatches` gives those that version 1 stored with another coin or quantity; their legs do not count as stored.
 */
export function matchStoredTransactions(
  legs: Leg[],
  format: CsvFormatName,
  stored: StoredTransaction[],
  records: ImportRecord[],
) {
  const ownRecords = records.filter(({ source }) => source === format);
  const identityMatches = pairInPasses(
    legs,
    ownRecords,
    createIdentityPasses(ownRecords.length > 0 ? legs : [], format),
  );
  const matchedRecords = new Set(identityMatches.values());
  const summedLegs = findLegsWithEqualSum(
    legs.filter((leg) => !identityMatches.has(leg)),
    ownRecords.filter((record) => !matchedRecords.has(record)),
    format,
  );
  const identifiedLegs = new Set([...identityMatches.keys(), ...summedLegs]);

  // Paperwick's own export lists transactions of every origin.
  const claimingRecords =
    format === 'paperwick' ? [...matchedRecords] : records.filter(({ source }) => source !== 'paperwick');
  const claimedIds = new Set(claimingRecords.map(({ transactionId }) => transactionId));
  const matches = pairInPasses(
    legs.filter((leg) => !identifiedLegs.has(leg)),
    stored.filter(({ id }) => !claimedIds.has(id)),
    format === 'coinbase' ? [...VALUE_PASSES, NOTE_QUANTITY_PASS] : VALUE_PASSES,
  );
  const isMisread = ([{ fields }, match]: [Leg, StoredTransaction]) =>
    isFromVersion1(match) && (match.coinId !== fields.coinId || match.quantity !== fields.quantity);
  const valueMatches = new Map([...matches].filter((entry) => !isMisread(entry)));
  return {
    existingLegs: new Set([...identifiedLegs, ...valueMatches.keys()]),
    valueMatches,
    misreadMatches: new Map([...matches].filter(isMisread)),
  };
}
