import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme';

/** The factor by which `AppText` is enlarged: the phone's setting, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
