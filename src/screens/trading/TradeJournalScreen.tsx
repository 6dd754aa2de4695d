import { useTranslation } from 'react-i18next';
import {
  QueryPlaceholder,
  ScreenContainer,
  ScreenScroll,
  Skeleton,
  StackHeader,
} from '../../components/common';
import { JournalForm } from '../../components/journal/JournalForm';
import type { RootScreenProps } from '../../routes/routes';
import { useGetMockTradeQuery } from '../../store/api/tradingApi';

export function TradeJournalScreen({ route }: RootScreenProps<'TradeJournal'>) {
  const { t } = useTranslation();
  const query = useGetMockTradeQuery(route.params.tradeId);
  return (
    <ScreenContainer>
      <StackHeader title={t('journal.title')} isModal />
      {query.currentData ? (
        <JournalForm trade={query.currentData.trade} />
      ) : (
        <ScreenScroll>
          <QueryPlaceholder query={query} skeleton={<Skeleton height={280} />} />
        </ScreenScroll>
      )}
    </ScreenContainer>
  );
}
