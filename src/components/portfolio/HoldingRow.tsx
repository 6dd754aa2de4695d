import { useNavigation } from '@react-navigation/native';
import type Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZERO } from '../../domain/portfolio/holdings';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { useIsCoinStale } from '../../store/market';
import { selectHasWaitingTransaction } from '../../store/portfolio/selectors';
import { createStyles, sizes, spacing } from '../../theme';
import { AppText, CoinLogo, getChangeColor, Tag, Touchable, useIsNarrowLayout } from '../common';
import { getCoinChangeColor } from '../markets/getCoinChangeColor';
import { getWaitingTag } from '../writeQueue/getWaitingTag';
import { usePrivateFormatters } from './usePrivateFormatters';
import type { HoldingWithCoin } from './useValuedHoldings';

const SIGNIFICANT_DIGIT_COUNT = 8;
const MIN_COMPACT_VALUE = '10000000';
const MIN_SHORTENED_PNL = '100000';

/** Drops only decimals. The holding screen shows the exact quantity. */
const shortenQuantity = (quantity: Big) =>
  quantity.round(Math.max(0, SIGNIFICANT_DIGIT_COUNT - 1 - quantity.e));

/** The right column. A narrow row, or one with large amounts, shows one form of the P/L. */
function useValueFigures({ quantity, value, pnl, pnlPct, realizedPnl }: HoldingWithCoin) {
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const { formatCompactCurrency, formatCurrencyAmount, formatGain, formatSignedCurrencyAmount } =
    usePrivateFormatters();
  const isNarrow = useIsNarrowLayout();
  const sortKey = useAppSelector((state) => state.portfolioDisplay.sortKey);

  function formatPnl() {
    if (!isNarrow && !pnl?.abs().gte(MIN_SHORTENED_PNL)) return formatGain(pnl, pnlPct);
    // The figure that the list is sorted by has to be visible.
    return sortKey === 'pnl' || pnlPct === null
      ? formatSignedCurrencyAmount(pnl)
      : formatSignedPercent(pnlPct);
  }

  if (quantity.eq(ZERO)) {
    return {
      value: formatSignedCurrencyAmount(realizedPnl),
      valueColor: getChangeColor(realizedPnl),
      detail: t('portfolio.realized'),
      detailColor: 'textTertiary',
    } as const;
  }
  return {
    value: value?.gte(MIN_COMPACT_VALUE) ? formatCompactCurrency(value) : formatCurrencyAmount(value),
    valueColor: 'textPrimary',
    detail: formatPnl(),
    detailColor: getChangeColor(pnl),
  } as const;
}

export function HoldingRow({ holding }: { holding: HoldingWithCoin }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCurrencyPrice, formatSignedPercent } = useFormatters();
  const { formatQuantity } = usePrivateFormatters();
  const navigation = useNavigation();
  const { value, valueColor, detail, detailColor } = useValueFigures(holding);
  const { coinId, coin, change24hPct } = holding;
  const isWaiting = useAppSelector((state) => selectHasWaitingTransaction(state, 'coinId', coinId));
  const isStale = useIsCoinStale(coinId);
  const converter = useCurrencyConverter();

  const symbol = coin?.symbol ?? coinId;
  const quantity = holding.quantity.eq(ZERO)
    ? t('portfolio.row.sold')
    : formatQuantity(shortenQuantity(holding.quantity));
  const price = formatCurrencyPrice(holding.price);
  const change = isStale ? t('markets.row.stale') : formatSignedPercent(change24hPct);
  const changeLabel = isStale ? change : t('portfolio.row.dayChange', { change });
  const labelParts = [symbol, quantity, price, changeLabel, value, detail, isWaiting && t('queue.waiting')];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Holding', { coinId })}
      style={styles.row}
      testID={`holding-row-${coinId}`}
    >
      <CoinLogo symbol={symbol} imageUrl={coin?.logoUrl} />
      <View style={styles.names}>
        <View style={styles.line}>
          <AppText weight="semibold" numberOfLines={1} style={styles.shrinking}>
            {symbol}
          </AppText>
          <AppText variant="bodySmall" color="textTertiary" isNumeric>
            {quantity}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="bodySmall" color="textSecondary" isNumeric>
            {price}
          </AppText>
          {isStale ? (
            <AppText variant="bodySmall" color="accent">
              {change}
            </AppText>
          ) : (
            <AppText
              variant="bodySmall"
              weight="medium"
              color={coin ? getCoinChangeColor(coin, converter) : 'textSecondary'}
              isNumeric
            >
              {change}
            </AppText>
          )}
          {isWaiting && <Tag {...getWaitingTag(t)} />}
        </View>
      </View>
      <View style={styles.values}>
        <AppText weight="semibold" color={valueColor} align="right" isNumeric>
          {value}
        </AppText>
        <AppText variant="bodySmall" color={detailColor} align="right" isNumeric>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  names: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  shrinking: { maxWidth: '100%' },
  values: { maxWidth: '50%', gap: 2 },
}));
