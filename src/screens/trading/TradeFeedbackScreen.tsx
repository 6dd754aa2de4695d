import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { useGetFeedbackQuotaQuery } from '../../store/api/feedbackApi';
import { Button, ScreenContainer, ScreenScroll, StaleQueryBanner } from '../../components/common';
import { FeedbackErrorState } from '../../components/feedback/FeedbackErrorState';
import { FeedbackHeader } from '../../components/feedback/FeedbackHeader';
import { FeedbackReport } from '../../components/feedback/FeedbackReport';
import { FeedbackSkeleton } from '../../components/feedback/FeedbackSkeleton';
import { useFeedback } from '../../components/feedback/useFeedback';
import type { RootScreenProps } from '../../routes/routes';

export function TradeFeedbackScreen({ route, navigation }: RootScreenProps<'TradeFeedback'>) {
  const { t } = useTranslation();
  const { feedback, error, storedQuery, retryFeedback } = useFeedback(route.params);
  const isLoading = !feedback && !error;
  // Asked for only after the review, so that the count includes it.
  const { currentData: quota } = useGetFeedbackQuotaQuery(undefined, { skip: isLoading });
  const openFeedbackHistory = () => navigation.navigate('FeedbackHistory', undefined, { pop: true });

  return (
    <ScreenContainer>
      <FeedbackHeader title={t('feedback.title')} quota={quota} />
      <ScreenScroll>
        {isLoading && <FeedbackSkeleton />}
        {feedback && (
          <>
            <StaleQueryBanner subject="data" query={storedQuery} />
            <FeedbackReport feedback={feedback} />
            <Button
              label={t('feedback.past.title')}
              icon={NotebookText}
              variant="secondary"
              onPress={openFeedbackHistory}
            />
          </>
        )}
        {!feedback && error && (
          <FeedbackErrorState
            error={error}
            onRetry={retryFeedback}
            onBack={() => navigation.popToTop()}
            onOpenFeedbackHistory={openFeedbackHistory}
          />
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
