import type { ImportPreview } from '../../../api/generated';

export const FORMAT_NAMES: Record<ImportPreview['format'], string> = {
  coinbase: 'Coinbase',
  binance: 'Binance',
  kraken: 'Kraken',
  delta: 'Delta',
  paperwick: 'Paperwick',
  custom: 'CSV',
};
