import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { createStyles, radii, sizes, spacing, withOpacity } from '../../theme';
import { AppText } from './AppText';

type FieldFrameProps = {
  label?: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** The label, box and message that all form fields share. */
export function FieldFrame({ label, error, hint, isFocused = false, children }: FieldFrameProps) {
  const styles = useStyles();
  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="bodySmall" weight="medium" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>{children}</View>
      {error ? (
        <AppText variant="bodySmall" color="negative" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="bodySmall" color="textTertiary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: withOpacity(colors.accentText, 0.7) },
  invalid: { borderColor: colors.negativeText },
}));
