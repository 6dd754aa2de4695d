import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import { useAppDispatch } from '../../store/hooks';
import { refreshMarket } from '../../store/market';
import { ErrorState, SkeletonGroup, SkeletonRows } from '../common';
import { useCoinListError } from './useCoinListError';

/** Replaces the coin rows until the list has loaded once. */
export function CoinListPlaceholder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const error = useCoinListError();

  if (error) {
    return <ErrorState message={translateError(error, t)} onRetry={() => dispatch(refreshMarket())} />;
  }
  return (
    <SkeletonGroup>
      <SkeletonRows rowCount={8} />
    </SkeletonGroup>
  );
}
