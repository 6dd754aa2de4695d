import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { positionReferenceLines, type ReferenceLine } from '../../domain/chart/referenceLines';
import type { Interval, Scale } from '../../domain/chart/scales';
import { colors, radii } from '../../theme';
import { Tag } from '../common';

const LOCATION_ICONS = { above: ArrowUp, inside: undefined, below: ArrowDown };

type ReferenceLineOverlayProps = {
  lines: readonly ReferenceLine[];
  scaleY: Scale;
  yBounds: Interval;
  width: number;
};

/** Labelled horizontal lines over a plot, such as an entry price or an alert's target. */
export function ReferenceLineOverlay({ lines, scaleY, yBounds, width }: ReferenceLineOverlayProps) {
  const positionedLines = positionReferenceLines(lines, scaleY, yBounds);
  return (
    <View style={styles.overlay}>
      <Svg width={width} height={yBounds[1]}>
        {positionedLines.map(
          ({ y, color, location }, index) =>
            location === 'inside' && (
              <Line
                key={index}
                x1={0}
                x2={width}
                y1={y}
                y2={y}
                stroke={colors[color]}
                strokeDasharray="3 4"
              />
            ),
        )}
      </Svg>
      {positionedLines.map(({ label, labelTop, color, location }, index) => (
        <View key={index} style={[styles.label, { top: labelTop }]}>
          <Tag label={label} color={color} icon={LOCATION_ICONS[location]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: { position: 'absolute', left: 0, borderRadius: radii.badge, backgroundColor: colors.background },
});
