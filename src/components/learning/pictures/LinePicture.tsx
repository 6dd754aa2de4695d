import { scaleLinear } from 'd3-scale';
import { Circle, G, Line } from 'react-native-svg';
import type { Figures } from '../../../domain/learning/figures';
import type { LineDrawing, Point } from '../../../domain/learning/lesson';
import { getLineColor, useColors } from '../../../theme';
import { PictureCanvas } from './PictureCanvas';
import { PictureLegend } from './PictureLegend';
import { PriceLine } from './PriceLine';

const HEIGHT = 168;
const MARKER_RADIUS = 6;
const INSET = MARKER_RADIUS + 2;

export function LinePicture({ drawing, figures }: { drawing: LineDrawing; figures: Figures }) {
  const colors = useColors();
  const { series, level, valueRange } = drawing;
  const maxX = Math.max(
    ...series.flatMap(({ points, inactivePoints = [] }) => [...points, ...inactivePoints].map(([x]) => x)),
  );
  const scaleY = scaleLinear(valueRange, [HEIGHT - INSET, INSET]);
  const levelY = scaleY(level.figure.value);

  function renderPlot(width: number) {
    const scaleX = scaleLinear([0, maxX], [INSET, width - INSET]);
    const scalePoints = (points: Point[]) => points.map(([x, y]): Point => [scaleX(x), scaleY(y)]);
    return (
      <>
        <Line
          x1={0}
          x2={width}
          y1={levelY}
          y2={levelY}
          stroke={getLineColor(colors, level.color)}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        {series.map(({ labelKey, points, inactivePoints, marker, color: colorName }) => {
          const color = getLineColor(colors, colorName);
          return (
            <G key={labelKey}>
              {inactivePoints && <PriceLine points={scalePoints(inactivePoints)} color={color} isFaint />}
              <PriceLine points={scalePoints(points)} color={color} />
              {marker && (
                <Circle
                  cx={scaleX(marker[0])}
                  cy={scaleY(marker[1])}
                  r={MARKER_RADIUS}
                  fill={color}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              )}
            </G>
          );
        })}
      </>
    );
  }

  return (
    <>
      <PictureCanvas height={HEIGHT}>{renderPlot}</PictureCanvas>
      <PictureLegend items={[level, ...series]} figures={figures} hasLineColors />
    </>
  );
}
