import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../../api/generated';

const BRAND_NAMES = {
  coinbase: 'Coinbase',
  binance: 'Binance',
  kraken: 'Kraken',
  delta: 'Delta',
  paperwick: 'Paperwick',
};

export function useFormatName() {
  const { t } = useTranslation();
  return (format: ImportPreview['format']) =>
    format === 'custom' ? t('portfolio.import.otherFile') : BRAND_NAMES[format];
}
