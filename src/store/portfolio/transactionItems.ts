import { z } from 'zod';
import { CACHE_KEY_PREFIX } from '../persistence/cacheItems';
import type { PersistedItem } from '../persistence/persistedItem';
import { storedTransactionSchema } from './storedTransaction';
import { PAGE_COUNT } from './transactionsSlice';

const KEY_PREFIX = `${CACHE_KEY_PREFIX}transactions/`;
const VERSION = 2;

const manifestFieldsSchema = z.object({
  revision: z.number().nullable(),
  pageRevisions: z.array(z.number()),
});
const manifestSchema = z.union([
  manifestFieldsSchema.extend({ hasDetails: z.literal(true) }),
  // The first release dropped the fields that it did not know, so its copy is shown until the next download only.
  manifestFieldsSchema.transform((manifest) => ({ ...manifest, revision: null, hasDetails: true as const })),
  z.null(),
]);
// A compiled schema validates thousands of rows several times faster on Hermes.
export const pageSchema = z.compile(
  z.object({ revision: z.number(), transactions: z.array(storedTransactionSchema) }).nullable(),
);

const manifestItem: PersistedItem = {
  key: `${KEY_PREFIX}manifest`,
  version: VERSION,
  survivesUpdate: true,
  select: (state) => state.transactions.manifest,
  restore: (state, value) => ({
    ...state,
    transactions: { ...state.transactions, manifest: manifestSchema.parse(value) },
  }),
};

const createPageItem = (pageIndex: number): PersistedItem => ({
  key: `${KEY_PREFIX}${pageIndex}`,
  version: VERSION,
  survivesUpdate: true,
  select: (state) => state.transactions.pages[pageIndex],
  restore(state, value) {
    const pages = state.transactions.pages.map((page, index) =>
      index === pageIndex ? pageSchema.parse(value) : page,
    );
    return { ...state, transactions: { ...state.transactions, pages } };
  },
});

export const transactionItems = [
  manifestItem,
  ...Array.from({ length: PAGE_COUNT }, (_, index) => createPageItem(index)),
];
