import type { ComponentProps } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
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

export type AnimatedTextProps = {
  text: DerivedValue<string>;
  color?: ColorName;
  variant?: TextVariant;
  weight?: FontWeight;
  /** The text does not size itself: give it a width or `flex`. */
  style?: ComponentProps<typeof AnimatedTextInput>['style'];
  testID?: string;
};

/** Shows a shared value, without a React render when it changes. */
export function AnimatedText({
  text,
  color = 'textPrimary',
  variant = 'bodyMedium',
  weight,
  style,
  testID,
}: AnimatedTextProps) {
  const colors = useColors();
  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));

  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      animatedProps={textProps}
      style={[
        styles.text,
        typography[variant],
        { color: getTextColor(colors, color) },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, padding: 0, fontVariant: ['tabular-nums'], pointerEvents: 'none' },
});
