import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { translateError } from '../../api/apiError';
import { AppText, Card, Skeleton, SkeletonGroup, TextButton } from '../common';

export const CHART_HEIGHT = 172;

type HistoryPlaceholderProps = {
  query: { currentData?: unknown; error?: unknown; refetch: () => unknown };
};

/** Replaces the value chart while it is loading, failed or empty. */
export function HistoryPlaceholder({ query: { currentData, error, refetch } }: HistoryPlaceholderProps) {
  const { t } = useTranslation();
  if (!currentData && !error) {
    return (
      <SkeletonGroup>
        <Skeleton height={CHART_HEIGHT} />
      </SkeletonGroup>
    );
  }
  return (
    <Card style={styles.placeholder}>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {currentData ? t('portfolio.history.empty') : translateError(error, t)}
      </AppText>
      {!currentData && <TextButton label={t('common.retry')} onPress={() => void refetch()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
