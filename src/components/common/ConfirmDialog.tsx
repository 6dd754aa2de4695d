import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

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
  /** Shown under the message, such as an error; a toast would be hidden behind the dialog. */
  children?: ReactNode;
};

export function ConfirmDialog(props: ConfirmDialogProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={props.isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => !props.isLoading && props.onCancel()}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.centered}
      >
        <View role="alertdialog" aria-modal aria-label={props.title} style={styles.dialog}>
          <AppText variant="title" role="heading">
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
    </Modal>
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
