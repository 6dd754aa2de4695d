import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockTrade } from '../../api/generated';
import { useCoin } from '../../store/market';
import { sizes, spacing } from '../../theme';
import { AppText, StackHeader, Touchable } from '../common';
import { CoinIcon } from '../markets/CoinIcon';

export function TradeHeader({ trade: { coinId, status }, period }: { trade: MockTrade; period?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useCoin(coinId)?.name ?? coinId;
  const subtitle = period ?? (status === 'open' ? t('trading.position.title') : t('trading.trade.title'));
  return (
    <StackHeader>
      <Touchable
        accessibilityLabel={`${name}, ${subtitle}`}
        role="link"
        onPress={() => navigation.navigate('CoinDetail', { coinId }, { pop: true })}
        style={styles.coin}
      >
        <CoinIcon coinId={coinId} size={28} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="bodySmall" color="textTertiary">
            {subtitle}
          </AppText>
        </View>
      </Touchable>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  coin: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1, paddingVertical: spacing.xs },
});
