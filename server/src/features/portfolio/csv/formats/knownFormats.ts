import { binanceFormats } from './binance.js';
import { coinbaseFormats } from './coinbase.js';
import { deltaFormat } from './delta.js';
import { krakenFormats } from './kraken.js';
import { paperwickFormats } from './paperwick.js';

/** A header takes the first format that it matches. */
export const KNOWN_FORMATS = [
  ...paperwickFormats,
  ...coinbaseFormats,
  ...krakenFormats,
  ...binanceFormats,
  deltaFormat,
];
