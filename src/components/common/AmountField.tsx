import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 40;

type AmountFieldProps = Omit<TextFieldProps, 'leading' | 'isLabelHidden'> & {
  /** The text as typed; read it with `useDecimalInput`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Such as `USD` or `BTC`. Shown in the echo, and in the field unless `trailing` is set. */
  unit: string;
  /** Puts the label inside the box and aligns the amount to the right. */
  isInline?: boolean;
};

/** Echoes the amount as it was read, and reports unreadable or ambiguous text by itself. */
export function AmountField({
  unit,
  isInline = false,
  error,
  hint,
  trailing,
  ...fieldProps
}: AmountFieldProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { parseInput, formatInput, formatReading, getInputError } = useDecimalInput();
  const input = parseInput(fieldProps.value);
  // A lone separator is the start of ".5", not yet an error.
  const isIncomplete = /^\s*[.,]?$/.test(fieldProps.value);

  // Only text that differs from its formatted value needs the echo to say how it was read.
  function formatEcho(value: string): string {
    const amount = formatQuantity(value, unit);
    const isVerbatim = fieldProps.value.trim() === formatQuantity(value);
    return isVerbatim ? amount : t('common.amount.readAs', { value: amount });
  }

  return (
    <View>
      <TextField
        inputMode="decimal"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        placeholder={formatInput(0)}
        {...fieldProps}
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
        hint={input.status === 'valid' ? formatEcho(input.value) : hint}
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
