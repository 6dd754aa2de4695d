import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { useGetFeedbackQuotaQuery } from '../../store/api/feedbackApi';
import { Button, ScreenContainer, ScreenScroll, StaleQueryBanner } from '../../components/common';
import { ReviewErrorState } from '../../components/feedback/ReviewErrorState';
import { ReviewHeader } from '../../components/feedback/ReviewHeader';
import { ReviewReport } from '../../components/feedback/ReviewReport';
import { ReviewSkeleton } from '../../components/feedback/ReviewSkeleton';
import { useReview } from '../../components/feedback/useReview';
import type { RootScreenProps } from '../../routes/routes';

export function TradeFeedbackScreen({ route, navigation }: RootScreenProps<'TradeFeedback'>) {
  const { t } = useTranslation();
  const { feedback, error, storedQuery, retryReview } = useReview(route.params);
  const isLoading = !feedback && !error;
  // Asked for only after the review, so that the count includes it.
  const { currentData: quota } = useGetFeedbackQuotaQuery(undefined, { skip: isLoading });
  const openPastReviews = () => navigation.navigate('PastReviews', undefined, { pop: true });

  return (
    <ScreenContainer>
      <ReviewHeader title={t('feedback.title')} quota={quota} />
      <ScreenScroll>
        {isLoading && <ReviewSkeleton />}
        {feedback && (
          <>
            <StaleQueryBanner subject="data" query={storedQuery} />
            <ReviewReport feedback={feedback} />
            <Button
              label={t('feedback.past.title')}
              icon={NotebookText}
              variant="secondary"
              onPress={openPastReviews}
            />
          </>
        )}
        {!feedback && error && (
          <ReviewErrorState
            error={error}
            onRetry={retryReview}
            onBack={() => navigation.popToTop()}
            onOpenPastReviews={openPastReviews}
          />
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
