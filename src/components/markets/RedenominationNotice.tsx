import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { Banner } from '../common';

/** Renders nothing unless the coin changed its unit in the last 30 days. */
export function RedenominationNotice({ coinId, style }: { coinId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { formatDateTime, formatQuantity } = useFormatters();
  const symbol = useCoin(coinId)?.symbol;
  const redenomination = useAppSelector(({ marketData }) =>
    marketData.redenominations.filter((candidate) => candidate.coinId === coinId).at(-1),
  );
  if (!redenomination || !symbol) return null;
  return (
    <Banner
      icon={ArrowLeftRight}
      title={t('markets.redenomination.title', { symbol })}
      message={t('markets.redenomination.message', {
        time: formatDateTime(redenomination.time),
        oldQuantity: formatQuantity(redenomination.oldUnitCount, symbol),
        newQuantity: formatQuantity(redenomination.newUnitCount, symbol),
      })}
      style={style}
      testID="redenomination-notice"
    />
  );
}
