import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PriceAlert, PriceAlertList } from '../../api/generated';
import { AlertListItem } from '../../components/alerts/AlertListItem';
import { EmptyNotice, SectionHeader } from '../../components/common';

type PriceAlertSectionProps = {
  alertList: PriceAlertList;
  onToggle: (alert: PriceAlert, active: boolean) => void;
};

export function PriceAlertSection({
  alertList: { items, maxActiveCount },
  onToggle,
}: PriceAlertSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeCount = items.filter(({ active }) => active).length;
  return (
    <>
      <SectionHeader
        title={t('alerts.price.title')}
        caption={t('alerts.price.activeCount', { active: activeCount, max: maxActiveCount })}
      />
      <View>
        {items.length === 0 && (
          <EmptyNotice
            isCompact
            icon={BellPlus}
            title={t('alerts.price.emptyTitle')}
            message={t('alerts.price.emptyMessage')}
          />
        )}
        {items.map((alert) => (
          <AlertListItem
            key={alert.id}
            alert={alert}
            onPress={() => navigation.navigate('AlertForm', { alertId: alert.id })}
            onToggle={(active) => onToggle(alert, active)}
          />
        ))}
      </View>
    </>
  );
}
