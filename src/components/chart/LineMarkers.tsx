import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { interpolateValue, type ChartPoint, type LineGeometry } from '../../domain/chart/lineGeometry';
import { useColors } from '../../theme';
import { MARKER_ANCHOR_STYLE, MARKER_SIZE, MarkerBadge, type ChartMarker } from './MarkerBadge';

const DOT_RADIUS = 4;

type LineMarkersProps = {
  markers: readonly ChartMarker[];
  points: readonly ChartPoint[];
  geometry: LineGeometry;
  width: number;
  height: number;
};

/** Omits the markers outside the time domain. An icon's badge is at the bottom of the plot, any other at its point. */
function positionMarkers({ markers, points, geometry, height }: LineMarkersProps) {
  const { timeDomain, scaleX, scaleY } = geometry;
  return markers
    .filter(({ timeMs }) => timeMs >= timeDomain[0] && timeMs <= timeDomain[1])
    .map((marker) => {
      const pointY = scaleY(marker.value ?? interpolateValue(points, marker.timeMs));
      const badgeY = marker.icon ? height - MARKER_SIZE / 2 : pointY;
      return { marker, x: scaleX(marker.timeMs), pointY, badgeY };
    });
}

/** A dashed line from each icon marker up to its point. */
export function LineMarkerConnectors(props: LineMarkersProps) {
  const colors = useColors();
  return (
    <View style={styles.connectors}>
      <Svg width={props.width} height={props.height}>
        {positionMarkers(props)
          .filter(({ marker }) => marker.icon)
          .map(({ x, pointY, badgeY }, index) => (
            <Fragment key={index}>
              <Line
                x1={x}
                x2={x}
                y1={pointY}
                y2={badgeY}
                stroke={colors.textTertiary}
                strokeDasharray="2 3"
              />
              <Circle
                cx={x}
                cy={pointY}
                r={DOT_RADIUS}
                fill={colors.textPrimary}
                stroke={colors.background}
              />
            </Fragment>
          ))}
      </Svg>
    </View>
  );
}

export function LineMarkers(props: LineMarkersProps) {
  return positionMarkers(props).map(({ marker, x, badgeY }, index) => (
    <View key={index} style={[styles.anchor, { transform: [{ translateX: x }, { translateY: badgeY }] }]}>
      <MarkerBadge marker={marker} />
    </View>
  ));
}

const styles = StyleSheet.create({
  connectors: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  anchor: MARKER_ANCHOR_STYLE,
});
