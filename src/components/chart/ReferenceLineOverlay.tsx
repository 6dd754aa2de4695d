import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  positionReferenceLines,
  REFERENCE_LABEL_HEIGHT,
  type PlotMark,
  type ReferenceLineGroups,
} from '../../domain/chart/referenceLines';
import type { Interval, Scale } from '../../domain/chart/scales';
import { createStyles, getLineColor, radii, useColors } from '../../theme';
import { Tag } from '../common';
import { CoverableLabel } from './CoverableLabel';
import { ReferenceLabel } from './ReferenceLabel';
import { useLabelWidth } from './useLabelWidth';
import type { Scrub } from './useScrub';

// A label's padding and arrow, beyond the result of `useLabelWidth`.
const LABEL_EXTRA_WIDTH = 20;

type EdgeLabelProps = {
  text: string;
  side: 'left' | 'right';
  top: number;
  plotWidth: number;
  scrub: Scrub;
  children: ReactNode;
};

function EdgeLabel({ text, side, top, plotWidth, scrub, children }: EdgeLabelProps) {
  const styles = useStyles();
  const width = useLabelWidth([text]) + LABEL_EXTRA_WIDTH;
  const bounds = {
    left: side === 'left' ? 0 : plotWidth - width,
    top,
    width,
    height: REFERENCE_LABEL_HEIGHT,
  };
  return (
    <CoverableLabel scrub={scrub} bounds={bounds} style={[styles.label, styles[side], { top }]}>
      {children}
    </CoverableLabel>
  );
}

type ReferenceLineOverlayProps = {
  lines: ReferenceLineGroups;
  geometry: { scaleY: Scale; marks: readonly PlotMark[] };
  yBounds: Interval;
  width: number;
  /** Includes the rows of `reserveLabelRows`. */
  height: number;
  /** Draws each label on its line's color at the left edge, instead of tinted on the side with fewer points. */
  hasSolidLabels: boolean;
  scrub: Scrub;
};

/** Labeled horizontal lines over a line chart, such as an entry price or an alert's target. */
export function ReferenceLineOverlay(props: ReferenceLineOverlayProps) {
  const { lines, geometry, width, height, hasSolidLabels } = props;
  const colors = useColors();
  const styles = useStyles();
  const { inside, above, below } = lines;
  const yBounds = hasSolidLabels ? ([0, height] as const) : props.yBounds;
  const positionedLines = positionReferenceLines(inside, { ...geometry, yBounds, width });
  const labelProps = { plotWidth: width, scrub: props.scrub };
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
        <EdgeLabel
          key={index}
          {...labelProps}
          text={line.label}
          side={hasSolidLabels ? 'left' : line.labelSide}
          top={line.labelTop}
        >
          {hasSolidLabels ? <ReferenceLabel line={line} /> : <Tag label={line.label} color={line.color} />}
        </EdgeLabel>
      ))}
      {above && (
        <EdgeLabel {...labelProps} text={above.label} side="right" top={0}>
          <Tag label={above.label} color={above.color} icon={ArrowUp} />
        </EdgeLabel>
      )}
      {below && (
        <EdgeLabel {...labelProps} text={below.label} side="right" top={height - REFERENCE_LABEL_HEIGHT}>
          <Tag label={below.label} color={below.color} icon={ArrowDown} />
        </EdgeLabel>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  label: { position: 'absolute', borderRadius: radii.badge, backgroundColor: colors.background },
  left: { left: 0 },
  right: { right: 0 },
}));
