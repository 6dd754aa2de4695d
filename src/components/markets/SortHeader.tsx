import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { toggleSort, type CoinSort, type SortColumn } from '../../domain/markets/sortCoins';
import { colors, sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../common';

const COLUMNS: { column: SortColumn; layout?: ViewStyle }[] = [
  { column: 'rank' },
  { column: 'marketCapUsd', layout: { flexGrow: 1 } },
  { column: 'volume24hUsd', layout: { justifyContent: 'flex-end', paddingLeft: spacing.sm } },
  { column: 'priceUsd', layout: { justifyContent: 'flex-end', paddingLeft: spacing.sm } },
  {
    column: 'change24hPct',
    layout: { justifyContent: 'flex-end', flexBasis: sizes.changeBadgeWidth + 10, flexShrink: 1 },
  },
];

type SortHeaderProps = { sort: CoinSort; onChange: (sort: CoinSort) => void };

export function SortHeader({ sort, onChange }: SortHeaderProps) {
  const { t } = useTranslation();
  const Arrow = sort.isDescending ? ArrowDown : ArrowUp;
  const direction = sort.isDescending ? t('markets.sortedDescending') : t('markets.sortedAscending');
  return (
    <View style={styles.header}>
      {COLUMNS.map(({ column, layout }) => {
        const isSorted = column === sort.column;
        return (
          <Touchable
            key={column}
            accessibilityLabel={t(`markets.sortBy.${column}`)}
            aria-selected={isSorted}
            aria-valuetext={isSorted ? direction : undefined}
            onPress={() => onChange(toggleSort(sort, column))}
            style={[styles.column, layout]}
          >
            <AppText
              variant="labelSmall"
              color={isSorted ? 'accent' : 'textTertiary'}
              maxFontSizeMultiplier={1.15}
            >
              {t(`markets.columnLabels.${column}`)}
            </AppText>
            {isSorted && <Arrow color={colors.accent} size={12} />}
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
});
