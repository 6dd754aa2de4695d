import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, QueryPlaceholder, ScreenContainer, ScreenScroll } from '../../components/common';
import { CoinListPlaceholder } from '../../components/markets/CoinListPlaceholder';
import { PlanHeader } from '../../components/trading/plan/PlanHeader';
import { PlanSkeleton } from '../../components/trading/plan/PlanSkeleton';
import { PositionPlanForm } from '../../components/trading/plan/PositionPlanForm';
import { useCanSuggestPlan } from '../../components/trading/plan/useSuggestedPlan';
import type { RootScreenProps } from '../../routes/routes';
import { useCoin, useLiveQuotes } from '../../store/market';
import { useLiveAccount } from '../../store/trading/useLiveAccount';

/** Sets, edits or removes the exit plan of an open position. */
export function ExitPlanScreen({ route, navigation }: RootScreenProps<'ExitPlan'>) {
  const { t } = useTranslation();
  const query = useLiveAccount();
  const position = query.data?.positions.find(({ id }) => id === route.params.tradeId);
  const coin = useCoin(position?.coinId);
  const canSuggestPlan = useCanSuggestPlan(position?.coinId);
  const goBack = () => navigation.goBack();
  useLiveQuotes();

  function renderPlaceholder() {
    if (!query.data || coin) return <QueryPlaceholder query={query} skeleton={<PlanSkeleton />} />;
    if (position) return <CoinListPlaceholder />;
    return (
      <EmptyNotice
        icon={PackageOpen}
        title={t('trading.plan.positionClosed')}
        action={{ label: t('trading.plan.seeResult'), onPress: goBack }}
      />
    );
  }

  return (
    <ScreenContainer>
      <PlanHeader title={t('trading.plan.exitPlan')} />
      {position && coin && canSuggestPlan ? (
        <PositionPlanForm position={position} coin={coin} onSaved={goBack} />
      ) : (
        <ScreenScroll>{renderPlaceholder()}</ScreenScroll>
      )}
    </ScreenContainer>
  );
}
