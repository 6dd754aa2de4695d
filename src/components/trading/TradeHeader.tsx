import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockTrade } from '../../api/generated';
import { getHoldMs } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useServerClock } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { sizes, spacing } from '../../theme';
import { AppText, HeaderAction, StackHeader, Touchable } from '../common';
import { CoinIcon } from '../markets/CoinIcon';

/** `period` replaces the subtitle of an open position. */
export function TradeHeader({ trade, period }: { trade: MockTrade; period?: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const nowMs = useServerClock()();
  const { coinId } = trade;
  const name = useCoin(coinId)?.name ?? coinId;
  const subtitle = period ?? `${t('trading.position.title')} · ${formatDuration(getHoldMs(trade, nowMs), 1)}`;
  const openCoin = () => navigation.navigate('CoinDetail', { coinId }, { pop: true });
  return (
    <StackHeader
      actions={
        <HeaderAction
          icon={ChartLine}
          accessibilityLabel={t('trading.position.openCoin')}
          onPress={openCoin}
        />
      }
    >
      <Touchable
        accessibilityLabel={`${name}, ${subtitle}`}
        role="link"
        onPress={openCoin}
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
