import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/apiError';
import {
  AppText,
  ErrorState,
  ScreenContainer,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components/common';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { MarketIndicators } from '../../components/sentiment/MarketIndicators';
import { SentimentComponents } from '../../components/sentiment/SentimentComponents';
import { SentimentHistory } from '../../components/sentiment/SentimentHistory';
import { SentimentOverview } from '../../components/sentiment/SentimentOverview';
import { useSentiment } from '../../components/sentiment/useSentiment';
import { useLiveQuotes } from '../../store/market';

export function SentimentScreen() {
  const { t } = useTranslation();
  const { data: sentiment, error, isFetching, refetch } = useSentiment();
  useLiveQuotes();

  function renderBody() {
    if (!sentiment && error && !isFetching)
      return <ErrorState message={translateError(error, t)} onRetry={refetch} />;
    if (!sentiment) {
      return (
        <SkeletonGroup>
          <Skeleton height={310} />
          <Skeleton height={180} />
          <Skeleton height={180} />
        </SkeletonGroup>
      );
    }
    return (
      <>
        <StalePricesBanner />
        <SentimentOverview sentiment={sentiment} />
        <SentimentHistory history={sentiment.history} />
        {sentiment.components && <SentimentComponents components={sentiment.components} />}
        <MarketIndicators market={sentiment.market} />
        <AppText variant="bodySmall" color="textTertiary" align="center">
          {t('common.disclaimerShort')}
        </AppText>
      </>
    );
  }

  return (
    <ScreenContainer testID="sentiment-screen">
      <StackHeader title={t('sentiment.title')} />
      <ScreenScroll onRefresh={refetch}>{renderBody()}</ScreenScroll>
    </ScreenContainer>
  );
}
