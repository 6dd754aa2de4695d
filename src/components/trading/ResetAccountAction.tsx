import { addHours } from 'date-fns/addHours';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';
import { usePendingRequest } from '../../store/pendingRequests/usePendingRequest';
import { resetRequest } from '../../store/trading/tradingRequests';
import { spacing } from '../../theme';
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  Sheet,
  showErrorToast,
  showToast,
  TextButton,
  useOnlineGuard,
} from '../common';

export function ResetAccountAction({ account }: { account: MockAccount }) {
  const { t } = useTranslation();
  const { formatUsdtAmount, formatWeekdayDateTime } = useFormatters();
  const checkOnline = useOnlineGuard();
  const nowMs = useServerClock()();
  const [isOpen, setIsOpen] = useState(false);
  const { nextResetAt } = account;
  const isWaiting = nextResetAt !== null && nowMs < Date.parse(nextResetAt);

  const { submit, isPending, isChecking } = usePendingRequest(resetRequest, (outcome) => {
    if (outcome.status === 'refused') return showErrorToast(outcome.error, t);
    if (outcome.status === 'notExecuted')
      return showToast({ tone: 'error', message: t('trading.reset.notDone') });
    setIsOpen(false);
    showToast({ tone: 'success', message: t('trading.reset.done') });
  });

  const effects = [
    {
      icon: Wallet,
      title: t('trading.reset.cash', { amount: formatUsdtAmount(account.initialCashUsdt) }),
      subtitle: t('trading.reset.positions'),
    },
    { icon: Archive, title: t('trading.reset.archive'), subtitle: t('trading.reset.archiveDetail') },
    { icon: Trophy, title: t('trading.reset.progress'), subtitle: t('trading.reset.progressDetail') },
  ];
  const waitMessage = isWaiting
    ? t('trading.reset.availableAt', { time: formatWeekdayDateTime(nextResetAt) })
    : t('trading.reset.nextAt', { time: formatWeekdayDateTime(addHours(nowMs, account.resetIntervalHours)) });
  const checkingBanner = <Banner icon={Hourglass} message={t('trading.reset.checking')} />;

  return (
    <View style={styles.container}>
      {isChecking && !isOpen ? (
        checkingBanner
      ) : (
        <TextButton
          label={t('trading.reset.title')}
          icon={RotateCcw}
          color="textSecondary"
          onPress={() => setIsOpen(true)}
          style={styles.button}
        />
      )}
      <Sheet title={t('trading.reset.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          {effects.map(({ icon, ...texts }) => (
            <ListRow key={texts.title} leading={<IconTile icon={icon} />} hasDivider={false} {...texts} />
          ))}
        </View>
        {isChecking ? checkingBanner : <Banner icon={Clock} message={waitMessage} />}
        <Button
          label={t('trading.reset.confirm')}
          variant="negative"
          disabled={isWaiting}
          isLoading={isPending}
          onPress={() => checkOnline(t('trading.reset.offline')) && submit()}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm },
  button: { alignSelf: 'center' },
});
