import { useTranslation } from 'react-i18next';
import type { CandleInterval, ChartRange, Coin } from '../../api/generated';
import type { CoinFigures } from '../../domain/coin/coinFigures';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshMarket } from '../../store/market';
import { CoinAlertsCard } from '../alerts/CoinAlertsCard';
import { ScreenScroll, SectionHeader } from '../common';
import { RedenominationNotice } from '../markets/RedenominationNotice';
import { CoinHoldingCard } from '../portfolio/CoinHoldingCard';
import { CoinPositionCard } from '../trading/CoinPositionCard';
import { ChartToolbar } from './ChartToolbar';
import { CoinChartSection } from './CoinChartSection';
import { CoinConverter } from './CoinConverter';
import { CoinFootnote } from './CoinFootnote';
import { CoinStaleBanner } from './CoinStaleBanner';
import { CoinStatisticsSection } from './CoinStatisticsSection';
import { MarketMoveCard } from './MarketMoveCard';
import { useCoinCandles } from './useCoinCandles';
import type { CoinDetailQuery } from './useCoinFigures';
import { useRangeHistory } from './useRangeHistory';
import { useTopClusters } from './useTopClusters';

const CANDLE_INTERVALS_BY_RANGE: Record<ChartRange, CandleInterval> = {
  '1D': '30m',
  '7D': '4h',
  '1M': '1d',
  '3M': '1d',
  '1Y': '1w',
};

type CoinOverviewTabProps = { coin: Coin; figures: CoinFigures | undefined; query: CoinDetailQuery };

export function CoinOverviewTab({ coin, figures, query }: CoinOverviewTabProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mode, range } = useAppSelector((state) => state.chartSettings);
  const history = useRangeHistory(coin, figures, range);
  const topClusters = useTopClusters(coin.id, range, history.points);
  const candleChart = useCoinCandles(mode === 'candles' ? coin : undefined, CANDLE_INTERVALS_BY_RANGE[range]);
  const queries = mode === 'candles' ? [query, history.chart, candleChart] : [query, history.chart];
  const refreshTab = () =>
    Promise.all([dispatch(refreshMarket()), ...queries.map(({ refetch }) => refetch())]);

  return (
    <ScreenScroll onRefresh={refreshTab}>
      <CoinStaleBanner coinIds={[coin.id]} queries={queries} />
      <RedenominationNotice coinId={coin.id} />
      <CoinChartSection
        coin={coin}
        range={range}
        history={history}
        candleChart={mode === 'candles' ? candleChart : undefined}
        topClusters={topClusters}
      />
      <ChartToolbar coinId={coin.id} />
      <MarketMoveCard
        coin={coin}
        range={range}
        changePct={history.opening?.sinceMs === undefined ? history.changePct : undefined}
        topCluster={topClusters[0]?.cluster}
      />
      <CoinStatisticsSection
        coin={coin}
        figures={figures}
        error={query.isFetching ? undefined : query.error}
        onRetry={query.refetch}
      >
        <CoinHoldingCard coinId={coin.id} />
        <CoinPositionCard coinId={coin.id} />
        <CoinAlertsCard coinId={coin.id} />
      </CoinStatisticsSection>
      <SectionHeader title={t('coin.sections.converter')} />
      <CoinConverter symbol={coin.symbol} priceUsd={coin.priceUsd} />
      <CoinFootnote coin={coin} sourceName={query.currentData?.priceSourceName} />
    </ScreenScroll>
  );
}
