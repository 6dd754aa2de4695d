import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RangeSelector } from '../../components/chart/RangeSelector';
import { CoinStaleBanner } from '../../components/coin/CoinStaleBanner';
import { ComparedCoinChips } from '../../components/coin/compare/ComparedCoinChips';
import { ComparisonChart } from '../../components/coin/compare/ComparisonChart';
import { ComparisonTable } from '../../components/coin/compare/ComparisonTable';
import { useComparedCoin } from '../../components/coin/compare/useComparedCoin';
import { ScreenContainer, ScreenScroll, SectionHeader, StackHeader } from '../../components/common';
import { CoinPickerSheet } from '../../components/markets/CoinPickerSheet';
import { CHART_RANGES } from '../../domain/chart/rangeOpening';
import type { RootScreenProps } from '../../routes/routes';
import { useAppSelector } from '../../store/hooks';
import { useLiveQuotes, useRankedCoinIds } from '../../store/market';

export function CoinComparisonScreen({ route }: RootScreenProps<'CoinComparison'>) {
  const { coinId } = route.params;
  const { t } = useTranslation();
  const refreshQuotes = useLiveQuotes();
  const largestOtherId = useRankedCoinIds().find((id) => id !== coinId);
  // Each index has a fixed color, so removing a coin leaves an empty slot and the others keep theirs.
  const [editedSlots, setSlots] = useState<(string | undefined)[]>();
  const slots = editedSlots ?? [coinId, largestOtherId, undefined];
  const [range, setRange] = useState(useAppSelector((state) => state.chartSettings.range));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const comparedCoins = [
    useComparedCoin(slots[0], range, 'accent'),
    useComparedCoin(slots[1], range, 'blue'),
    useComparedCoin(slots[2], range, 'violet'),
  ].filter((comparedCoin) => comparedCoin !== undefined);
  const comparedIds = comparedCoins.map((comparedCoin) => comparedCoin.coinId);
  const queries = comparedCoins.flatMap(({ coin, query, history }) =>
    coin ? [query, history.chart] : [query],
  );
  const emptyIndex = slots.indexOf(undefined);

  function addCoin(addedId: string) {
    if (!slots.includes(addedId)) setSlots(slots.map((id, index) => (index === emptyIndex ? addedId : id)));
  }

  return (
    <ScreenContainer testID="coin-comparison">
      <StackHeader title={t('coin.compare.title')} />
      <ScreenScroll
        onRefresh={() => Promise.all([refreshQuotes(), ...queries.map(({ refetch }) => refetch())])}
      >
        <CoinStaleBanner coinIds={comparedIds} queries={queries} />
        <ComparedCoinChips
          comparedCoins={comparedCoins}
          onRemove={(removedId) => setSlots(slots.map((id) => (id === removedId ? undefined : id)))}
          onAdd={emptyIndex === -1 ? undefined : () => setIsPickerOpen(true)}
        />
        <ComparisonChart comparedCoins={comparedCoins} range={range} />
        <RangeSelector ranges={CHART_RANGES} value={range} onChange={setRange} />
        <SectionHeader title={t('coin.sections.statistics')} />
        <ComparisonTable comparedCoins={comparedCoins} />
      </ScreenScroll>
      <CoinPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={addCoin}
        selectedCoinIds={comparedIds}
      />
    </ScreenContainer>
  );
}
