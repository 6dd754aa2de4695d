import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, PagedListView, ScreenContainer, StackHeader } from '../../components/common';
import { TradeListItem } from '../../components/trading/TradeListItem';
import { useClosedTrades } from '../../components/trading/useClosedTrades';
import { useTradeNavigation } from '../../components/trading/useTradeNavigation';

export function ArchivedTradesScreen() {
  const { t } = useTranslation();
  const trades = useClosedTrades({ archived: true });
  const openTrade = useTradeNavigation();
  return (
    <ScreenContainer>
      <StackHeader title={t('trading.archive.title')} />
      <PagedListView
        list={trades}
        renderItem={(trade) => <TradeListItem trade={trade} onPress={openTrade} />}
        emptyState={
          <EmptyNotice
            icon={Archive}
            title={t('trading.archive.empty')}
            message={t('trading.archive.hint')}
          />
        }
      />
    </ScreenContainer>
  );
}
