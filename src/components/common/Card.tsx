import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radii, spacing, withOpacity } from '../../theme';
import { Glow } from './Glow';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** `gold` marks a screen's main figure; `list` has no vertical padding or gap, for rows. */
  variant?: 'plain' | 'gold' | 'list';
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & (
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined }
);

export function Card({ children, variant = 'plain', style, testID, onPress, accessibilityLabel }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {variant === 'gold' && <Glow />}
      {children}
    </>
  );
  const viewProps = { style: [styles.card, variant !== 'plain' && styles[variant], style], testID };
  return onPress ? (
    <Touchable {...viewProps} accessibilityLabel={accessibilityLabel} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...viewProps}>{content}</View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  gold: { borderColor: withOpacity(colors.accent, 0.32) },
  list: { gap: 0, paddingVertical: 0 },
}));
