import { View } from 'react-native';
import { createStyles, MAX_FONT_SCALE, radii, spacing } from '../../theme';
import { AppText } from '../common';

const LABEL_HEIGHT = 20;
// The advance of a tabular digit of Inter at the labelSmall size.
const DIGIT_WIDTH = 7.2;

type AxisLabel = { text: string; y: number };

export function calculatePriceAxisWidth(lastPriceText: string, fontScale: number): number {
  return Math.ceil(lastPriceText.length * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)) + spacing.sm;
}

type PriceAxisProps = { ticks: AxisLabel[]; lastPrice: AxisLabel };

/** The labels at the right edge of a candle chart. A tick that the last price would cover is left out. */
export function PriceAxis({ ticks, lastPrice }: PriceAxisProps) {
  const styles = useStyles();
  return (
    <>
      {ticks
        .filter((tick) => Math.abs(tick.y - lastPrice.y) >= LABEL_HEIGHT)
        .map(({ text, y }) => (
          <View key={y} style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
            <AppText variant="labelSmall" weight="regular" color="textTertiary" isNumeric>
              {text}
            </AppText>
          </View>
        ))}
      <View style={[styles.label, styles.lastPrice, { top: lastPrice.y - LABEL_HEIGHT / 2 }]}>
        <AppText variant="labelSmall" weight="semibold" color="textOnFill" isNumeric>
          {lastPrice.text}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  label: { position: 'absolute', right: 0, height: LABEL_HEIGHT, justifyContent: 'center' },
  lastPrice: { paddingHorizontal: spacing.xs, borderRadius: radii.badge - 2, backgroundColor: colors.accent },
}));
