import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequireAccount } from '../auth/useRequireAccount';
import type { RouteTarget } from '../../routes/routes';
import { spacing } from '../../theme';
import { Button, StickyFooter, useIsNarrowLayout } from '../common';

const MIN_ACTION_WIDTH = 72;

type CoinActionsFooterProps = { coinId: string; name: string };

export function CoinActionsFooter({ coinId, name }: CoinActionsFooterProps) {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  // Three stacked buttons with small labels fit any language at large text sizes.
  const isNarrow = useIsNarrowLayout();
  const secondaryStyle = [styles.secondaryAction, isNarrow && styles.narrowAction];
  const openRoute = (reason: string, route: RouteTarget) =>
    requireAccount(reason, { type: 'openRoute', route });
  const openAlertForm = () =>
    openRoute(t('coin.actions.signInForAlert', { name }), { name: 'AlertForm', params: { coinId } });
  const openTransactionForm = () =>
    openRoute(t('coin.actions.signInForPortfolio', { name }), {
      name: 'TransactionForm',
      params: { coinId },
    });
  const openOrderForm = () =>
    openRoute(t('coin.actions.signInForTrade', { name }), {
      name: 'Tabs',
      params: { screen: 'Trade', params: { coinId, side: 'buy' } },
    });

  return (
    <StickyFooter style={styles.footer}>
      <Button
        variant="secondary"
        isStacked
        icon={BellPlus}
        label={t('coin.actions.setAlert')}
        onPress={openAlertForm}
        style={secondaryStyle}
      />
      <Button
        variant="secondary"
        isStacked
        icon={Wallet}
        label={t('coin.actions.addToPortfolio')}
        onPress={openTransactionForm}
        style={secondaryStyle}
      />
      <Button
        isStacked={isNarrow}
        icon={isNarrow ? ArrowRightLeft : undefined}
        label={t('coin.actions.mockTrade')}
        onPress={openOrderForm}
        style={styles.primaryAction}
      />
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  secondaryAction: { flexShrink: 1, minWidth: MIN_ACTION_WIDTH },
  primaryAction: { flexGrow: 1, minWidth: MIN_ACTION_WIDTH },
  narrowAction: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
