import { useAppDispatch } from '../../store/hooks';
import { refreshMarket } from '../../store/market';
import { QueryPlaceholder, SkeletonRows } from '../common';
import { useCoinListError } from './useCoinListError';

/** Replaces the coin rows until the list has loaded once. */
export function CoinListPlaceholder() {
  const dispatch = useAppDispatch();
  const error = useCoinListError();

  return (
    <QueryPlaceholder
      query={{ error, refetch: () => dispatch(refreshMarket()) }}
      skeleton={<SkeletonRows rowCount={8} />}
    />
  );
}
