import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Figures } from '../../../domain/learning/figures';
import type { BarDrawing } from '../../../domain/learning/lesson';
import {
  durationsMs,
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
  useColors,
  type ColorName,
} from '../../../theme';
import { AppText } from '../../common';
import { useLessonText } from '../useLessonText';

const MAX_BAR_HEIGHT = 160;
const MIN_BAR_HEIGHT = 3;

export function BarPicture({
  drawing: { bars, maxValue },
  figures,
}: {
  drawing: BarDrawing;
  figures: Figures;
}) {
  const { translateText, formatFigure } = useLessonText(figures);
  return (
    <View style={styles.columns}>
      {bars.map(({ labelKey, figure, color }) => (
        <View key={labelKey} style={styles.column}>
          <View style={styles.plot}>
            <AppText weight="semibold" color={color} align="center" isNumeric>
              {formatFigure(figure)}
            </AppText>
            <Bar
              height={Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * Math.abs(figure.value)) / maxValue)}
              color={color}
            />
          </View>
          <AppText variant="bodySmall" color="textSecondary" align="center">
            {translateText(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function Bar({ height, color }: { height: number; color: ColorName }) {
  const colors = useColors();
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: durationsMs.transition }),
  }));
  return <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, heightStyle]} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  column: { flex: 1, maxWidth: 132, gap: spacing.sm },
  plot: {
    height: MAX_BAR_HEIGHT + spacing.xs + typography.bodyMedium.lineHeight * MAX_FONT_SCALE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { width: 84, borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
});
