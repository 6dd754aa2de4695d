import { deserialize, serialize } from 'node:v8';
import { ApiError } from '../../../http/ApiError.js';
import type { RateTable } from '../../markets/exchangeRates/schemas.js';
import { createExchangeRates } from '../../markets/exchangeRates/service.js';
import { readMovements } from '../csv/readMovements.js';
import { describeColumns } from '../csv/describeColumns.js';
import { MAX_TRANSACTION_COUNT } from '../limits.js';
import { parseRequestBody } from './parseRequestBody.js';
import { planImport, type PlanContext } from './planImport.js';
import {
  listNeededPrices,
  resolveMovements,
  type MovementContext,
  type ResolvedFile,
} from './resolveMovements.js';
import {
  importFileSchema,
  importPreviewRequestSchema,
  importRequestSchema,
  type ImportAnswers,
} from './schemas.js';

type WithRateTable<Context> = Omit<Context, 'rates' | 'answers'> & { feedRateTable: RateTable };

interface FileState {
  file: ResolvedFile;
  answers: ImportAnswers;
  expectedAddedCount: number | undefined;
}

type ReadInput = WithRateTable<MovementContext> & { bodyBytes: Uint8Array; isCommit: boolean };
export type PlanInput = WithRateTable<PlanContext> & { stateBytes: Uint8Array };

const encodeJson = (value: unknown) => new TextEncoder().encode(JSON.stringify(value));

/** The main thread passes `stateBytes` to the next task without the cost of deserializing it. */
function readFile({ bodyBytes, isCommit, feedRateTable, ...context }: ReadInput) {
  const request = isCommit
    ? parseRequestBody(bodyBytes, importRequestSchema)
    : { ...parseRequestBody(bodyBytes, importPreviewRequestSchema), expectedAddedCount: undefined };
  const { fileBytes, fileName, answers = {}, expectedAddedCount } = request;
  const rates = createExchangeRates(feedRateTable);
  const file = resolveMovements(readMovements(fileBytes, { ...answers, fileName }), {
    ...context,
    rates,
    answers,
  });
  const state: FileState = { file, answers, expectedAddedCount };
  return { stateBytes: serialize(state), neededPrices: listNeededPrices(file.movements) };
}

function createPlan({ stateBytes, feedRateTable, ...context }: PlanInput) {
  const { file, answers, expectedAddedCount } = deserialize(stateBytes) as FileState;
  const plan = planImport(file, { ...context, answers, rates: createExchangeRates(feedRateTable) });
  if (plan.transactionCount > MAX_TRANSACTION_COUNT)
    throw new ApiError(409, 'portfolio_full', { limit: MAX_TRANSACTION_COUNT });
  return { ...plan, expectedAddedCount };
}

function planChanges(input: PlanInput) {
  const { needsAnswers, addedCount, expectedAddedCount, createChanges } = createPlan(input);
  if (needsAnswers) throw new ApiError(422, 'import_needs_answers');
  // A repeated commit, as after a lost response, finds nothing to add and succeeds.
  if (addedCount > 0 && addedCount !== expectedAddedCount) throw new ApiError(409, 'import_preview_outdated');
  return createChanges();
}

/** The CPU-bound steps of an import. A result that the main thread only forwards is already serialized. */
export const importTasks = {
  listColumns: ({ bodyBytes }: { bodyBytes: Uint8Array }) =>
    encodeJson({ columns: describeColumns(parseRequestBody(bodyBytes, importFileSchema).fileBytes) }),
  readFile,
  createPreview: (input: PlanInput) => encodeJson(createPlan(input).createPreview()),
  planChanges,
};
