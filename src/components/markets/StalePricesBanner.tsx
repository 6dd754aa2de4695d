import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshMarket, useIsQuoteStale, useQuotedAt } from '../../store/market';
import { showErrorToast, StaleBanner } from '../common';

type StalePricesBannerProps = {
  /** Checks the age of this coin's quote instead of the list's. */
  coinId?: string;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing while the phone is online and prices are fresh. */
export function StalePricesBanner({ coinId, style }: StalePricesBannerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStale = useIsQuoteStale(coinId);
  const quotedAt = useQuotedAt(coinId);
  const isUpdating = useAppSelector(({ marketRefresh }) => marketRefresh.isPending && !marketRefresh.error);
  if (quotedAt === null) return null;

  async function retryRefresh() {
    const error = await dispatch(refreshMarket());
    if (error) showErrorToast(error, t);
  }

  const staleReason = isUpdating ? 'updating' : 'delayed';
  return (
    <StaleBanner
      subject="prices"
      onlineReason={isStale ? staleReason : null}
      updatedAt={quotedAt}
      onRetry={retryRefresh}
      style={style}
    />
  );
}
