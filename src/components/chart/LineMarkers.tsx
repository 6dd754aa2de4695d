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

/** The markers within the time domain of a line chart. An icon has a dashed line up to its point. */
export function LineMarkers({ markers, points, geometry, width, height }: LineMarkersProps) {
  const colors = useColors();
  const { timeDomain, scaleX, scaleY } = geometry;
  const iconY = height - MARKER_SIZE / 2;
  const positionedMarkers = markers
    .filter(({ timeMs }) => timeMs >= timeDomain[0] && timeMs <= timeDomain[1])
    .map((marker) => ({
      marker,
      x: scaleX(marker.timeMs),
      y: scaleY(marker.value ?? interpolateValue(points, marker.timeMs)),
    }));

  return (
    <>
      <View style={styles.connectors}>
        <Svg width={width} height={height}>
          {positionedMarkers
            .filter(({ marker }) => marker.icon)
            .map(({ x, y }, index) => (
              <Fragment key={index}>
                <Line x1={x} x2={x} y1={y} y2={iconY} stroke={colors.textTertiary} strokeDasharray="2 3" />
                <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.textPrimary} stroke={colors.background} />
              </Fragment>
            ))}
        </Svg>
      </View>
      {positionedMarkers.map(({ marker, x, y }, index) => (
        <View
          key={index}
          style={[styles.anchor, { transform: [{ translateX: x }, { translateY: marker.icon ? iconY : y }] }]}
        >
          <MarkerBadge marker={marker} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  connectors: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  anchor: MARKER_ANCHOR_STYLE,
});
