import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ZERO } from '../../domain/portfolio/holdings';
import { useCoin } from '../../store/market';
import { Card, getChangeColor, StatCell, StatGroup, useIsNarrowLayout, ValueRow } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';
import { useValuedHolding } from './useValuedHoldings';

/** Renders nothing unless the user holds the coin. */
export function CoinHoldingCard({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSignedCurrencyAmount, formatQuantity, formatCurrencyAmount } = usePrivateFormatters();
  const isNarrow = useIsNarrowLayout();
  const coin = useCoin(coinId);
  const holding = useValuedHolding(coinId);
  if (!holding?.quantity.gt(ZERO)) return null;

  const cells = [
    { label: t('portfolio.yourHolding'), value: formatQuantity(holding.quantity, coin?.symbol) },
    { label: t('coin.holding.value'), value: formatCurrencyAmount(holding.value) },
    {
      label: t('coin.holding.pnl'),
      value: formatSignedCurrencyAmount(holding.pnl),
      color: getChangeColor(holding.pnl),
    },
  ];
  return (
    <Card
      variant="gold"
      accessibilityLabel={cells.map(({ label, value }) => `${label} ${value}`).join(', ')}
      onPress={() => navigation.navigate('Holding', { coinId })}
      style={isNarrow && styles.rows}
      testID="coin-holding-card"
    >
      {isNarrow ? (
        cells.map((cell, index) => (
          <ValueRow key={cell.label} {...cell} hasDivider={index < cells.length - 1} />
        ))
      ) : (
        <StatGroup>
          {cells.map((cell) => (
            <StatCell key={cell.label} {...cell} />
          ))}
        </StatGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 0, paddingVertical: 0 },
});
