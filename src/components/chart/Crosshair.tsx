import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { clamp } from '../../domain/clamp';
import { createStyles, radii, useColors } from '../../theme';
import { AXIS_LABEL_HEIGHT } from './useLabelWidth';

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

type CrosshairProps = {
  x: DerivedValue<number>;
  y: DerivedValue<number>;
  width: number;
  /** The time label is drawn below this height. */
  height: number;
  /** Drawn at the right edge, or at the left while it would cover `x`. Without it there is no horizontal line. */
  valueLabel?: CrosshairLabel;
  timeLabel?: CrosshairLabel;
};

export function Crosshair({ x, y, width, height, valueLabel, timeLabel }: CrosshairProps) {
  const styles = useStyles();
  const lineProps = { stroke: useColors().textSecondary, strokeDasharray: DASH_PATTERN };
  const valueLabelLeft = width - (valueLabel?.width ?? 0);
  const timeLabelWidth = timeLabel?.width ?? 0;

  const verticalStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const horizontalStyle = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));
  const valueLabelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() > valueLabelLeft ? 0 : valueLabelLeft },
      { translateY: y.get() - AXIS_LABEL_HEIGHT / 2 },
    ],
  }));
  const timeLabelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(x.get() - timeLabelWidth / 2, 0, width - timeLabelWidth) }],
  }));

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
          <Animated.View style={[styles.label, { width: valueLabel.width }, valueLabelStyle]}>
            {valueLabel.content}
          </Animated.View>
        </>
      )}
      {timeLabel && (
        <Animated.View
          style={[styles.label, { top: height + TIME_LABEL_MARGIN, width: timeLabelWidth }, timeLabelStyle]}
        >
          {timeLabel.content}
        </Animated.View>
      )}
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
