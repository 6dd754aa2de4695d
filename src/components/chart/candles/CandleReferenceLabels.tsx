import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getValueY, type CandleFrame } from '../../../domain/chart/candleFrame';
import {
  positionEdgeLabels,
  REFERENCE_LABEL_HEIGHT,
  type EdgeLabelPosition,
  type ReferenceLine,
} from '../../../domain/chart/referenceLines';
import { createStyles, getTextColor, radii, useColors } from '../../../theme';
import { Tag } from '../../common';
import { ReferenceLabel } from '../ReferenceLabel';

const ARROW_SIZE = 14;

type LabelProps = {
  line: ReferenceLine;
  positions: DerivedValue<EdgeLabelPosition[]>;
  index: number;
  isSolid: boolean;
};

function Label({ line, positions, index, isSolid }: LabelProps) {
  const colors = useColors();
  const styles = useStyles();
  const labelStyle = useAnimatedStyle(() => {
    const position = positions.get()[index];
    return { opacity: position?.isVisible ? 1 : 0, transform: [{ translateY: position?.top ?? 0 }] };
  });
  const arrowStyle = useAnimatedStyle(() => {
    const side = positions.get()[index]?.side ?? 'inside';
    return {
      opacity: side === 'inside' ? 0 : 1,
      transform: [{ rotate: side === 'below' ? '180deg' : '0deg' }],
    };
  });
  return (
    <Animated.View style={[styles.row, labelStyle]}>
      <View style={styles.label}>
        {isSolid ? <ReferenceLabel line={line} /> : <Tag label={line.label} color={line.color} />}
      </View>
      <Animated.View style={arrowStyle}>
        <ArrowUp color={getTextColor(colors, line.color)} size={ARROW_SIZE} />
      </Animated.View>
    </Animated.View>
  );
}

type CandleReferenceLabelsProps = {
  frame: DerivedValue<CandleFrame>;
  lines: readonly ReferenceLine[];
  height: number;
  hasSolidLabels: boolean;
};

/** The nearest line above the price axis and the nearest below it are labeled at the pane's edge, with an arrow. */
export function CandleReferenceLabels({ frame, lines, height, hasSolidLabels }: CandleReferenceLabelsProps) {
  const sortedLines = [...lines].sort((first, second) => second.value - first.value);
  const values = sortedLines.map((line) => line.value);
  const positions = useDerivedValue(() => {
    const axis = frame.get().priceAxis;
    return positionEdgeLabels(
      values.map((value) => getValueY(axis, value)),
      axis.yRange,
      height,
    );
  });
  return sortedLines.map((line, index) => (
    <Label key={index} line={line} positions={positions} index={index} isSolid={hasSolidLabels} />
  ));
}

const useStyles = createStyles((colors) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: REFERENCE_LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    pointerEvents: 'none',
  },
  label: { borderRadius: radii.badge, backgroundColor: colors.background },
}));
