import { useWindowDimensions } from 'react-native';
import { NARROW_WINDOW_WIDTH } from '../../theme';
import { useFontScale } from './useFontScale';

/** True on a phone narrower than `thresholdWidth`, and on a wider one whose large text leaves as little room. */
export function useIsNarrowLayout(thresholdWidth = NARROW_WINDOW_WIDTH): boolean {
  return useWindowDimensions().width / useFontScale() < thresholdWidth;
}
