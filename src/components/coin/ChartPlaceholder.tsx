import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice, Skeleton, SkeletonGroup } from '../common';
import { SectionError } from './SectionError';

type ChartPlaceholderProps = {
  chart: {
    series?: { isHistoryPending: boolean };
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  height: number;
};

/** Replaces a price chart that has nothing to draw: loading, failed, or without history. */
export function ChartPlaceholder({
  chart: { series, error, isFetching, refetch },
  height,
}: ChartPlaceholderProps) {
  const { t } = useTranslation();
  if (error) return <SectionError section="chart" error={error} onRetry={refetch} height={height} />;
  if (!series || series.isHistoryPending || isFetching) {
    return (
      <SkeletonGroup>
        <Skeleton height={height} />
      </SkeletonGroup>
    );
  }
  return (
    <View style={[styles.container, { minHeight: height }]}>
      <EmptyNotice
        icon={ChartLine}
        title={t('coin.chart.emptyTitle')}
        message={t('coin.chart.emptyMessage')}
        isCompact
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
