import NotebookText from 'lucide-react-native/icons/notebook-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetFeedbackQuotaQuery, useGetFeedbackHistoryInfiniteQuery } from '../../store/api/feedbackApi';
import { usePagedList } from '../../store/api/usePagedList';
import {
  EmptyNotice,
  IconTile,
  ListRow,
  PagedListView,
  ScreenContainer,
  StaleQueryBanner,
} from '../../components/common';
import { FeedbackHeader } from '../../components/feedback/FeedbackHeader';
import { useOpenFeedback } from '../../components/feedback/useOpenFeedback';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import type { RootScreenProps } from '../../routes/routes';
import { spacing } from '../../theme';

export function FeedbackHistoryScreen({ navigation }: RootScreenProps<'FeedbackHistory'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const language = useAppLanguage();
  const openFeedback = useOpenFeedback();
  const query = useGetFeedbackHistoryInfiniteQuery({ language });
  const history = usePagedList(query);
  const { data: quota } = useGetFeedbackQuotaQuery();

  return (
    <ScreenContainer>
      <FeedbackHeader title={t('feedback.past.title')} quota={quota} />
      <StaleQueryBanner subject="data" query={query} style={styles.banner} />
      <PagedListView
        list={history}
        renderItem={({ id, createdAt, summary }) => (
          <ListRow
            leading={<IconTile icon={Sparkles} />}
            title={formatDateTime(createdAt)}
            subtitle={summary}
            hasChevron
            onPress={() => navigation.navigate('TradeFeedback', { feedbackId: id })}
            testID="past-feedback"
          />
        )}
        emptyState={
          <EmptyNotice
            icon={NotebookText}
            title={t('feedback.past.empty')}
            message={t('feedback.past.hint')}
            action={{ label: t('feedback.reviewLatest'), onPress: () => openFeedback() }}
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
