import { useCallback } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsNarrowLayout } from '../common';
import { CoinListItem, type CoinRowLayout } from './CoinListItem';
import { useCoinRowFormatter } from './useCoinRowFormatter';

// Beside a three-digit rank, the `columns` layout fits "$12.3M" but not "US$ 12,3 mi".
const MAX_COLUMN_MARKET_CAP_LENGTH = 8;
const SAMPLE_MARKET_CAP = 12_300_000;
// Below this width, a long price beside the change badge truncates the symbol.
const STACKED_WINDOW_WIDTH = 290;

function useCoinRowLayout(): CoinRowLayout {
  const isStacked = useIsNarrowLayout(STACKED_WINDOW_WIDTH);
  const isNarrow = useIsNarrowLayout();
  const { formatCompactCurrency } = useFormatters();
  if (isStacked) return 'stacked';
  if (isNarrow) return 'narrow';
  return formatCompactCurrency(SAMPLE_MARKET_CAP).length > MAX_COLUMN_MARKET_CAP_LENGTH ? 'lines' : 'columns';
}

/** A `renderItem` for a list of coin ids. It keeps its identity, so the list skips the cells whose id is unchanged. */
export function useCoinRowRenderer(onPress: (coinId: string) => void) {
  const formatRow = useCoinRowFormatter();
  const layout = useCoinRowLayout();
  return useCallback(
    ({ item }: { item: string }) => (
      <CoinListItem coinId={item} formatRow={formatRow} layout={layout} onPress={onPress} />
    ),
    [formatRow, layout, onPress],
  );
}
