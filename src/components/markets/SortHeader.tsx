import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { toggleSort, type CoinSort, type SortColumn } from '../../domain/markets/sortCoins';
import { useChangePeriod } from '../../store/market/useChangePeriod';
import { sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../common';
import { ChangePeriodButton } from './ChangePeriodButton';
import { COLUMN_GAP } from './CoinListItem';

const MAX_LABEL_SCALE = 1.15;

type SortHeaderProps = { sort: CoinSort; onChange: (sort: CoinSort) => void };

/** Each pair of labels is above the column of `CoinListItem` that holds both values. */
export function SortHeader({ sort, onChange }: SortHeaderProps) {
  const { t } = useTranslation();
  const period = useChangePeriod();

  function renderLabel(column: SortColumn, style?: StyleProp<ViewStyle>) {
    const isSorted = column === sort.column;
    const label =
      column === 'change' ? t(`markets.periods.${period}.label`) : t(`markets.columnLabels.${column}`);
    const direction = sort.isDescending ? t('markets.sortedDescending') : t('markets.sortedAscending');
    return (
      <Touchable
        accessibilityLabel={t(`markets.sortBy.${column}`, { period: t(`markets.periods.${period}.phrase`) })}
        aria-selected={isSorted}
        aria-valuetext={isSorted ? direction : undefined}
        onPress={() => onChange(toggleSort(sort, column))}
        style={[styles.target, style]}
      >
        <AppText
          variant="labelSmall"
          color={isSorted ? 'accent' : 'textTertiary'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {isSorted ? `${label}\u00a0${sort.isDescending ? '↓' : '↑'}` : label}
        </AppText>
      </Touchable>
    );
  }

  const separator = (
    <AppText aria-hidden variant="labelSmall" color="textTertiary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      /
    </AppText>
  );

  return (
    <View style={styles.header}>
      {renderLabel('rank', styles.rank)}
      {separator}
      {renderLabel('marketCapUsd', styles.marketCap)}
      {renderLabel('priceUsd', styles.price)}
      {separator}
      {renderLabel('volume24hUsd', styles.volume)}
      <View style={styles.changeColumn}>
        {renderLabel('change', styles.change)}
        <ChangePeriodButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  // The outer targets include the screen margin, which brings a short label to the minimum width.
  rank: { minWidth: sizes.touchTarget, paddingLeft: spacing.screen, paddingRight: 3 },
  marketCap: { flexGrow: 1, flexShrink: 1, paddingLeft: 3, paddingRight: spacing.xs },
  price: { minWidth: sizes.touchTarget, alignItems: 'flex-end', paddingRight: 3 },
  volume: { paddingLeft: 3, paddingRight: COLUMN_GAP },
  changeColumn: { minWidth: sizes.changeBadgeWidth + spacing.screen, flexDirection: 'row' },
  change: { flexGrow: 1, minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
