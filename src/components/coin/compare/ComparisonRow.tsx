import { View } from 'react-native';
import { createStyles, spacing, typography, type ColorName } from '../../../theme';
import { useLabelWidth } from '../../chart/useLabelWidth';
import { AppText } from '../../common';

type ComparisonRowProps = {
  label: string;
  cells: { coinId: string; symbol: string; text: string; color?: ColorName }[];
  variant: 'labelSmall' | 'bodyMedium';
  columnWidth: number;
};

/** One figure of each coin, in columns. If one is wider than `columnWidth`, each gets a line beside its symbol. */
export function ComparisonRow({ label, cells, variant, columnWidth }: ComparisonRowProps) {
  const styles = useStyles();
  const smallTextWidth = useLabelWidth(cells.map(({ text }) => text)) - spacing.sm;
  const isStacked =
    (smallTextWidth * typography[variant].fontSize) / typography.labelSmall.fontSize > columnWidth;
  const spokenCells = cells.map(({ symbol, text }) => `${symbol} ${text}`);
  return (
    <View accessible accessibilityLabel={[label, ...spokenCells].join(', ')} style={styles.row}>
      <AppText variant="bodySmall" color="textTertiary">
        {label}
      </AppText>
      <View style={[styles.cells, !isStacked && styles.columns]}>
        {cells.map(({ coinId, symbol, text, color }) => (
          <View key={coinId} style={isStacked ? styles.line : styles.column}>
            {isStacked && (
              <AppText variant={variant} color="textSecondary" numberOfLines={1} style={styles.symbol}>
                {symbol}
              </AppText>
            )}
            <AppText variant={variant} weight="medium" color={color} isNumeric>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: 2, paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  cells: { gap: spacing.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  line: { flexDirection: 'row', gap: spacing.sm },
  symbol: { flex: 1 },
}));
