export const MAX_TRANSACTION_COUNT = 20_000;
export const MAX_NOTE_LENGTH = 200;
export const MAX_INTEGER_DIGIT_COUNT = 20;
export const MAX_FRACTION_DIGIT_COUNT = 20;
/** The day of Bitcoin's first block. An earlier date is a typing or parsing mistake. */
export const MIN_TRANSACTION_DATE = '2009-01-03';
/** The first release's buys have entryNumber 0 and its sells 1, which keeps buys before sells within a date. */
export const FIRST_ENTRY_NUMBER = 2;
export const MAX_INPUT_ENTRY_NUMBER = 1_000_000_000;

/** Holds the largest export: MAX_TRANSACTION_COUNT rows, each with a full note of 3-byte characters. */
export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
/** @alias */
export const MAX_IMPORT_ROW_COUNT = MAX_TRANSACTION_COUNT;

/** The most coins whose missing price history one request fetches from the feed. */
export const MAX_BACKFILLED_COIN_COUNT = 8;
