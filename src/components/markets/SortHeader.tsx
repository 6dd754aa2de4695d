import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toggleSort, type CoinSort, type SortColumn } from '../../domain/markets/sortCoins';
import { sizes, spacing, useColors } from '../../theme';
import { AppText, Touchable, useIsNarrowLayout } from '../common';

const COLUMNS: SortColumn[] = ['rank', 'marketCapUsd', 'volume24hUsd', 'priceUsd', 'change24hPct'];
// A narrow row has its volume to the right of its price.
const NARROW_COLUMNS: SortColumn[] = ['rank', 'marketCapUsd', 'priceUsd', 'volume24hUsd', 'change24hPct'];

type SortHeaderProps = { sort: CoinSort; onChange: (sort: CoinSort) => void };

export function SortHeader({ sort, onChange }: SortHeaderProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const columns = isNarrow ? NARROW_COLUMNS : COLUMNS;
  const Arrow = sort.isDescending ? ArrowDown : ArrowUp;
  const direction = sort.isDescending ? t('markets.sortedDescending') : t('markets.sortedAscending');
  return (
    <View style={styles.header}>
      {columns.map((column) => {
        const isSorted = column === sort.column;
        return (
          <Touchable
            key={column}
            accessibilityLabel={t(`markets.sortBy.${column}`)}
            aria-selected={isSorted}
            aria-valuetext={isSorted ? direction : undefined}
            onPress={() => onChange(toggleSort(sort, column))}
            style={[styles.column, styles[column]]}
          >
            <AppText
              variant="labelSmall"
              color={isSorted ? 'accent' : 'textTertiary'}
              maxFontSizeMultiplier={1.15}
            >
              {t(`markets.columnLabels.${column}`)}
            </AppText>
            {isSorted && <Arrow color={colors.accentText} size={12} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: spacing.screen },
  column: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  rank: {},
  marketCapUsd: { flexGrow: 1 },
  volume24hUsd: { justifyContent: 'flex-end', paddingLeft: spacing.sm },
  priceUsd: { justifyContent: 'flex-end', paddingLeft: spacing.sm },
  change24hPct: { justifyContent: 'flex-end', flexBasis: sizes.changeBadgeWidth + 10, flexShrink: 1 },
});
