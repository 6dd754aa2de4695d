import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  positionReferenceLines,
  type PlotMark,
  type ReferenceLineGroups,
} from '../../domain/chart/referenceLines';
import type { Interval, Scale } from '../../domain/chart/scales';
import { createStyles, getLineColor, radii, useColors } from '../../theme';
import { Tag } from '../common';
import { ReferenceLabel } from './ReferenceLabel';

type ReferenceLineOverlayProps = {
  lines: ReferenceLineGroups;
  geometry: { scaleY: Scale; marks: readonly PlotMark[] };
  yBounds: Interval;
  width: number;
  /** Includes the rows of `reserveLabelRows`. */
  height: number;
  /** Draws each label on its line's color at the left edge, instead of tinted on the side with fewer points. */
  hasSolidLabels: boolean;
};

/** Labeled horizontal lines over a line chart, such as an entry price or an alert's target. */
export function ReferenceLineOverlay(props: ReferenceLineOverlayProps) {
  const { lines, geometry, width, height, hasSolidLabels } = props;
  const colors = useColors();
  const styles = useStyles();
  const { inside, above, below } = lines;
  const yBounds = hasSolidLabels ? ([0, height] as const) : props.yBounds;
  const positionedLines = positionReferenceLines(inside, { ...geometry, yBounds, width });
  return (
    <View style={[styles.overlay, { width, height }]}>
      <Svg width={width} height={height}>
        {positionedLines.map(({ y, color }, index) => (
          <Line
            key={index}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={getLineColor(colors, color)}
            strokeDasharray="3 4"
          />
        ))}
      </Svg>
      {positionedLines.map((line, index) => (
        <View
          key={index}
          style={[styles.label, styles[hasSolidLabels ? 'left' : line.labelSide], { top: line.labelTop }]}
        >
          {hasSolidLabels ? <ReferenceLabel line={line} /> : <Tag label={line.label} color={line.color} />}
        </View>
      ))}
      {above && (
        <View style={[styles.label, styles.above]}>
          <Tag label={above.label} color={above.color} icon={ArrowUp} />
        </View>
      )}
      {below && (
        <View style={[styles.label, styles.below]}>
          <Tag label={below.label} color={below.color} icon={ArrowDown} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  label: { position: 'absolute', borderRadius: radii.badge, backgroundColor: colors.background },
  left: { left: 0 },
  right: { right: 0 },
  above: { top: 0, right: 0 },
  below: { bottom: 0, right: 0 },
}));
