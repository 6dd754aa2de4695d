import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { expandSubscriptZeros } from '../../i18n/digits';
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

export type AppTextProps = TextProps & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, and spells out a subscript price for screen readers. */
  isNumeric?: boolean;
};

export function AppText({
  variant = 'bodyMedium',
  weight,
  color = 'textPrimary',
  align,
  isNumeric = false,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const spokenText = isNumeric && typeof children === 'string' ? expandSubscriptZeros(children) : undefined;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-label={spokenText === children ? undefined : spokenText}
      {...textProps}
      style={[
        typography[variant],
        { color: getTextColor(colors, color), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
