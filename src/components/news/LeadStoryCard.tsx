import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, Card, Touchable } from '../common';
import { CoinTags } from './CoinTags';
import { StoryByline } from './StoryByline';
import { StoryImage } from './StoryImage';
import { useStoryLink } from './useStoryLink';

const MAX_TAG_COUNT = 3;

export const LeadStoryCard = memo(function LeadStoryCard({
  story,
  nowMs,
}: {
  story: NewsItem;
  nowMs: number;
}) {
  const { isRead, isBreaking, byline, linkProps } = useStoryLink(story, nowMs);
  return (
    <Card style={styles.card} testID="lead-story">
      <Touchable {...linkProps} role="link">
        <StoryImage
          story={story}
          logoSize={60}
          style={[story.imageUrl ? styles.photo : styles.artwork, isRead && styles.dimmed]}
        />
        <View style={styles.text}>
          <StoryByline byline={byline} isBreaking={isBreaking} />
          <AppText
            variant="heading"
            weight="bold"
            color={isRead ? 'textTertiary' : 'textPrimary'}
            numberOfLines={4}
            accessibilityLanguage={story.language}
          >
            {story.title}
          </AppText>
        </View>
      </Touchable>
      {/* Extends the link to a touch beside the tags; screen readers and keyboards skip it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={linkProps.onPress} style={styles.tags}>
        <CoinTags coinIds={story.coinTags.slice(0, MAX_TAG_COUNT)} />
      </Pressable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, paddingBottom: spacing.lg, marginTop: spacing.xs },
  photo: { aspectRatio: 2 },
  artwork: { height: 128 },
  dimmed: { opacity: 0.55 },
  text: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: 6 },
  tags: { paddingHorizontal: 6 },
});
