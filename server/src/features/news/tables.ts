import { sql } from 'drizzle-orm';
import { boolean, customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { userReference } from '../accounts/userReference.js';
import { createLinkKeyExpression } from './linkKey.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The polling state of each configured feed. */
export const newsFeedStates = pgTable('news_feed_states', {
  url: text().primaryKey(),
  etag: text(),
  lastModified: text(),
  failureCount: integer().notNull().default(0),
  isImported: boolean().notNull().default(false),
});

/** One row per cluster, with what the list filters on. Its id is that of its first item. */
export const newsClusters = pgTable(
  'news_clusters',
  {
    id: uuid().primaryKey(),
    language: text({ enum: LANGUAGES }).notNull(),
    /** The first item's time. Later items do not move the cluster, which keeps cursors stable. */
    publishedAt: timestampColumn().notNull(),
    coinTags: text().array().notNull(),
    isAnalysis: boolean().notNull(),
    searchVector: tsvector().notNull(),
    isPushed: boolean().notNull().default(false),
  },
  (table) => [
    index('news_clusters_time_index').on(table.publishedAt, table.id),
    index('news_clusters_language_index').on(table.language, table.publishedAt, table.id),
    index('news_clusters_analysis_index')
      .on(table.publishedAt, table.id)
      .where(sql`${table.isAnalysis}`),
    // Reads far outnumber writes, so the GIN indexes keep no pending list for readers to scan.
    index('news_clusters_coin_tags_index').using('gin', table.coinTags).with({ fastupdate: false }),
    index('news_clusters_search_index').using('gin', table.searchVector).with({ fastupdate: false }),
  ],
);

export const newsItems = pgTable(
  'news_items',
  {
    id: uuid().primaryKey(),
    clusterId: uuid()
      .notNull()
      .references(() => newsClusters.id, { onDelete: 'cascade' }),
    guid: text(),
    url: text().notNull(),
    title: text().notNull(),
    summary: text().notNull(),
    imageUrl: text(),
    source: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    /** The feed's date, or the time first seen when `hasValidDate` is false. */
    publishedAt: timestampColumn().notNull(),
    /** The date as the feed gave it, which identifies the version of the article. */
    feedDate: timestampColumn(),
    hasValidDate: boolean().notNull(),
    storedAt: timestampColumn().notNull(),
    coinTags: text().array().notNull(),
    isAnalysis: boolean().notNull(),
    isMarkedBreaking: boolean().notNull(),
    /** Set once the breaking rule holds. The item counts as breaking only while it is recent. */
    meetsBreakingRule: boolean().notNull(),
    isFromFirstImport: boolean().notNull(),
  },
  (table) => [
    index('news_items_cluster_id_index').on(table.clusterId),
    index('news_items_link_key_index').on(createLinkKeyExpression(table.url)),
    index('news_items_guid_index').on(table.guid),
    index('news_items_published_at_index').on(table.publishedAt),
  ],
);

export type NewsItemRow = typeof newsItems.$inferSelect;

export const savedNewsItems = pgTable(
  'saved_news_items',
  {
    userId: userReference(),
    newsItemId: uuid()
      .notNull()
      .references(() => newsItems.id),
    savedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.newsItemId] }),
    index('saved_news_items_news_item_id_index').on(table.newsItemId),
  ],
);

export const newsPreferences = pgTable('news_preferences', {
  userId: userReference().primaryKey(),
  alertsEnabled: boolean().notNull().default(false),
  /** Null stands for each device's language and English. */
  languages: text({ enum: LANGUAGES }).array(),
});

/** Recent breaking-news pushes, for the daily limits and the limit per event. */
export const breakingNewsPushes = pgTable(
  'breaking_news_pushes',
  {
    userId: userReference(),
    clusterId: uuid().notNull(),
    /** Clusters are per language and wording, so the kind and the coins identify an event. */
    eventKind: text(),
    coinIds: text().array().notNull().default([]),
    /** Whether the user followed one of `coinIds`. */
    isFollowed: boolean().notNull().default(false),
    pushedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.clusterId] })],
);
