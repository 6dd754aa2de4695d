import { randomUUID } from 'node:crypto';
import { truncateText } from '../../../text.js';
import { isDollarStablecoin } from '../csv/currencies.js';
import { skipMovement } from '../csv/movement.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { groupByAffectedCoin, replayQuantities, type QuantityFields } from '../quantities.js';
import type { TransactionFields } from '../schemas.js';
import { createLegs, type Leg, type LegContext } from './createLegs.js';
import { createDayPriceFinder, type DayPrice } from './dayPrices.js';
import { getIdentity, matchStoredTransactions, type StoredTransaction } from './matchStoredTransactions.js';
import { getOpeningIdentity, OPENING_BALANCE_SOURCE, planOpeningBalances } from './planOpeningBalances.js';
import type { KnownCoin } from './resolveCoins.js';
import type { MovementContext, ResolvedFile } from './resolveMovements.js';
import type { ImportAnswers, ImportPreview, ImportRow, SkippedImportRow } from './schemas.js';
import type { ImportRecord } from './tables.js';

export interface PlanContext extends Omit<MovementContext, 'timeZone'> {
  utcToday: string;
  closingPrices: DayPrice[];
  stored: StoredTransaction[];
  records: ImportRecord[];
  /** The notes of added buys, in the user's language. */
  additionNotes: Record<NonNullable<ImportRow['addition']>, string>;
}

interface ImportChanges {
  transactions: (TransactionFields & { id: string })[];
  records: ImportRecord[];
  deletedIds: string[];
}

const compareLines = (first: { line: number }, second: { line: number }) => first.line - second.line;

function toImportRow({ movement, coin, coinKey, fields, missingPrice }: Leg): ImportRow {
  const { note: _note, ...rowFields } = fields;
  return { ...rowFields, line: movement.line, symbol: coin.symbol.toUpperCase(), coinKey, missingPrice };
}

/** A trade's second fee shares its line, and is left out when the trade is. */
function createAllLegs({ movements }: ResolvedFile, context: LegContext) {
  const legs: Leg[] = [];
  const skippedRows: SkippedImportRow[] = [];
  const skippedLines = new Set<number>();
  for (const movement of movements) {
    const result = createLegs(movement, context);
    if (Array.isArray(result)) legs.push(...result);
    else skippedRows.push(result);
    if (!Array.isArray(result) && movement.kind !== 'fee') skippedLines.add(movement.line);
  }
  return { skippedRows, legs: legs.filter(({ movement }) => !skippedLines.has(movement.line)) };
}

function applyAnswers(newLegs: Leg[], { excludedLines, skipEstimated }: ImportAnswers) {
  const excluded = new Set(excludedLines);
  const estimatedLegs = skipEstimated ? newLegs.filter(({ fields }) => fields.isPriceEstimated) : [];
  const declinedLegsByLine = new Map(estimatedLegs.toReversed().map((leg) => [leg.movement.line, leg]));
  const offeredLegs = newLegs.filter(({ movement }) => !declinedLegsByLine.has(movement.line));
  return {
    addedLegs: offeredLegs.filter(({ movement }) => !excluded.has(movement.line)),
    excludedLegs: offeredLegs.filter(({ movement }) => excluded.has(movement.line)),
    declinedRows: Array.from(declinedLegsByLine.values(), ({ movement, coin }): SkippedImportRow => ({
      ...skipMovement(movement, 'estimate_declined', coin.symbol.toUpperCase()),
      date: movement.date,
    })),
  };
}

function calculateQuantities(rows: QuantityFields[]): Map<string, string> {
  return new Map(
    Array.from(groupByAffectedCoin(rows), ([coinId, coinRows]) => [
      coinId,
      replayQuantities(coinId, coinRows).quantity.toFixed(),
    ]),
  );
}

