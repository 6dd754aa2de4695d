import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '../../api/apiError';
import { useIsOnline } from '../../store/hooks';
import { sizes, spacing, useColors } from '../../theme';
import { AppText, Card, TextButton } from '../common';

type SectionErrorProps = {
  section: 'chart' | 'statistics';
  error: unknown;
  onRetry: () => unknown;
  /** Centers the content in a card of this height. */
  height?: number;
};

/** Replaces a section that failed to load. Offline it has no Retry, since a query refetches on reconnect. */
export function SectionError({ section, error, onRetry, height }: SectionErrorProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const Icon = isOnline ? CloudAlert : WifiOff;
  const isRow = height === undefined;
  return (
    <Card style={isRow ? styles.row : [styles.column, { height }]}>
      <Icon color={colors.textTertiary} size={sizes.icon} />
      <AppText
        variant="bodySmall"
        color="textSecondary"
        align={isRow ? 'left' : 'center'}
        style={isRow && styles.rowText}
      >
        {isOnline ? translateError(error, t) : t(`coin.offline.${section}`)}
      </AppText>
      {isOnline && <TextButton label={t('common.retry')} onPress={() => void onRetry()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.listRow, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  rowText: { flex: 1 },
  column: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
