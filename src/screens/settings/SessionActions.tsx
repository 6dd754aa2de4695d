import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteAccountMutation } from '../../store/api/accountsApi';
import { translateError } from '../../api/apiError';
import { AppText, Banner, Button, ConfirmDialog, showToast } from '../../components/common';
import { removeDeletedAccount } from '../../store/accounts/removeDeletedAccount';
import { signOut } from '../../store/accounts/signOut';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedWriteCount } from '../../store/writeQueue/selectors';
import { spacing } from '../../theme';

/** Sign out and Delete account, each with its confirmation. */
export function SessionActions({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedWriteCount = useAppSelector(selectQueuedWriteCount);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete'>();
  const [deleteAccount, deletion] = useDeleteAccountMutation();

  function closeDialog() {
    setOpenDialog(undefined);
    deletion.reset();
  }

  async function confirmDeletion() {
    const { error } = await deleteAccount();
    if (error) return;
    await dispatch(removeDeletedAccount(userId));
    showToast({ tone: 'success', message: t('settings.delete.done') });
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut.action')}
        onPress={() => setOpenDialog('signOut')}
      />
      <Button
        variant="destructive"
        label={t('settings.delete.action')}
        onPress={() => setOpenDialog('delete')}
      />
      <ConfirmDialog
        isOpen={openDialog === 'signOut'}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => void dispatch(signOut())}
        onCancel={closeDialog}
      >
        {queuedWriteCount > 0 && (
          <Banner icon={CloudOff} message={t('settings.signOut.unsent', { count: queuedWriteCount })} />
        )}
      </ConfirmDialog>
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title={t('settings.delete.title')}
        message={t('settings.delete.message')}
        confirmLabel={t('settings.delete.confirm')}
        isDestructive
        isLoading={deletion.isLoading}
        onConfirm={() => void confirmDeletion()}
        onCancel={closeDialog}
      >
        {deletion.error && (
          <AppText color="negative" role="alert">
            {translateError(deletion.error, t)}
          </AppText>
        )}
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md, marginTop: spacing.md } });
