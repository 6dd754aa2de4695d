import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { LineGeometry } from '../../domain/chart/lineGeometry';
import { createStyles, withOpacity } from '../../theme';
import { Crosshair, CROSSHAIR_TEXT_PROPS } from './Crosshair';
import { ScrubText } from './ScrubText';
import { useLabelWidth } from './useLabelWidth';
import type { Scrub } from './useScrub';

const HALO_SIZE = 22;
const DOT_SIZE = 12;

type LineCrosshairProps = {
  scrub: Scrub;
  geometry: Pick<LineGeometry, 'xPositions' | 'yPositions'>;
  width: number;
  height: number;
  /** Without it, the point has no dot. */
  dotColor?: string;
  /** One per point. An axis without texts has no label. */
  valueTexts?: string[];
  timeTexts?: string[];
};

/** The crosshair of a line chart, on the point at `scrub.activeIndex`. */
export function LineCrosshair(props: LineCrosshairProps) {
  const { scrub, width, height, dotColor, valueTexts, timeTexts } = props;
  const { xPositions, yPositions } = props.geometry;
  const { activeIndex } = scrub;
  const styles = useStyles();
  const valueWidth = useLabelWidth(valueTexts ?? []);
  const timeWidth = useLabelWidth(timeTexts ?? []);
  const x = useDerivedValue(() => xPositions[activeIndex.get()] ?? 0);
  const y = useDerivedValue(() => yPositions[activeIndex.get()] ?? 0);
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const renderText = (texts: string[], testID: string) => (
    <ScrubText scrub={scrub} texts={texts} testID={testID} {...CROSSHAIR_TEXT_PROPS} />
  );

  return (
    <>
      <Crosshair
        scrub={scrub}
        x={x}
        y={y}
        width={width}
        height={height}
        valueLabel={valueTexts && { content: renderText(valueTexts, 'crosshair-value'), width: valueWidth }}
        timeLabel={timeTexts && { content: renderText(timeTexts, 'crosshair-time'), width: timeWidth }}
      />
      {dotColor && (
        <Animated.View style={[styles.halo, { backgroundColor: withOpacity(dotColor, 0.25) }, haloStyle]}>
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
        </Animated.View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  halo: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    left: (1 - HALO_SIZE) / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HALO_SIZE / 2,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
