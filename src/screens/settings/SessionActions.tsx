import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, ConfirmDialog } from '../../components/common';
import { signOut } from '../../store/accounts/signOut';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedWriteCount } from '../../store/writeQueue/selectors';
import { spacing } from '../../theme';
import { DeleteAccountAction } from './DeleteAccountAction';

/** Sign out and Delete account, each with its confirmation. */
export function SessionActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedWriteCount = useAppSelector(selectQueuedWriteCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('settings.signOut.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      <DeleteAccountAction />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => void dispatch(signOut())}
        onCancel={() => setIsDialogOpen(false)}
      >
        {queuedWriteCount > 0 && (
          <Banner icon={CloudOff} message={t('settings.signOut.unsent', { count: queuedWriteCount })} />
        )}
      </ConfirmDialog>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md, marginTop: spacing.md } });
