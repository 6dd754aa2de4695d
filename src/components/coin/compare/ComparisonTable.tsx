import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Coin, CoinStatistics } from '../../../api/generated';
import { MISSING_VALUE } from '../../../i18n/numberFormatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCurrencyConverter } from '../../../store/currency/useCurrencyConverter';
import { spacing, type ColorName } from '../../../theme';
import { AppText, Card, getChangeColor, useIsNarrowLayout } from '../../common';
import { ComparisonRow } from './ComparisonRow';
import type { ComparedCoin } from './useComparedCoin';

type Column = { coin?: Coin; statistics?: CoinStatistics };
type Cell = { text: string; color?: ColorName };
type Row = { label: string; getCell: (column: Column) => Cell };

function useRows(): Row[] {
  const { t } = useTranslation();
  const { formatConvertedPrice, formatConvertedCompact, formatSignedPercent, formatPercent, formatNumber } =
    useFormatters();
  const { convertChangePct, currency } = useCurrencyConverter();

  function createChangeRow(
    period: string,
    dayCount: number,
    getChangePct: (column: Column) => number | null | undefined,
  ): Row {
    return {
      label: t('coin.compare.change', { period }),
      getCell(column) {
        const changePct = convertChangePct(getChangePct(column), dayCount);
        return { text: formatSignedPercent(changePct), color: getChangeColor(changePct) };
      },
    };
  }
  const createRow = (label: string, getText: (column: Column) => string): Row => ({
    label,
    getCell: (column) => ({ text: getText(column) }),
  });
  const nameInUsd = (name: string) => (currency === 'USD' ? name : t('coin.nameInUsd', { name }));

  return [
    createRow(t('coin.compare.price'), ({ coin }) => formatConvertedPrice(coin?.priceUsd)),
    createChangeRow(t('coin.period.day'), 1, ({ coin }) => coin?.change24hPct),
    createChangeRow(t('coin.period.week'), 7, ({ statistics }) => statistics?.change7dPct),
    createChangeRow(t('coin.period.month'), 30, ({ statistics }) => statistics?.change30dPct),
    createChangeRow(t('coin.period.year'), 365, ({ statistics }) => statistics?.change1yPct),
    createRow(t('coin.statistics.marketCap.name'), ({ coin }) => formatConvertedCompact(coin?.marketCapUsd)),
    createRow(t('coin.statistics.volume.name'), ({ coin }) => formatConvertedCompact(coin?.volume24hUsd)),
    createRow(t('coin.statistics.fullyDilutedValue.name'), ({ statistics }) =>
      formatConvertedCompact(statistics?.fullyDilutedValueUsd),
    ),
    createRow(t('coin.statistics.rank.name'), ({ coin }) =>
      coin?.rank ? `#${formatNumber(coin.rank)}` : MISSING_VALUE,
    ),
    createRow(nameInUsd(t('coin.statistics.volatility.name')), ({ statistics }) =>
      formatPercent(statistics?.volatility30dPct, 1),
    ),
    createRow(nameInUsd(t('coin.statistics.maxDrawdown.name')), ({ statistics }) =>
      formatPercent(statistics?.maxDrawdown1yPct, 1),
    ),
    createRow(nameInUsd(t('coin.compare.fromHigh')), ({ statistics }) =>
      formatSignedPercent(statistics?.allTimeHigh?.distancePct, 1),
    ),
  ];
}

/** One column per coin. Each label is above its values, so that three columns fit in every language. */
export function ComparisonTable({ comparedCoins }: { comparedCoins: ComparedCoin[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const rows = useRows();
  const valueVariant = useIsNarrowLayout() && comparedCoins.length > 2 ? 'labelSmall' : 'bodyMedium';
  const contentWidth = useWindowDimensions().width - 2 * (spacing.screen + spacing.md);
  const columnWidth = contentWidth / comparedCoins.length - spacing.xs;
  const columns = comparedCoins.map(({ coinId, color, coin, figures }) => ({
    coinId,
    color,
    symbol: coin?.symbol ?? coinId,
    coin: figures?.coin ?? coin,
    statistics: figures?.statistics,
    outdatedAt: figures && !figures.isCurrent ? figures.coin.updatedAt : undefined,
  }));

  function renderRow({ label, getCell }: Row) {
    const cells = columns.map((column) => ({
      ...getCell(column),
      coinId: column.coinId,
      symbol: column.symbol,
    }));
    return (
      <ComparisonRow
        key={label}
        label={label}
        cells={cells}
        variant={valueVariant}
        columnWidth={columnWidth}
      />
    );
  }

  return (
    <Card variant="list" style={styles.card} testID="comparison-table">
      <View style={[styles.cells, styles.header]}>
        {columns.map(({ coinId, symbol, color, outdatedAt }) => (
          <View key={coinId} style={styles.cell}>
            <AppText weight="semibold" color={color} numberOfLines={1}>
              {symbol}
            </AppText>
            {outdatedAt && (
              <AppText variant="labelSmall" color="textTertiary">
                {t('coin.asOf', { time: formatDateTime(outdatedAt) })}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {rows.map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  header: { paddingVertical: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: { flexGrow: 1, flexBasis: 0 },
});
