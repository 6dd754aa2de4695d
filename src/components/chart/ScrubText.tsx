import { StyleSheet, TextInput, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import {
  fontFamilies,
  getTextColor,
  MAX_FONT_SCALE,
  typography,
  useColors,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

// A TextInput is the only native text whose content can be set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type ScrubTextProps = {
  activeIndex: SharedValue<number>;
  /** One text per chart element, formatted ahead because the formatters do not run on the UI thread. */
  texts: string[];
  /** One color for all texts, or one per text. */
  color?: ColorName | ColorName[];
  variant?: TextVariant;
  weight?: FontWeight;
  /** The text does not size itself: give it a width or `flex`. */
  style?: StyleProp<TextStyle>;
  testID?: string;
};

/** Shows the text of the element under a chart's cursor, without a React render. */
export function ScrubText({
  activeIndex,
  texts,
  color = 'textPrimary',
  variant = 'bodyMedium',
  weight,
  style,
  testID,
}: ScrubTextProps) {
  const colors = useColors();
  const textColors = [color].flat().map((colorName) => getTextColor(colors, colorName));
  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = texts[activeIndex.get()] ?? '';
    return { text, defaultValue: text };
  });
  const colorStyle = useAnimatedStyle(() => ({ color: textColors[activeIndex.get()] ?? textColors[0] }));

  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      animatedProps={textProps}
      style={[
        styles.text,
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        style,
        colorStyle,
      ]}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, padding: 0, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
