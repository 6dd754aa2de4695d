import { useTranslation } from 'react-i18next';
import { QueryPlaceholder, ScreenContainer, ScreenScroll } from '../../components/common';
import { CoinListPlaceholder } from '../../components/markets/CoinListPlaceholder';
import { BuyPlanForm } from '../../components/trading/plan/BuyPlanForm';
import { PlanHeader } from '../../components/trading/plan/PlanHeader';
import { PlanSkeleton } from '../../components/trading/plan/PlanSkeleton';
import { useCanSuggestPlan } from '../../components/trading/plan/useSuggestedPlan';
import type { RootScreenProps } from '../../routes/routes';
import { useGetMockAccountQuery } from '../../store/api/tradingApi';
import { useCoin, useLiveQuotes } from '../../store/market';

/** Plans a buy that has not been placed, and returns the plan to the order form. */
export function PlanTradeScreen({ route, navigation }: RootScreenProps<'PlanTrade'>) {
  const { t } = useTranslation();
  const { coinId, draft } = route.params;
  const query = useGetMockAccountQuery();
  const coin = useCoin(coinId);
  const canSuggestPlan = useCanSuggestPlan(coinId);
  useLiveQuotes();

  return (
    <ScreenContainer>
      <PlanHeader title={t('trading.plan.title')} />
      {query.data && coin && canSuggestPlan ? (
        <BuyPlanForm
          account={query.data}
          coin={coin}
          draft={draft}
          onDone={(nextDraft) =>
            navigation.popTo('Tabs', { screen: 'Trade', params: { coinId, draft: nextDraft } })
          }
        />
      ) : (
        <ScreenScroll>
          {coin ? <QueryPlaceholder query={query} skeleton={<PlanSkeleton />} /> : <CoinListPlaceholder />}
        </ScreenScroll>
      )}
    </ScreenContainer>
  );
}
