import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { PersistedItem } from './persistedItem';
import { persistQuery } from './persistQuery';

const firstItemSchema = z.array(z.unknown()).transform((items) => items.slice(0, 1));

const firstPageEntriesSchema = z.array(
  z.looseObject({ data: z.object({ pages: firstItemSchema, pageParams: firstItemSchema }) }),
);

/** `persistQuery` for an infinite query. Later pages are left out, so that a long scroll cannot fill the storage. */
export function persistFirstPage(endpoint: { name: string }, maxEntryCount?: number): PersistedItem {
  const item = persistQuery(endpoint, maxEntryCount);
  return { ...item, select: createSelector(item.select, (entries) => firstPageEntriesSchema.parse(entries)) };
}
