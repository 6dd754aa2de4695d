import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuoteAgeMs } from '../../store/market';
import { AppText } from '../common';

type CoinFootnoteProps = { coinId: string; quotedAt: string; sourceName: string | null | undefined };

/** The data's source and age, and the disclaimer. */
export function CoinFootnote({ coinId, quotedAt, sourceName }: CoinFootnoteProps) {
  const { t } = useTranslation();
  const { formatRelativeTime, formatDateTime } = useFormatters();
  const ageMs = useQuoteAgeMs(coinId);
  const time =
    ageMs === null ? formatDateTime(quotedAt) : formatRelativeTime(quotedAt, Date.parse(quotedAt) + ageMs);
  const lines = [
    sourceName && t('markets.priceSource', { source: sourceName }),
    t('coin.updated', { time }),
    t('common.disclaimerShort'),
  ];
  return (
    <AppText variant="bodySmall" color="textTertiary" align="center">
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
}
