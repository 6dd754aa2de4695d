import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { group } from 'd3-array';
import type { Transaction } from '../../api/generated';
import { transactionWriteAccepted } from '../writeQueue/writeQueueSlice';

/** At the limit of 20,000 transactions with full notes, a page is about 0.5 MB, well below what Android can read. */
export const PAGE_COUNT = 32;

/**
 * The server's last known transactions, without waiting writes. Each page is stored under a key of its own, so a
 * write rewrites one page and the manifest. `revision` on a page is the one at which it last changed.
 */
interface TransactionsState {
  /**
   * Null until the first download. `revision` is null when the pages are known to lack another device's change.
   * `hasDetails` distinguishes the stored record from the first release's.
   */
  manifest: { revision: number | null; pageRevisions: number[]; hasDetails: true } | null;
  pages: ({ revision: number; transactions: Transaction[] } | null)[];
}

const initialState: TransactionsState = {
  manifest: null,
  pages: Array.from({ length: PAGE_COUNT }, () => null),
};

// Ids are random UUIDs, so their first byte spreads them evenly.
const getPageIndex = (transactionId: string) => (parseInt(transactionId.slice(0, 2), 16) || 0) % PAGE_COUNT;

/** False when a page is missing or from another time, as after the process ended between two storage writes. */
export function hasAllPages({ manifest, pages }: TransactionsState): boolean {
  return (
    manifest !== null &&
    pages.every((page, index) => page !== null && page.revision === manifest.pageRevisions[index])
  );
}

/** Null when the transactions have to be downloaded. */
export function getStoredRevision(state: TransactionsState): number | null {
  return hasAllPages(state) ? (state.manifest?.revision ?? null) : null;
}

export const transactionsSlice = createSlice({
  name: 'transactions',
  initialState,
  reducers: {
    transactionsDownloaded(
      _state,
      { payload }: PayloadAction<{ revision: number; transactions: Transaction[] }>,
    ) {
      const { revision, transactions } = payload;
      const transactionsByPageIndex = group(transactions, ({ id }) => getPageIndex(id));
      const pages = initialState.pages.map((_page, index) => ({
        revision,
        transactions: transactionsByPageIndex.get(index) ?? [],
      }));
      return {
        manifest: { revision, pageRevisions: pages.map(() => revision), hasDetails: true as const },
        pages,
      };
    },
  },
  extraReducers(builder) {
    builder.addCase(transactionWriteAccepted, (state, { payload: { operation, result } }) => {
      const { transaction } = operation;
      const pageIndex = getPageIndex(transaction.id);
      const { manifest } = state;
      const page = state.pages[pageIndex];
      if (!manifest || !page || !hasAllPages(state)) return;

      page.transactions = page.transactions.filter(({ id }) => id !== transaction.id);
      if (result.transaction) page.transactions.push(result.transaction);
      page.revision = manifest.pageRevisions[pageIndex] = result.revision;
      const isOnlyChange = result.isApplied && result.revision - 1 === manifest.revision;
      manifest.revision = isOnlyChange ? result.revision : null;
    });
  },
});

export const { transactionsDownloaded } = transactionsSlice.actions;
