import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Figures } from '../../../domain/learning/figures';
import type { GridDrawing } from '../../../domain/learning/lesson';
import { useColors } from '../../../theme';
import { PictureLegend } from './PictureLegend';

/** As a fraction of a cell's width. */
const DOT_RADIUS = 0.37;

/** One path for all dots of a color, since hundreds of native circles would slow the slider. */
function buildDotPath({ cells, columnCount }: GridDrawing, isHighlighted: boolean): string {
  const halfCircle = `a${DOT_RADIUS} ${DOT_RADIUS} 0 0 0`;
  return cells
    .map((cell, index) => {
      if (cell !== isHighlighted) return '';
      const left = (index % columnCount) + 0.5 - DOT_RADIUS;
      const centerY = Math.floor(index / columnCount) + 0.5;
      return `M${left} ${centerY}${halfCircle} ${2 * DOT_RADIUS} 0${halfCircle} ${-2 * DOT_RADIUS} 0`;
    })
    .join('');
}

export function GridPicture({ drawing, figures }: { drawing: GridDrawing; figures: Figures }) {
  const colors = useColors();
  const { cells, columnCount, highlighted, remaining } = drawing;
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <>
      <View style={{ aspectRatio: columnCount / rowCount }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${columnCount} ${rowCount}`}>
          <Path d={buildDotPath(drawing, false)} fill={colors[remaining.color]} fillOpacity={0.5} />
          <Path d={buildDotPath(drawing, true)} fill={colors[highlighted.color]} />
        </Svg>
      </View>
      <PictureLegend items={[highlighted, remaining]} figures={figures} />
    </>
  );
}
