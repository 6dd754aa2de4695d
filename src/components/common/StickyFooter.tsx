import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';

type StickyFooterProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The last child of a stack screen; it stays above the home indicator and the keyboard. */
export function StickyFooter({ children, style }: StickyFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.footer, { paddingBottom: bottom + spacing.md }, style]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
