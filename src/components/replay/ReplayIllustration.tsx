import { pairs } from 'd3-array';
import Svg, { G, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

/** Decorative closes, as y coordinates in the view box. */
const CLOSE_YS = [50, 56, 51, 58, 53, 46, 49, 38, 30, 34, 28, 35, 31, 36, 24, 18, 21, 10];
const CANDLE_SPACING = 8;
const BODY_WIDTH = 5;
const WICK_LENGTH = 4;
const VIEW_BOX = `0 0 ${CANDLE_SPACING * (CLOSE_YS.length - 1)} 66`;

export function ReplayIllustration({ width, height }: { width: number; height: number }) {
  const colors = useColors();
  return (
    <Svg width={width} height={height} viewBox={VIEW_BOX} aria-hidden>
      {pairs(CLOSE_YS).map(([openY, closeY], index) => {
        const x = index * CANDLE_SPACING;
        const top = Math.min(openY, closeY);
        const bodyHeight = Math.abs(openY - closeY);
        return (
          <G key={index} fill={closeY < openY ? colors.positive : colors.negative}>
            <Rect x={x + 2} y={top - WICK_LENGTH} width={1} height={bodyHeight + 2 * WICK_LENGTH} />
            <Rect x={x} y={top} width={BODY_WIDTH} height={bodyHeight} rx={0.5} />
          </G>
        );
      })}
    </Svg>
  );
}
