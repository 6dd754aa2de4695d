import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Dices from 'lucide-react-native/icons/dices';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  HeaderAction,
  IconTile,
  ListRow,
  ScreenScroll,
  showErrorToast,
  StackHeader,
  StickyFooter,
  useOnlineGuard,
} from '../../components/common';
import { ReplayIllustration } from '../../components/replay/ReplayIllustration';
import { REPLAY_CASH_USDT } from '../../domain/replay/simulateReplay';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { startReplay, type ReplayKind } from '../../store/replay/replayThunks';
import { spacing } from '../../theme';

const RULES = [
  { key: 'hidden', icon: CalendarOff },
  { key: 'balance', icon: Wallet },
  { key: 'plan', icon: ShieldCheck },
] as const;

export function ReplayStartView() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const checkOnline = useOnlineGuard();
  const [loadingKind, setLoadingKind] = useState<ReplayKind>();

  async function loadReplay(kind: ReplayKind) {
    if (loadingKind || !checkOnline(t('replay.start.offline'))) return;
    setLoadingKind(kind);
    const error = await dispatch(startReplay(kind));
    setLoadingKind(undefined);
    if (error) showErrorToast(error, t, () => void loadReplay(kind));
  }

  const historyAction = user && (
    <HeaderAction
      icon={History}
      accessibilityLabel={t('replay.history.title')}
      onPress={() => navigation.navigate('ReplayHistory')}
    />
  );

  return (
    <>
      <StackHeader title={t('replay.title')} actions={historyAction} />
      <ScreenScroll>
        <Card variant="gold" style={styles.hero}>
          <ReplayIllustration width={220} height={106} />
          <AppText variant="title" role="heading" align="center">
            {t('replay.start.headline')}
          </AppText>
        </Card>
        <View>
          {RULES.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`replay.start.rules.${key}.title`, { amount: formatNumber(REPLAY_CASH_USDT) })}
              subtitle={t(`replay.start.rules.${key}.text`)}
              hasDivider={false}
            />
          ))}
        </View>
      </ScreenScroll>
      <StickyFooter>
        <Button
          label={t('replay.start.named')}
          icon={Landmark}
          isLoading={loadingKind === 'named'}
          onPress={() => void loadReplay('named')}
        />
        <Button
          label={t('replay.start.random')}
          icon={Dices}
          variant="secondary"
          isLoading={loadingKind === 'random'}
          onPress={() => void loadReplay('random')}
        />
      </StickyFooter>
    </>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingVertical: spacing.xl } });
