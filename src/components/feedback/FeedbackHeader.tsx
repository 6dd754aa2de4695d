import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TradeFeedbackQuota } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, StackHeader, useIsNarrowLayout } from '../common';

/** Shows the feedback requests left today beside `title`, or under it in a narrow layout. */
export function FeedbackHeader({ title, quota }: { title: string; quota: TradeFeedbackQuota | undefined }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const caption = quota && t('feedback.remaining', quota);
  if (!isNarrow) return <StackHeader title={title} caption={caption} />;
  return (
    <StackHeader>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {caption && (
          <AppText variant="bodySmall" color="textTertiary">
            {caption}
          </AppText>
        )}
      </View>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1, paddingVertical: spacing.xs },
});
