import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCoin } from '../../store/market';
import { sizes, spacing, useColors } from '../../theme';
import { AppText, PriceText, Touchable, useIsNarrowLayout } from '../common';
import { CoinIcon } from '../markets/CoinIcon';
import { CoinPickerSheet } from '../markets/CoinPickerSheet';
import { QuoteAge } from './QuoteAge';

type OrderCoinRowProps = { coinId: string; heldCoinIds: string[]; onSelect: (coinId: string) => void };

export function OrderCoinRow({ coinId, heldCoinIds, onSelect }: OrderCoinRowProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const coin = useCoin(coinId);
  const isNarrow = useIsNarrowLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={t('trading.order.changeCoin', { name: coin?.name ?? coinId })}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.coin, isNarrow && styles.narrowCoin]}
      >
        <CoinIcon coinId={coinId} size={isNarrow ? 24 : 28} />
        <AppText variant="heading" numberOfLines={1} style={styles.symbol}>
          {coin?.symbol}
        </AppText>
        <ChevronDown color={colors.textTertiary} size={sizes.iconSmall} />
      </Touchable>
      <View style={styles.quote}>
        <PriceText
          coinId={coinId}
          priceUsd={coin?.priceUsd}
          currency="USDT"
          weight="semibold"
          testID="order-price"
        />
        {coin && <QuoteAge coin={coin} />}
      </View>
      <CoinPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onSelect}
        selectedCoinIds={[coinId]}
        suggestedCoinIds={heldCoinIds}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  coin: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  narrowCoin: { gap: spacing.xs },
  symbol: { flexShrink: 1 },
  quote: { alignItems: 'flex-end' },
});
