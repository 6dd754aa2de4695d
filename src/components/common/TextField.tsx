import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyles,
  fillColors,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  typography,
  useAppColorScheme,
  useColors,
  withOpacity,
} from '../../theme';
import { FieldFrame } from './FieldFrame';

// iOS derives its caret and a translucent highlight from this color; Android paints it behind the text as it is.
const SELECTION_COLOR = Platform.OS === 'android' ? withOpacity(fillColors.accent, 0.35) : fillColors.accent;

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export type TextFieldProps = InputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  caption?: string;
  /** Covers `value` while the field is not focused. The input's text and cursor are not affected. */
  blurredText?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  caption,
  blurredText,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true)
    ? (BottomSheetTextInput as ComponentType<InputProps>)
    : TextInput;
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      caption={caption}
      isFocused={isFocused}
    >
      {leading}
      <View style={styles.inputArea}>
        <Input
          accessibilityLabel={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textTertiary}
          selectionColor={SELECTION_COLOR}
          cursorColor={colors.accentText}
          selectionHandleColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.text, styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {blurredText !== undefined && !isFocused && (
          <View aria-hidden style={styles.cover}>
            <Text
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}
              style={[styles.text, style]}
              testID="blurred-text"
            >
              {blurredText}
            </Text>
          </View>
        )}
      </View>
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  inputArea: { flex: 1 },
  input: { minHeight: sizes.touchTarget, padding: 0 },
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  text: {
    color: colors.textPrimary,
    fontFamily: typography.bodyMedium.fontFamily,
    fontSize: typography.bodyMedium.fontSize,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
