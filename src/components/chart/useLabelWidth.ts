import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, spacing } from '../../theme';

export const AXIS_LABEL_HEIGHT = 20;
// The advance of a tabular digit of Inter at the labelSmall size.
const DIGIT_WIDTH = 7.2;

/** The width of a `labelSmall` label that fits each of `texts`, with its padding. */
export function useLabelWidth(texts: readonly string[]): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const characterCount = Math.max(0, ...texts.map((text) => text.length));
  return Math.ceil(characterCount * DIGIT_WIDTH * fontScale) + spacing.sm;
}
