import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveAlerts } from '../../store/alerts/useActiveAlerts';
import { Card, SectionHeader } from '../common';
import { AlertListItem } from './AlertListItem';

/** Renders nothing without an active alert on the coin. */
export function CoinAlertsCard({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = useActiveAlerts(coinId);
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('alerts.price.title')} />
      <Card variant="list">
        {alerts.map((alert, index) => (
          <AlertListItem
            key={alert.id}
            alert={alert}
            hasDivider={index < alerts.length - 1}
            onPress={() => navigation.navigate('AlertForm', { alertId: alert.id })}
          />
        ))}
      </Card>
    </>
  );
}
