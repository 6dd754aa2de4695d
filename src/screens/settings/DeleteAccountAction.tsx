import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import { Banner, Button, ConfirmDialog, showToast } from '../../components/common';
import { deletionRequest } from '../../store/accounts/deletionRequest';
import { useIsOnline } from '../../store/hooks';
import { usePendingRequest } from '../../store/pendingRequests/usePendingRequest';

export function DeleteAccountAction() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const { submit, isPending, isChecking } = usePendingRequest(deletionRequest, (outcome) => {
    setIsDialogOpen(false);
    if (outcome.status === 'refused') setFailureMessage(translateError(outcome.error, t));
    if (outcome.status === 'notExecuted') setFailureMessage(t('settings.delete.notExecuted'));
  });

  function openDialog() {
    if (!isOnline) return showToast({ message: t('settings.delete.offline') });
    setFailureMessage(undefined);
    setIsDialogOpen(true);
  }

  return (
    <>
      {isChecking && <Banner icon={Hourglass} message={t('settings.delete.checking')} />}
      {failureMessage && <Banner icon={TriangleAlert} color="negative" message={failureMessage} />}
      <Button
        variant="destructive"
        label={t('settings.delete.action')}
        disabled={isPending}
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isDialogOpen && !isChecking}
        title={t('settings.delete.title')}
        message={t('settings.delete.message')}
        confirmLabel={t('settings.delete.confirm')}
        isDestructive
        isLoading={isPending}
        onConfirm={() => submit()}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
