import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { addHours } from 'date-fns/addHours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { useResetMockAccountMutation } from '../../store/api/tradingApi';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  Sheet,
  showErrorToast,
  showToast,
  useOnlineGuard,
} from '../common';

type ResetAccountSheetProps = { account: MockAccount; isOpen: boolean; onClose: () => void };

export function ResetAccountSheet({ account, isOpen, onClose }: ResetAccountSheetProps) {
  const { t } = useTranslation();
  const { formatUsdtAmount, formatWeekdayDateTime } = useFormatters();
  const checkOnline = useOnlineGuard();
  const nowMs = useServerClock()();
  const [resetAccount, { isLoading }] = useResetMockAccountMutation();
  const { nextResetAt } = account;
  const isWaiting = nextResetAt !== null && nowMs < Date.parse(nextResetAt);

  async function confirmReset() {
    if (!checkOnline(t('trading.reset.offline'))) return;
    const { error } = await resetAccount();
    if (error) return showErrorToast(error, t);
    onClose();
    showToast({ tone: 'success', message: t('trading.reset.done') });
  }

  const effects = [
    {
      icon: Wallet,
      title: t('trading.reset.cash', { amount: formatUsdtAmount(account.initialCashUsdt) }),
      subtitle: t('trading.reset.positions'),
    },
    { icon: Archive, title: t('trading.reset.archive'), subtitle: t('trading.reset.archiveDetail') },
    { icon: Trophy, title: t('trading.reset.progress') },
  ];
  const waitMessage = isWaiting
    ? t('trading.reset.availableAt', { time: formatWeekdayDateTime(nextResetAt) })
    : t('trading.reset.nextAt', { time: formatWeekdayDateTime(addHours(nowMs, account.resetIntervalHours)) });

  return (
    <Sheet title={t('trading.reset.title')} isOpen={isOpen} onClose={onClose}>
      <View>
        {effects.map(({ icon, ...texts }) => (
          <ListRow key={texts.title} leading={<IconTile icon={icon} />} hasDivider={false} {...texts} />
        ))}
      </View>
      <Banner icon={Clock} message={waitMessage} />
      <Button
        label={t('trading.reset.confirm')}
        variant="negative"
        disabled={isWaiting}
        isLoading={isLoading}
        onPress={() => void confirmReset()}
      />
    </Sheet>
  );
}
