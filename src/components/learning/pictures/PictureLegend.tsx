import { StyleSheet, View } from 'react-native';
import type { Figures } from '../../../domain/learning/figures';
import type { LabeledFigure } from '../../../domain/learning/lesson';
import { getLineColor, radii, spacing, useColors } from '../../../theme';
import { AppText } from '../../common';
import { useLessonText } from '../useLessonText';

type PictureLegendProps = {
  items: Required<LabeledFigure>[];
  figures: Figures;
  /** Matches thin lines, which are darker than fills in the light theme. */
  hasLineColors?: boolean;
};

/** Each value has its own line in a column of fixed width, so that the slider below stays in place as values change. */
export function PictureLegend({ items, figures, hasLineColors = false }: PictureLegendProps) {
  const colors = useColors();
  const { translateText, formatFigure } = useLessonText(figures);
  return (
    <View style={styles.legend}>
      {items.map(({ labelKey, figure, color }) => (
        <View key={labelKey} style={styles.item}>
          <View style={styles.labelRow}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: hasLineColors ? getLineColor(colors, color) : colors[color] },
              ]}
            />
            <AppText variant="bodySmall" color="textSecondary" style={styles.label}>
              {translateText(labelKey)}
            </AppText>
          </View>
          <AppText weight="semibold" isNumeric>
            {formatFigure(figure)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.md },
  item: { flex: 1, alignItems: 'center', justifyContent: 'space-between', gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
