import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText, LogoMark, ScreenContainer, ScreenScroll, StackHeader, Touchable } from '../common';

type AuthLayoutProps = {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** The link to the other form, at the bottom of the screen. */
  alternative?: { prompt: string; label: string; onPress: () => void };
};

// Keeps the submit button, below the last field and its links, above the keyboard.
const KEYBOARD_OFFSET = 140;

export function AuthLayout({ title, subtitle, children, alternative }: AuthLayoutProps) {
  return (
    <ScreenContainer>
      <StackHeader isModal />
      <ScreenScroll isForm keyboardOffset={KEYBOARD_OFFSET}>
        <LogoMark height={48} />
        <View style={styles.heading}>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
        {children}
        {alternative && (
          <Touchable
            accessibilityLabel={alternative.label}
            onPress={alternative.onPress}
            style={styles.alternative}
          >
            <AppText color="textSecondary">{alternative.prompt}</AppText>
            <AppText color="accent" weight="semibold">
              {alternative.label}
            </AppText>
          </Touchable>
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
  alternative: {
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
