import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequireAccount } from '../../navigation/useRequireAccount';
import { spacing } from '../../theme';
import { Button, StickyFooter } from '../common';

type CoinActionsFooterProps = { coinId: string; name: string };

export function CoinActionsFooter({ coinId, name }: CoinActionsFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const openAlertForm = () => navigation.navigate('AlertForm', { coinId });
  const openTransactionForm = () => navigation.navigate('TransactionForm', { coinId });
  const openOrderForm = () =>
    navigation.navigate('Tabs', { screen: 'Trade', params: { coinId, side: 'buy' } }, { pop: true });

  return (
    <StickyFooter style={styles.footer}>
      <Button
        variant="secondary"
        isStacked
        icon={BellPlus}
        label={t('coin.actions.setAlert')}
        onPress={() => requireAccount(t('coin.actions.signInForAlert', { name }), openAlertForm)}
        style={styles.secondaryAction}
      />
      <Button
        variant="secondary"
        isStacked
        icon={Wallet}
        label={t('coin.actions.addToPortfolio')}
        onPress={() => requireAccount(t('coin.actions.signInForPortfolio', { name }), openTransactionForm)}
        style={styles.secondaryAction}
      />
      <Button
        label={t('coin.actions.mockTrade')}
        onPress={() => requireAccount(t('coin.actions.signInForTrade', { name }), openOrderForm)}
        style={styles.primaryAction}
      />
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  // The secondary labels wrap first; the primary one only once they are at their minimum width.
  secondaryAction: { flexShrink: 100, minWidth: 72 },
  primaryAction: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
