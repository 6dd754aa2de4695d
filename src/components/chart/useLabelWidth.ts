import { sum } from 'd3-array';
import { spacing } from '../../theme';
import { useFontScale } from '../common';

export const AXIS_LABEL_HEIGHT = 20;
// The advances of Inter at the labelSmall size. A tabular digit is wider than the average letter.
const DIGIT_WIDTH = 7.2;
const SEPARATOR_WIDTH = 3.2;
const SEPARATOR_PATTERN = /[\s.,:]/;

const estimateTextWidth = (text: string) =>
  sum(text, (character) => (SEPARATOR_PATTERN.test(character) ? SEPARATOR_WIDTH : DIGIT_WIDTH));

/** The width of a `labelSmall` label that fits each of `texts`, with its padding. */
export function useLabelWidth(texts: readonly string[]): number {
  const fontScale = useFontScale();
  return Math.ceil(Math.max(0, ...texts.map(estimateTextWidth)) * fontScale) + spacing.sm;
}
