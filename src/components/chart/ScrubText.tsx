import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getTextColor, useColors, type ColorName } from '../../theme';
import { AnimatedText, type AnimatedTextProps } from './AnimatedText';
import type { Scrub } from './useScrub';

type ScrubTextProps = Omit<AnimatedTextProps, 'text' | 'color'> & {
  scrub: Scrub;
  /** From `mapScrubRange`. The texts are formatted in advance, because the formatters are not worklets. */
  texts: string[];
  /** One color for all texts, or one per text. */
  color?: ColorName | ColorName[];
};

/** Shows the text of the element under a chart's crosshair, without a React render. */
export function ScrubText({ scrub, texts, color = 'textPrimary', style, ...textProps }: ScrubTextProps) {
  const colors = useColors();
  const { activeIndex, indexRange } = scrub;
  const firstIndex = indexRange?.[0] ?? 0;
  const textColors = [color].flat().map((colorName) => getTextColor(colors, colorName));
  const text = useDerivedValue(() => texts[activeIndex.get() - firstIndex] ?? '');
  const colorStyle = useAnimatedStyle(() => ({
    color: textColors[activeIndex.get() - firstIndex] ?? textColors[0],
  }));
  return <AnimatedText text={text} style={[style, colorStyle]} {...textProps} />;
}
