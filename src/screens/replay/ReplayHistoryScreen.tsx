import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReplayResult } from '../../api/generated';
import {
  EmptyNotice,
  getChangeColor,
  ListRow,
  PagedListView,
  ScreenContainer,
  StackHeader,
  StaleQueryBanner,
} from '../../components/common';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useGetReplayResultsInfiniteQuery } from '../../store/api/replayApi';
import { usePagedList } from '../../store/api/usePagedList';
import { spacing } from '../../theme';

function ResultRow({ result }: { result: ReplayResult }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent, formatSignedPercent } = useFormatters();
  const { scenarioId, startDate, returnPct, holdingReturnPct, randomBaselinePercentile } = result;
  const lines = [t('replay.history.start', { date: formatDate(startDate) })];
  if (randomBaselinePercentile !== null)
    lines.push(t('replay.history.rank', { share: formatPercent(Math.floor(randomBaselinePercentile), 0) }));
  return (
    <ListRow
      title={t(`replay.scenario.${scenarioId ?? 'random'}`)}
      subtitle={lines.join('\n')}
      value={formatSignedPercent(returnPct, 1)}
      valueColor={getChangeColor(returnPct, 1)}
      detail={t('replay.history.holding', { change: formatSignedPercent(holdingReturnPct, 1) })}
      testID="replay-history-row"
    />
  );
}

export function ReplayHistoryScreen({ navigation }: RootScreenProps<'ReplayHistory'>) {
  const { t } = useTranslation();
  const query = useGetReplayResultsInfiniteQuery();
  const results = usePagedList(query);

  return (
    <ScreenContainer>
      <StackHeader title={t('replay.history.title')} />
      <StaleQueryBanner subject="data" query={query} style={styles.banner} />
      <PagedListView
        list={results}
        renderItem={(result) => <ResultRow result={result} />}
        emptyState={
          <EmptyNotice
            icon={ChartCandlestick}
            title={t('replay.history.empty')}
            message={t('replay.card.summary')}
            action={{ label: t('replay.card.start'), onPress: () => navigation.popTo('Replay') }}
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm } });
