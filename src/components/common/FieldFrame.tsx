import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { createStyles, radii, sizes, spacing, withOpacity } from '../../theme';
import { AppText } from './AppText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

type FieldFrameProps = {
  label?: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  /** Always shown under the field. `error` and `hint` share its line, except in a narrow layout. */
  caption?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** The label, box and message that all form fields share. */
export function FieldFrame({ label, error, hint, caption, isFocused = false, children }: FieldFrameProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const messageStyle = caption !== undefined && !isNarrow && styles.trailingMessage;
  const message = error ? (
    <AppText variant="bodySmall" color="negative" role="alert" aria-live="polite" style={messageStyle}>
      {error}
    </AppText>
  ) : (
    hint !== undefined && (
      <AppText variant="bodySmall" color="textTertiary" style={messageStyle}>
        {hint}
      </AppText>
    )
  );

  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="bodySmall" weight="medium" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>{children}</View>
      {caption === undefined ? (
        message
      ) : (
        <View style={!isNarrow && styles.captionRow}>
          <AppText variant="bodySmall" color="textTertiary" isNumeric>
            {caption}
          </AppText>
          {message}
        </View>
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
  captionRow: { flexDirection: 'row', gap: spacing.sm },
  trailingMessage: { flex: 1, textAlign: 'right' },
  focused: { borderColor: withOpacity(colors.accentText, 0.7) },
  invalid: { borderColor: colors.negativeText },
}));