function listHoldings(
  before: QuantityFields[],
  after: QuantityFields[],
  coins: KnownCoin[],
): ImportPreview['holdingsAfter'] {
  const [quantitiesBefore, quantities] = [calculateQuantities(before), calculateQuantities(after)];
  return coins
    .map(({ id, name, symbol }) => ({
      coinId: id,
      name,
      symbol: symbol.toUpperCase(),
      quantity: quantities.get(id) ?? '0',
      quantityBefore: quantitiesBefore.get(id) ?? '0',
    }))
    .filter(({ quantity }) => quantity !== '0')
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

function planOpeningRows(
  addedLegs: Leg[],
  removed: StoredTransaction[],
  { stored, records, coins, additionNotes }: PlanContext,
) {
  const legsByFields = new Map<object, Leg>(addedLegs.map((leg) => [leg.fields, leg]));
  const symbols = new Map(coins.map(({ id, symbol }) => [id, symbol.toUpperCase()]));
  const { openings, replacedIds } = planOpeningBalances(
    stored,
    { added: addedLegs.map(({ fields }) => fields), removed },
    records,
  );
  const plannedOpenings = openings.map(({ fields, uncovered }) => {
    const { note: _note, ...rowFields } = fields;
    const { coinId, date } = fields;
    const symbol = symbols.get(coinId) ?? '';
    const leg = legsByFields.get(uncovered);
    const addition = isDollarStablecoin(symbol) ? 'outside_cash' : 'opening_balance';
    const isPriceMissing =
      leg && fields.priceUsd === '0' && (leg.coin.id !== coinId || leg.fields.isPriceEstimated);
    const row: ImportRow = {
      ...rowFields,
      isPriceEstimated: addition === 'opening_balance',
      // 0 stands for a stored transaction, which has no line.
      line: leg?.movement.line ?? 0,
      symbol,
      coinKey: (leg?.coin.id === coinId ? leg.coinKey : leg?.movement.feeCoin?.coinKey) ?? symbol,
      addition,
      missingPrice: isPriceMissing ? { coinId, date } : undefined,
    };
    return {
      row,
      fields: { ...fields, isPriceEstimated: row.isPriceEstimated, note: additionNotes[addition] },
    };
  });
  return { openings: plannedOpenings, replacedIds };
}

/** What importing `file` would change, and the preview of it. No holding is negative after the changes. */
export function planImport(file: ResolvedFile, context: PlanContext) {
  const { answers, stored, coins } = context;
  const storedIds = new Set(stored.map(({ id }) => id));
  const records = context.records.filter(({ transactionId }) => storedIds.has(transactionId));
  const { legs, skippedRows } = createAllLegs(file, {
    ...context,
    findDayPrice: createDayPriceFinder(
      file.movements,
      [...context.closingPrices, ...(answers.prices ?? [])],
      context.utcToday,
    ),
    areWithdrawalsExternal: answers.areWithdrawalsExternal ?? false,
  });
  const { existingLegs, valueMatches, misreadMatches } = matchStoredTransactions(
    legs,
    file.format,
    stored,
    records,
  );
  const { addedLegs, excludedLegs, declinedRows } = applyAnswers(
    legs.filter((leg) => !existingLegs.has(leg)),
    answers,
  );
  const misreadRows = addedLegs.flatMap((leg) => misreadMatches.get(leg) ?? []);
  const { openings, replacedIds } = planOpeningRows(addedLegs, misreadRows, { ...context, records });
  const deletedIds = new Set([...replacedIds, ...misreadRows.map(({ id }) => id)]);
  const addedFields = [
    ...addedLegs.map((leg) => {
      const storedNote = misreadMatches.get(leg)?.note;
      return storedNote ? { ...leg.fields, note: storedNote } : leg.fields;
    }),
    ...openings.map(({ fields }) => fields),
  ];

  const createPreview = (): ImportPreview => ({
    format: file.format,
    dateQuestion: file.dateQuestion,
    numberQuestion: file.numberQuestion,
    coinQuestions: file.coinQuestions,
    holdingsAfter: listHoldings(
      stored,
      [...stored.filter(({ id }) => !deletedIds.has(id)), ...addedFields],
      coins,
    ),
    addedRows: [...addedLegs.map(toImportRow), ...openings.map(({ row }) => row)].sort(compareLines),
    excludedRows: excludedLegs.map(toImportRow).sort(compareLines),
    existingRows: legs
      .filter((leg) => existingLegs.has(leg))
      .map(toImportRow)
      .sort(compareLines),
    skippedRows: [...file.skippedRows, ...skippedRows, ...declinedRows].sort(compareLines),
    replacedOpeningBalanceCount: replacedIds.size,
    correctedCount: misreadRows.length,
    shortenedNoteCount: addedLegs.filter(({ fields }) => fields.note.length > MAX_NOTE_LENGTH).length,
  });

  function createChanges(): ImportChanges {
    const createRecord = (leg: Leg, transactionId: string) => ({
      transactionId,
      source: file.format,
      identity: getIdentity(leg, file.format),
      rowId: leg.movement.rowId,
    });
    const transactions = addedFields.map((fields) => ({
      ...fields,
      id: randomUUID(),
      note: truncateText(fields.note, MAX_NOTE_LENGTH),
    }));
    const addedRecords = transactions.map((transaction, index) => {
      const leg = addedLegs[index];
      if (leg) return createRecord(leg, transaction.id);
      return {
        transactionId: transaction.id,
        source: OPENING_BALANCE_SOURCE,
        identity: getOpeningIdentity(transaction),
        rowId: '',
      };
    });
    const matchedRecords = Array.from(valueMatches, ([leg, { id }]) => createRecord(leg, id));
    return { transactions, records: [...addedRecords, ...matchedRecords], deletedIds: [...deletedIds] };
  }

  return {
    addedCount: addedFields.length,
    transactionCount: stored.length + addedFields.length - deletedIds.size,
    needsAnswers: [...file.skippedRows, ...skippedRows].some(({ reason }) => reason === 'needs_answer'),
    createPreview,
    createChanges,
  };
}
