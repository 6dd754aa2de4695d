import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, NARROW_WINDOW_WIDTH } from '../../theme';

/** True on a phone narrower than `thresholdWidth`, and on a wider one whose large text leaves as little room. */
export function useIsNarrowLayout(thresholdWidth = NARROW_WINDOW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < thresholdWidth;
}
