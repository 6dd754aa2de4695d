import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

const VIEW_BOX_WIDTH = 30;
const VIEW_BOX_HEIGHT = 60;

/** A candlestick whose body is a sheet of paper with one folded corner. */
export function LogoMark({ height }: { height: number }) {
  const colors = useColors();
  return (
    <Svg
      width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
      height={height}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      aria-hidden
    >
      <Rect x={12.5} width={5} height={60} rx={2.5} fill={colors.accent} />
      <Path d="M4 13h16l10 10v21a4 4 0 0 1-4 4H4a4 4 0 0 1-4-4V17a4 4 0 0 1 4-4z" fill={colors.accent} />
      <Path d="M20 13l10 10h-7a3 3 0 0 1-3-3z" fill={colors.textOnFill} fillOpacity={0.35} />
    </Svg>
  );
}
