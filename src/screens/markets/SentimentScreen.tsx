import { useTranslation } from 'react-i18next';
import {
  AppText,
  QueryPlaceholder,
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
  const query = useSentiment();
  const sentiment = query.data;
  useLiveQuotes();

  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={310} />
      <Skeleton height={180} />
      <Skeleton height={180} />
    </SkeletonGroup>
  );
  return (
    <ScreenContainer testID="sentiment-screen">
      <StackHeader title={t('sentiment.title')} />
      <ScreenScroll onRefresh={query.refetch}>
        {sentiment ? (
          <>
            <StalePricesBanner />
            <SentimentOverview sentiment={sentiment} />
            <SentimentHistory history={sentiment.history} />
            {sentiment.components && (
              <SentimentComponents components={sentiment.components} indexValue={sentiment.value} />
            )}
            <MarketIndicators market={sentiment.market} breadthScore={sentiment.components?.breadth.score} />
            <AppText variant="bodySmall" color="textTertiary" align="center">
              {t('common.disclaimerShort')}
            </AppText>
          </>
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
