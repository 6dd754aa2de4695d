import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../store/hooks';
import { useIsQuoteStale, useQuoteAgeMs } from '../../store/market';
import { radii, spacing, useColors } from '../../theme';
import { AppText } from '../common';

export function QuoteAge({ coinId }: { coinId: string }) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const ageMs = useQuoteAgeMs(coinId);
  const isStale = useIsQuoteStale(coinId);
  const isLive = useIsOnline() && !isStale;
  if (ageMs === null) return null;

  const color = isLive ? 'positive' : 'accent';
  const age = t('format.ago', { duration: formatDuration(ageMs, 1) });
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="labelSmall" color={color} isNumeric>
        {isLive ? t('trading.order.live', { age }) : age}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
