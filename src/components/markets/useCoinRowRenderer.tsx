import { useCallback } from 'react';
import { useIsNarrowLayout } from '../common';
import { CoinListItem } from './CoinListItem';
import { useCoinRowFormatter } from './useCoinRowFormatter';

/** A `renderItem` for a list of coin ids. It keeps its identity, so the list skips the cells whose id is unchanged. */
export function useCoinRowRenderer(onPress: (coinId: string) => void) {
  const formatRow = useCoinRowFormatter();
  const isNarrow = useIsNarrowLayout();
  return useCallback(
    ({ item }: { item: string }) => (
      <CoinListItem coinId={item} formatRow={formatRow} isNarrow={isNarrow} onPress={onPress} />
    ),
    [formatRow, isNarrow, onPress],
  );
}
