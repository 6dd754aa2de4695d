import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { useGetFeedbackQuotaQuery } from '../../api/feedbackApi';
import {
  Button,
  ScreenContainer,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../components/common';
import { ReviewErrorState } from '../../components/feedback/ReviewErrorState';
import { ReviewReport } from '../../components/feedback/ReviewReport';
import { useReview } from '../../components/feedback/useReview';
import type { RootScreenProps } from '../../navigation/routes';

export function TradeFeedbackScreen({ route, navigation }: RootScreenProps<'TradeFeedback'>) {
  const { t } = useTranslation();
  const { feedback, error, retry } = useReview(route.params);
  const isLoading = !feedback && !error;
  // Asked for only after the review, so that the count includes it.
  const { currentData: quota } = useGetFeedbackQuotaQuery(undefined, { skip: isLoading });

  return (
    <ScreenContainer>
      <StackHeader title={t('feedback.title')} caption={quota && t('feedback.remaining', quota)} />
      <ScreenScroll>
        {feedback && <ReviewReport feedback={feedback} />}
        {!feedback && error && <ReviewErrorState error={error} onRetry={retry} onBack={navigation.goBack} />}
        {isLoading ? (
          <SkeletonGroup>
            <Skeleton height={164} />
            <Skeleton height={140} />
            <Skeleton height={120} />
            <Skeleton height={120} />
          </SkeletonGroup>
        ) : (
          <Button
            label={t('feedback.past.title')}
            icon={NotebookText}
            variant={feedback ? 'secondary' : 'plain'}
            onPress={() => navigation.navigate('PastReviews', undefined, { pop: true })}
          />
        )}
      </ScreenScroll>
    </ScreenContainer>
  );
}
