import { millisecondsInDay } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReplayCandle } from '../../api/generated';
import { getCandle, getCandleIndex } from '../../domain/replay/candles';
import { toExitPlan } from '../../domain/replay/exitPlan';
import type { ReplayAccount } from '../../domain/replay/simulateReplay';
import { useFormatters } from '../../i18n/useFormatters';
import { CandleChart } from '../chart/candles/CandleChart';
import { useIndicators } from '../chart/candles/useIndicators';
import { usePlanLines } from '../trading/plan/usePlanLines';
import { useTradeMarkers } from './useTradeMarkers';

const VISIBLE_CANDLE_COUNT = 60;
const MIN_HEIGHT = 180;
const INDICATOR_NAMES = ['volume'] as const;

type ReplayChartProps = { candles: readonly ReplayCandle[]; day: number; account: ReplayAccount };

/** Fills the free height with the candles up to `day`, and shows no date. */
export function ReplayChart({ candles, day, account }: ReplayChartProps) {
  const { t } = useTranslation();
  const { formatAxisPrice, formatPlainPrice } = useFormatters();
  const [height, setHeight] = useState(MIN_HEIGHT);
  const allCandles = useMemo(
    () => candles.map(({ date, ...values }) => ({ ...values, timeMs: Date.parse(date) })),
    [candles],
  );
  const knownCandles = useMemo(() => allCandles.slice(0, getCandleIndex(day) + 1), [allCandles, day]);
  const indicators = useIndicators(knownCandles, millisecondsInDay, INDICATOR_NAMES);
  const referenceLines = usePlanLines(toExitPlan(account.position));
  const markers = useTradeMarkers(candles, account);

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={StyleSheet.absoluteFill}>
        <CandleChart
          candles={knownCandles}
          intervalMs={millisecondsInDay}
          visibleCount={VISIBLE_CANDLE_COUNT}
          height={height}
          formatPrice={formatPlainPrice}
          formatAxisPrice={formatAxisPrice}
          indicators={indicators}
          referenceLines={referenceLines}
          fitsReferenceLines
          markers={markers.map((marker) => ({ ...marker, value: undefined }))}
          accessibilityLabel={t('replay.play.chart', {
            price: formatPlainPrice(getCandle(candles, day).close),
          })}
          testID="replay-chart"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: MIN_HEIGHT } });
