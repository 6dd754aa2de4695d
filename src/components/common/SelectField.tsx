import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';

type SelectFieldProps = {
  label: string;
  value: string | undefined;
  placeholder?: string;
  onPress: () => void;
  leading?: ReactNode;
  icon?: LucideIcon;
  error?: string;
  hint?: string;
  disabled?: boolean;
};

/** A field that opens a picker, such as a coin or a date. */
export function SelectField({
  label,
  value,
  placeholder,
  onPress,
  leading,
  icon: Icon = ChevronDown,
  error,
  hint,
  disabled,
}: SelectFieldProps) {
  const colors = useColors();
  const text = value ?? placeholder;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        accessibilityLabel={text ? `${label}, ${text}` : label}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.target}
      >
        {leading}
        <AppText
          color={value === undefined ? 'textTertiary' : 'textPrimary'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon color={colors.textTertiary} size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { flex: 1 },
});
