import { useState } from 'react';
import uuid from 'react-native-uuid';
import { parseApiError } from '../../api/apiError';
import type { AlertCondition, PriceAlert } from '../../api/generated';
import { zAlertCondition } from '../../api/generated/zod.gen';
import { hasSameCondition } from '../../domain/alertTargets';
import { useSaveAlertMutation, useUpdateAlertMutation } from '../../store/api/alertsApi';

type AlertConflict = 'changed' | 'deleted';

const CONFLICTS_BY_ERROR_CODE: Record<string, AlertConflict> = {
  alert_changed: 'changed',
  alert_not_found: 'deleted',
};

/**
 * `saveCondition` creates an active alert, or switches `editedAlert` on and applies a changed condition. If another
 * device has changed or deleted it, the save sets `conflict` instead, and the next one overrides that device.
 */
export function useAlertSave(editedAlert: PriceAlert | undefined) {
  const [createAlert, creation] = useSaveAlertMutation();
  const [updateAlert, update] = useUpdateAlertMutation();
  const [conflict, setConflict] = useState<AlertConflict>();
  // One id for the form's lifetime, so that a retry after a lost response creates no second alert.
  const [id] = useState(() => editedAlert?.id ?? uuid.v4());

  function sendCondition(condition: AlertCondition) {
    if (!editedAlert || conflict === 'deleted') return createAlert({ id, ...condition, active: true });
    if (conflict === 'changed') return updateAlert({ id, active: true, condition });
    if (hasSameCondition(editedAlert, condition)) return updateAlert({ id, active: true });
    return updateAlert({
      id,
      active: true,
      condition,
      expectedCondition: zAlertCondition.parse(editedAlert),
    });
  }

  async function saveCondition(
    condition: AlertCondition,
  ): Promise<{ error?: unknown; isReported?: boolean }> {
    const { error } = await sendCondition(condition);
    const newConflict = CONFLICTS_BY_ERROR_CODE[parseApiError(error)?.code ?? ''];
    if (newConflict) setConflict(newConflict);
    return { error, isReported: newConflict !== undefined };
  }

  return { id, saveCondition, conflict, isSaved: creation.isSuccess || update.isSuccess };
}
