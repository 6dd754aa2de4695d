import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from '../../components/chart/LineChart';
import {
  AppText,
  Button,
  Card,
  getChangeColor,
  ListRow,
  ScreenScroll,
  SectionHeader,
  StackHeader,
  StatCell,
  StatGroup,
  StickyFooter,
} from '../../components/common';
import { LuckCard } from '../../components/replay/LuckCard';
import { useTradeMarkers } from '../../components/replay/useTradeMarkers';
import { getCandle, getCandleIndex } from '../../domain/replay/candles';
import { summarizeReplay } from '../../domain/replay/summarizeReplay';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch } from '../../store/hooks';
import { replayClosed, type ActiveReplay } from '../../store/replay/replaySlice';
import { spacing } from '../../theme';

const CHART_HEIGHT = 140;
/** The footer replaces Next day, so a run of fast taps would otherwise dismiss the result. */
const FOOTER_DELAY_MS = 1200;

export function ReplayResultView({
  replay: { candles, decisions, seed, scenarioId },
}: {
  replay: ActiveReplay;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatDate, formatDayMonth, formatNumber, formatPercent, formatSignedNumber, formatSignedPercent } =
    useFormatters();
  const summary = useMemo(() => summarizeReplay(candles, decisions, seed), [candles, decisions, seed]);
  const { trades, returnPct, holdingReturnPct, largestMove } = summary;
  const { changePct, exposure } = largestMove;
  const leadSentences = [
    t(changePct < 0 ? 'replay.result.largestFall' : 'replay.result.largestRise', {
      change: formatPercent(Math.abs(changePct), 1),
    }),
    'dayCount' in exposure
      ? t(`replay.result.exposure.${exposure.type}`, { count: exposure.dayCount })
      : t(`replay.result.exposure.${exposure.type}`),
  ];
  const markers = useTradeMarkers(candles, { trades, position: null });
  const points = candles
    .slice(getCandleIndex(0))
    .map(({ date, close }) => ({ timeMs: Date.parse(date), value: close }));
  const isWithinOneYear = summary.startDate.slice(0, 4) === summary.endDate.slice(0, 4);
  const formatDay = (day = 0) => formatDayMonth(getCandle(candles, day).date);

  const [isFooterDisabled, setIsFooterDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFooterDisabled(false), FOOTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // Closing on unmount keeps the result on screen during the transition, and covers the back gesture.
  useEffect(() => () => void dispatch(replayClosed()), [dispatch]);

  return (
    <>
      <StackHeader isModal />
      <ScreenScroll testID="replay-result">
        <View style={styles.heading}>
          <AppText variant="bodySmall" weight="semibold" color="accent">
            {t('replay.result.period', {
              start: isWithinOneYear ? formatDayMonth(summary.startDate) : formatDate(summary.startDate),
              end: formatDate(summary.endDate),
            })}
          </AppText>
          <AppText variant="title" role="heading">
            {t(`replay.scenario.${scenarioId ?? 'random'}`)}
          </AppText>
          <AppText color="textSecondary">{leadSentences.join(' ')}</AppText>
        </View>
        <Card variant="gold">
          <LineChart
            points={points}
            markers={markers}
            color="textSecondary"
            hasArea={false}
            height={CHART_HEIGHT}
            formatValue={(value) => formatNumber(value, 2)}
            accessibilityLabel={t('replay.result.chart', {
              change: formatSignedPercent(holdingReturnPct, 1),
            })}
          />
          <StatGroup>
            <StatCell
              label={t('replay.result.you')}
              value={formatSignedPercent(returnPct, 1)}
              color={getChangeColor(returnPct, 1)}
              testID="replay-return"
            />
            <StatCell
              label={t('replay.result.holding')}
              value={formatSignedPercent(holdingReturnPct, 1)}
              color={getChangeColor(holdingReturnPct, 1)}
              testID="replay-holding-return"
            />
            <StatCell label={t('replay.result.drawdown')} value={formatPercent(summary.maxDrawdownPct, 1)} />
          </StatGroup>
        </Card>
        <SectionHeader title={t('replay.luck.title')} />
        <LuckCard summary={summary} />
        {trades.length > 0 && (
          <>
            <SectionHeader title={t('replay.result.trades')} />
            <Card variant="list">
              {trades.map(({ buys, exit, pnlUsdt, costUsdt }, index) => (
                <ListRow
                  key={index}
                  title={t('replay.result.period', {
                    start: formatDay(buys[0]?.day),
                    end: formatDay(exit.day),
                  })}
                  subtitle={t(`replay.exit.${exit.reason}`)}
                  value={formatSignedNumber(pnlUsdt)}
                  valueColor={getChangeColor(pnlUsdt)}
                  detail={formatSignedPercent((100 * pnlUsdt) / costUsdt)}
                  hasDivider={index < trades.length - 1}
                />
              ))}
            </Card>
          </>
        )}
        <AppText variant="bodySmall" color="textTertiary">
          {t('replay.result.survivorship')}
        </AppText>
      </ScreenScroll>
      <StickyFooter style={styles.footer}>
        <Button
          label={t('common.done')}
          variant="secondary"
          disabled={isFooterDisabled}
          onPress={() => navigation.goBack()}
        />
        <Button
          label={t('replay.result.playAnother')}
          disabled={isFooterDisabled}
          onPress={() => dispatch(replayClosed())}
          style={styles.mainAction}
        />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  footer: { flexDirection: 'row' },
  mainAction: { flex: 1 },
});
