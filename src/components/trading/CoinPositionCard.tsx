import { useTranslation } from 'react-i18next';
import { Card, SectionHeader } from '../common';
import { TradeListItem } from './TradeListItem';
import { useOpenPosition } from './useOpenPosition';
import { useTradeNavigation } from './useTradeNavigation';

/** Renders nothing without an open mock position in the coin. */
export function CoinPositionCard({ coinId }: { coinId: string }) {
  const { t } = useTranslation();
  const position = useOpenPosition(coinId);
  const openTrade = useTradeNavigation();
  if (!position) return null;
  return (
    <>
      <SectionHeader title={t('trading.position.title')} />
      <Card variant="list">
        <TradeListItem trade={position} onPress={openTrade} hasDivider={false} />
      </Card>
    </>
  );
}
