import { useTranslation } from 'react-i18next';
import { createClientError, translateError } from '../../api/apiError';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';
import { refreshMarket } from '../../store/market';
import { ErrorState, SkeletonGroup, SkeletonRows } from '../common';

/** Stands in for coin rows until the list has loaded once. */
export function CoinListPlaceholder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isPending, error } = useAppSelector((state) => state.marketRefresh);
  const failure = isOnline ? error : createClientError('network_error');

  if (failure && !isPending) {
    return <ErrorState message={translateError(failure, t)} onRetry={() => dispatch(refreshMarket())} />;
  }
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={8} />
    </SkeletonGroup>
  );
}
