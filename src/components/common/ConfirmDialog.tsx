import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, View, type Text } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyles, durationsMs, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DIALOG_HOST_NAME } from './DialogHost';
import { useRegisterOverlay } from './OverlayProvider';
import { useBackButton } from './useBackButton';

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** The confirmed request is in flight, so it can no longer be canceled. */
  isLoading?: boolean;
  /** Shown under the message, such as an error. */
  children?: ReactNode;
};

/**
 * Renders at the app's root, outside the screen's own contexts. A native Modal that closes during navigation can
 * freeze iOS (software-mansion/react-native-screens#2125).
 */
export function ConfirmDialog({ isOpen, ...props }: ConfirmDialogProps) {
  return isOpen ? <OpenDialog {...props} /> : null;
}

function OpenDialog(props: Omit<ConfirmDialogProps, 'isOpen'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleRef = useRef<Text>(null);
  const cancelUnlessLoading = () => !props.isLoading && props.onCancel();
  useBackButton(true, cancelUnlessLoading);
  useRegisterOverlay(true);
  useEffect(() => Keyboard.dismiss(), []);

  // The dialog would cover a screen that a link or notification opens.
  const handleBlur = useEffectEvent(props.onCancel);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  function focusTitle() {
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <Portal hostName={DIALOG_HOST_NAME}>
      <Animated.View
        entering={FadeIn.duration(durationsMs.transition)}
        onLayout={focusTitle}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <ScrollView contentContainerStyle={styles.centered}>
          <View
            role="alertdialog"
            aria-label={props.title}
            onAccessibilityEscape={cancelUnlessLoading}
            style={styles.dialog}
          >
            <AppText ref={titleRef} variant="title" role="heading">
              {props.title}
            </AppText>
            <AppText color="textSecondary">{props.message}</AppText>
            {props.children}
            <View style={styles.actions}>
              <Button
                label={props.confirmLabel}
                variant={props.isDestructive ? 'negative' : 'primary'}
                isLoading={props.isLoading}
                onPress={props.onConfirm}
              />
              <Button
                label={props.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                disabled={props.isLoading}
                onPress={props.onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceFloating,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
