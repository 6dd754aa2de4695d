import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  AppText,
  Button,
  ConfirmDialog,
  HeaderAction,
  ProgressBar,
  SignedText,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { ReplayChart } from '../../components/replay/ReplayChart';
import { ReplayPositionCard } from '../../components/replay/ReplayPositionCard';
import { calculateChangePct } from '../../domain/changePct';
import { getCandle, LAST_DAY } from '../../domain/replay/candles';
import { MIN_BUY_USDT, REPLAY_CASH_USDT, simulateReplay } from '../../domain/replay/simulateReplay';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../../store/hooks';
import { replayClosed, replayDecisionMade, type ActiveReplay } from '../../store/replay/replaySlice';
import { advanceReplay } from '../../store/replay/replayThunks';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { useAutoPlay } from './useAutoPlay';

export function ReplayPlayView({ replay: { candles, decisions, day } }: { replay: ActiveReplay }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber, formatSignedPercent } = useFormatters();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isQuitDialogOpen, setIsQuitDialogOpen] = useState(false);
  const state = simulateReplay(candles, decisions, day);
  const { isPlaying, toggleAutoPlay } = useAutoPlay(state.trades.length);
  const returnPct = calculateChangePct(REPLAY_CASH_USDT, state.equityUsdt);
  const dayText = t('replay.play.day', { day, total: LAST_DAY });

  function sellPosition() {
    haptics.trigger('success');
    dispatch(replayDecisionMade({ day, type: 'sell' }));
  }

  return (
    <>
      <StackHeader
        isModal
        caption={dayText}
        actions={
          <HeaderAction
            icon={RotateCcw}
            accessibilityLabel={t('replay.quit.action')}
            onPress={() => setIsQuitDialogOpen(true)}
          />
        }
      >
        <View style={styles.fill}>
          <ProgressBar fraction={day / LAST_DAY} accessibilityLabel={dayText} />
        </View>
      </StackHeader>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.balance}>
          <View accessible style={styles.fill}>
            <AppText variant="bodySmall" color="textTertiary">
              {t('replay.play.balance')}
            </AppText>
            <AppText variant="title" isNumeric testID="replay-balance">
              {formatNumber(state.equityUsdt, 2)}
            </AppText>
          </View>
          <View accessible>
            <AppText variant="bodySmall" color="textTertiary" align="right">
              {t('replay.play.return')}
            </AppText>
            <SignedText variant="heading" weight="semibold" align="right" value={returnPct}>
              {formatSignedPercent(returnPct)}
            </SignedText>
          </View>
        </View>
        <ReplayChart candles={candles} day={day} account={state} />
        <AppText variant="bodySmall" color="textTertiary">
          {t('replay.play.caption')}
        </AppText>
        <ReplayPositionCard
          account={state}
          price={getCandle(candles, day).close}
          onEditPlan={() => navigation.navigate('ReplayOrder', { type: 'plan' })}
        />
        <View style={styles.row}>
          <Button
            label={state.position ? t('replay.play.buyMore') : t('replay.play.buy')}
            variant={state.position ? 'secondary' : 'positive'}
            disabled={state.cashUsdt < MIN_BUY_USDT}
            onPress={() => navigation.navigate('ReplayOrder', { type: 'buy' })}
            style={styles.fill}
          />
          <Button
            label={t('replay.play.sell')}
            variant="destructive"
            disabled={!state.position}
            onPress={sellPosition}
            style={styles.fill}
          />
        </View>
      </ScrollView>
      <StickyFooter style={styles.row}>
        <HeaderAction
          icon={isPlaying ? Pause : Play}
          color="textPrimary"
          isFilled
          accessibilityLabel={isPlaying ? t('replay.play.pause') : t('replay.play.autoPlay')}
          onPress={toggleAutoPlay}
          style={styles.autoPlay}
        />
        <Button
          label={t('replay.play.nextDay')}
          icon={StepForward}
          onPress={() => dispatch(advanceReplay())}
          style={styles.fill}
        />
      </StickyFooter>
      <ConfirmDialog
        isOpen={isQuitDialogOpen}
        title={t('replay.quit.title')}
        message={t('replay.quit.message')}
        confirmLabel={t('replay.quit.action')}
        isDestructive
        onConfirm={() => dispatch(replayClosed())}
        onCancel={() => setIsQuitDialogOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  balance: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  autoPlay: {
    width: sizes.button + spacing.sm,
    height: 'auto',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
}));
