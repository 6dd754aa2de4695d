import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderSide } from '../../domain/trading/orderSize';
import { Button, StickyFooter } from '../common';

export function PositionFooter({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOrderForm = (side: OrderSide) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Trade', params: { coinId, side } }));
  return (
    <StickyFooter style={styles.row}>
      <Button
        label={t('trading.position.buyMore')}
        variant="secondary"
        onPress={() => openOrderForm('buy')}
        style={styles.action}
      />
      <Button
        label={t('common.sell')}
        variant="negative"
        onPress={() => openOrderForm('sell')}
        style={styles.action}
      />
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1 },
});
