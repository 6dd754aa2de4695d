import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import type { MockOrder } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { Banner } from '../common';

/** Explains why a stop, target or limit filled at another price than its level. Otherwise it renders nothing. */
export function GapNotice({ order: { priceUsd, triggerPriceUsd } }: { order: MockOrder }) {
  const { t } = useTranslation();
  const { formatPlainPrice } = useFormatters();
  const price = formatPlainPrice(priceUsd);
  const level = formatPlainPrice(triggerPriceUsd ?? priceUsd);
  return price === level ? null : <Banner icon={Zap} message={t('trading.receipt.gap', { level, price })} />;
}
