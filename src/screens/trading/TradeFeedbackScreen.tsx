import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ScreenContainer, ScreenScroll, StaleQueryBanner } from '../../components/common';
import { FeedbackErrorState } from '../../components/feedback/FeedbackErrorState';
import { FeedbackHeader } from '../../components/feedback/FeedbackHeader';
import { FeedbackReport } from '../../components/feedback/FeedbackReport';
import { FeedbackSkeleton } from '../../components/feedback/FeedbackSkeleton';
import { useFeedback } from '../../components/feedback/useFeedback';
import type { RootScreenProps } from '../../routes/routes';
import { useGetFeedbackQuotaQuery } from '../../store/api/feedbackApi';

export function TradeFeedbackScreen({ route, navigation }: RootScreenProps<'TradeFeedback'>) {
  const { t } = useTranslation();
  const { feedback, failure, isExisting, isChecking, storedQuery, requestNewFeedback, retryFeedback } =
    useFeedback(route.params);
  const isLoading = !feedback && !failure;
  // Requested only after the feedback, so that the count includes it.
  const { currentData: quota } = useGetFeedbackQuotaQuery(undefined, { skip: isLoading });
  const openFeedbackHistory = () => navigation.navigate('FeedbackHistory', undefined, { pop: true });

  return (
    <ScreenContainer>
      <FeedbackHeader title={t('feedback.title')} quota={quota} />
      <ScreenScroll>
        {isLoading && isChecking && <Banner icon={Hourglass} message={t('feedback.checking')} />}
        {isLoading && <FeedbackSkeleton />}
        {feedback && (
          <>
            <StaleQueryBanner subject="data" query={storedQuery} />
            {isExisting && (
              <Banner
                icon={History}
                message={t('feedback.existing')}
                action={{ label: t('feedback.requestAgain'), onPress: requestNewFeedback }}
              />
            )}
            <FeedbackReport feedback={feedback} />
            <Button
              label={t('feedback.past.title')}
              icon={NotebookText}
              variant="secondary"
              onPress={openFeedbackHistory}
            />
          </>
        )}
        {!feedback && failure && (
          <FeedbackErrorState
            error={failure.error}
            onRetry={retryFeedback}
            onBack={() => navigation.popToTop()}
            onOpenFeedbackHistory={openFeedbackHistory}
          />
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
