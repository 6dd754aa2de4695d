import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Coin } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuoteAgeMs } from '../../store/market';
import { AppText } from '../common';
import { OldRateNote } from '../currency/OldRateNote';

type CoinFootnoteProps = { coin: Coin; sourceName: string | null | undefined };

/** The coin's name, which the header may truncate, the data's source and age, and the disclaimer. */
export function CoinFootnote({ coin, sourceName }: CoinFootnoteProps) {
  const { t } = useTranslation();
  const { formatRelativeTime, formatDateTime } = useFormatters();
  const { updatedAt: quotedAt } = coin;
  const ageMs = useQuoteAgeMs(coin.id);
  const time =
    ageMs === null ? formatDateTime(quotedAt) : formatRelativeTime(quotedAt, Date.parse(quotedAt) + ageMs);
  const lines = [
    `${coin.name} (${coin.symbol})`,
    sourceName && t('markets.priceSource', { source: sourceName }),
    t('coin.updated', { time }),
    t('common.disclaimerShort'),
  ];
  return (
    <>
      <OldRateNote style={styles.rateNote} />
      <AppText variant="bodySmall" color="textTertiary" align="center">
        {lines.filter(Boolean).join('\n')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ rateNote: { textAlign: 'center' } });
