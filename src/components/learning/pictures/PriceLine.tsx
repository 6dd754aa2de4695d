import { Polyline } from 'react-native-svg';
import type { Point } from '../../../domain/learning/lesson';

type PriceLineProps = { points: Point[]; color: string; isFaint?: boolean };

/** `points` are in the coordinates of the enclosing SVG. */
export function PriceLine({ points, color, isFaint = false }: PriceLineProps) {
  return (
    <Polyline
      points={points.join(' ')}
      fill="none"
      stroke={color}
      strokeOpacity={isFaint ? 0.3 : 1}
      strokeWidth={isFaint ? 1.5 : 2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
