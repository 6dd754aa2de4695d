import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { expandSubscriptZeros } from '../../i18n/digits';

type TouchableProps = Omit<PressableProps, 'style' | 'accessibilityLabel'> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a required label, a role, and pressed and disabled states. */
export function Touchable({ accessibilityLabel, role = 'button', style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      accessibilityLabel={expandSubscriptZeros(accessibilityLabel)}
      style={({ pressed }) => [pressableProps.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
