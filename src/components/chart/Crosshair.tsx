import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import type { Bounds } from '../../domain/chart/bounds';
import { clamp } from '../../domain/clamp';
import { createStyles, radii, useColors } from '../../theme';
import { AXIS_LABEL_HEIGHT } from './useLabelWidth';
import type { Scrub } from './useScrub';

const DASH_PATTERN = '3 3';
const TIME_LABEL_MARGIN = 2;

/** The props of the text inside a crosshair's label. */
export const CROSSHAIR_TEXT_PROPS = {
  variant: 'labelSmall',
  weight: 'semibold',
  color: 'background',
  style: { textAlign: 'center' },
} as const;

type CrosshairLabel = { content: ReactNode; width: number };

function Label({ bounds, width, content }: CrosshairLabel & { bounds: DerivedValue<Bounds> }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: bounds.get().left }, { translateY: bounds.get().top }],
  }));
  return <Animated.View style={[styles.label, { width }, positionStyle]}>{content}</Animated.View>;
}

type CrosshairProps = {
  scrub: Scrub;
  x: DerivedValue<number>;
  y: DerivedValue<number>;
  width: number;
  /** The time label is drawn below this height. */
  height: number;
  /** Drawn at the right edge, or at the left while it would cover `x`. Without it there is no horizontal line. */
  valueLabel?: CrosshairLabel;
  timeLabel?: CrosshairLabel;
};

export function Crosshair({ scrub, x, y, width, height, valueLabel, timeLabel }: CrosshairProps) {
  const styles = useStyles();
  const lineProps = { stroke: useColors().textSecondary, strokeDasharray: DASH_PATTERN };
  const { labelBounds } = scrub;
  const valueLabelWidth = valueLabel?.width ?? 0;
  const timeLabelWidth = timeLabel?.width ?? 0;

  const valueLabelBounds = useDerivedValue(() => ({
    left: x.get() > width - valueLabelWidth ? 0 : width - valueLabelWidth,
    top: y.get() - AXIS_LABEL_HEIGHT / 2,
    width: valueLabelWidth,
    height: AXIS_LABEL_HEIGHT,
  }));
  const timeLabelBounds = useDerivedValue(() => ({
    left: clamp(x.get() - timeLabelWidth / 2, 0, width - timeLabelWidth),
    top: height + TIME_LABEL_MARGIN,
    width: timeLabelWidth,
    height: AXIS_LABEL_HEIGHT,
  }));
  useAnimatedReaction(
    () => [valueLabelBounds.get(), timeLabelBounds.get()],
    (allBounds) => labelBounds.set(allBounds.filter((bounds) => bounds.width > 0)),
  );
  useEffect(() => () => labelBounds.set([]), [labelBounds]);

  const verticalStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const horizontalStyle = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));

  return (
    <View style={styles.crosshair}>
      <Animated.View style={[styles.line, verticalStyle]}>
        <Svg width={1} height={height}>
          <Line x1={0.5} x2={0.5} y1={0} y2={height} {...lineProps} />
        </Svg>
      </Animated.View>
      {valueLabel && (
        <>
          <Animated.View style={[styles.line, horizontalStyle]}>
            <Svg width={width} height={1}>
              <Line x1={0} x2={width} y1={0.5} y2={0.5} {...lineProps} />
            </Svg>
          </Animated.View>
          <Label {...valueLabel} bounds={valueLabelBounds} />
        </>
      )}
      {timeLabel && <Label {...timeLabel} bounds={timeLabelBounds} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  crosshair: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, left: 0 },
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: AXIS_LABEL_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.textSecondary,
  },
}));
