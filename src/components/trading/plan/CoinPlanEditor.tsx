import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import type { MarketCoin } from '../../../store/market';
import { ChartPlaceholder } from '../../coin/ChartPlaceholder';
import { AppText } from '../../common';
import { usePriceHistory } from '../usePriceHistory';
import { PLAN_CHART_HEIGHT, PlanChart } from './PlanChart';
import { PlanFields } from './PlanFields';
import { useDailyMovePct } from './useDailyMovePct';
import type { ExitPlanForm } from './useExitPlanForm';

type CoinPlanEditorProps = { coin: MarketCoin; form: ExitPlanForm; priceUsd: string; entryPrice: string };

/** The plan's chart and fields over the last 7 days of a live coin. */
export function CoinPlanEditor({ coin, form, priceUsd, entryPrice }: CoinPlanEditorProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { chart, points } = usePriceHistory(coin, '7D');
  const dailyMovePct = useDailyMovePct(coin.id);
  return (
    <>
      {points ? (
        <PlanChart
          points={points}
          plan={form.plan}
          priceUsd={priceUsd}
          entryPrice={entryPrice}
          onLevelChange={form.setLevel}
        />
      ) : (
        <ChartPlaceholder chart={chart} height={PLAN_CHART_HEIGHT} />
      )}
      <PlanFields form={form} priceUsd={priceUsd} unit="USDT" />
      {dailyMovePct !== undefined && (
        <AppText variant="bodySmall" color="textTertiary">
          {t('trading.plan.dailyMove', { symbol: coin.symbol, move: formatPercent(dailyMovePct, 1) })}
        </AppText>
      )}
    </>
  );
}
