import { useWindowDimensions } from 'react-native';
import type { TextVariant } from '../../theme';
import { useFontScale } from './useFontScale';

// The longest amounts that fit one line in each text variant, at REFERENCE_WINDOW_WIDTH and a fontScale of 1.
const REFERENCE_WINDOW_WIDTH = 320;
const MAX_DISPLAY_LENGTH = 14;
const MAX_TITLE_LENGTH = 21;

/** The largest text variant in which `amount` fits one line of the screen. */
export function useAmountVariant(amount: string): TextVariant {
  const { width } = useWindowDimensions();
  const scaledLength = (amount.length * useFontScale() * REFERENCE_WINDOW_WIDTH) / width;
  if (scaledLength > MAX_TITLE_LENGTH) return 'heading';
  return scaledLength > MAX_DISPLAY_LENGTH ? 'title' : 'display';
}
