import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 40;
// A lone separator before three digits can be a decimal or a grouping one.
const TWO_WAY_SEPARATOR_PATTERN = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;

type AmountFieldProps = Omit<TextFieldProps, 'leading' | 'isLabelHidden' | 'blurredText'> & {
  /** The text as typed; read it with `useDecimalInput`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Such as `USD` or `BTC`. Shown in the echo, and in the field unless `trailing` is set. A currency gets its decimals. */
  unit: string;
  /** Puts the label inside the box and aligns the amount to the right. */
  isInline?: boolean;
};

/**
 * Shows its amount grouped while it is not focused, echoes a typed amount that could be read in two ways, and reports
 * unreadable or ambiguous text by itself.
 */
export function AmountField({
  unit,
  isInline = false,
  error,
  hint,
  trailing,
  ...fieldProps
}: AmountFieldProps) {
  const { t } = useTranslation();
  const { parseInput, formatInput, formatDisplay, formatReading, getInputError } = useDecimalInput();
  const [typedText, setTypedText] = useState<string>();
  const input = parseInput(fieldProps.value);
  // A lone separator is the start of ".5", not yet an error.
  const isIncomplete = /^\s*[.,]?$/.test(fieldProps.value);

  const echo =
    input.status === 'valid' &&
    fieldProps.value === typedText &&
    TWO_WAY_SEPARATOR_PATTERN.test(fieldProps.value)
      ? t('common.amount.readAs', { value: `${formatReading(input.value)}\u00a0${unit}` })
      : undefined;

  function changeText(text: string) {
    setTypedText(text);
    fieldProps.onChangeText(text);
  }

  return (
    <View>
      <TextField
        inputMode="decimal"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        placeholder={formatInput(0)}
        {...fieldProps}
        onChangeText={changeText}
        blurredText={input.status === 'valid' ? formatDisplay(input.value, unit) : undefined}
        isLabelHidden={isInline}
        leading={isInline && <AppText color="textTertiary">{fieldProps.label}</AppText>}
        trailing={
          trailing ?? (
            <AppText color="textSecondary" weight="medium">
              {unit}
            </AppText>
          )
        }
        error={(isIncomplete ? undefined : getInputError(input)) ?? error}
        hint={echo && hint?.trim() ? `${echo}\n${hint}` : (echo ?? hint)}
        style={[styles.input, isInline && styles.inlineInput]}
      />
      {input.status === 'ambiguous' && (
        <View style={styles.readings}>
          {input.readings.map((reading) => (
            <Chip
              key={reading}
              label={formatReading(reading)}
              onPress={() => fieldProps.onChangeText(formatInput(reading))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    fontVariant: ['tabular-nums'],
  },
  inlineInput: { textAlign: 'right' },
  readings: { flexDirection: 'row', gap: spacing.sm },
});
