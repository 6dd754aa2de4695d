import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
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
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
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
    <FieldFrame label={isLabelHidden ? undefined : label} error={error} hint={hint} isFocused={isFocused}>
      {leading}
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
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.bodyMedium.fontFamily,
    fontSize: typography.bodyMedium.fontSize,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
