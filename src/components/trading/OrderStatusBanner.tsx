import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common';
import type { OrderPlacement } from './useOrderPlacement';

/** The state of an order whose response was lost. */
export function OrderStatusBanner({ placement }: { placement: OrderPlacement }) {
  const { t } = useTranslation();
  if (placement.isChecking) {
    return (
      <Banner
        icon={Hourglass}
        title={t('trading.order.checking')}
        message={t('trading.order.checkingDetail')}
      />
    );
  }
  if (placement.failure?.type !== 'notFilled') return null;
  return (
    <Banner
      icon={CircleX}
      color="negative"
      title={t('trading.order.notFilled')}
      message={t('trading.order.notFilledDetail')}
      action={{ label: t('common.close'), onPress: placement.clearFailure }}
    />
  );
}
