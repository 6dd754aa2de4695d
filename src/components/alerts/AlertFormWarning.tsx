import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { AlertCondition } from '../../api/generated';
import { hasSameCondition } from '../../domain/alertTargets';
import { useListAlertsQuery } from '../../store/api/alertsApi';
import { useCurrentUser } from '../../store/hooks';
import { Banner } from '../common';
import { useAlertTitle } from './useAlertTitle';

type AlertFormWarningProps = {
  alertId: string;
  /** Undefined until the form is valid. */
  condition: AlertCondition | undefined;
  conflict: 'changed' | 'deleted' | undefined;
};

/** Reports a conflict with another device, or else another alert with the same condition. */
export function AlertFormWarning({ alertId, condition, conflict }: AlertFormWarningProps) {
  const { t } = useTranslation();
  const alerts = useListAlertsQuery(undefined, { skip: !useCurrentUser() }).data?.items ?? [];
  const storedTitle = useAlertTitle(alerts.find(({ id }) => id === alertId));

  if (conflict) {
    const message = t(`alerts.form.conflict.${conflict}`, { alert: storedTitle });
    return <Banner icon={TriangleAlert} color="negative" message={message} />;
  }
  const duplicates = alerts.filter(
    (alert) => condition && alert.id !== alertId && hasSameCondition(alert, condition),
  );
  if (duplicates.length === 0) return null;
  const state = duplicates.some(({ active }) => active) ? 'active' : 'inactive';
  return <Banner icon={TriangleAlert} message={t(`alerts.form.duplicate.${state}`)} />;
}
