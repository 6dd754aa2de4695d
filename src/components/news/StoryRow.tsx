import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { createStyles, sizes, spacing } from '../../theme';
import { AppText, Touchable, useIsNarrowLayout } from '../common';
import { CoinTags } from './CoinTags';
import { StoryByline } from './StoryByline';
import { StoryImage } from './StoryImage';
import { useStoryLink } from './useStoryLink';

export const THUMBNAIL_SIZE = 84;

type StoryRowProps = {
  story: NewsItem;
  nowMs: number;
  /** A coin whose tag would repeat the surrounding screen. */
  omittedCoinId?: string;
  /** A control beside the tags. */
  action?: ReactNode;
};

export const StoryRow = memo(function StoryRow({ story, nowMs, omittedCoinId, action }: StoryRowProps) {
  const styles = useStyles();
  const { isRead, isBreaking, byline, linkProps } = useStoryLink(story, nowMs);
  const isNarrow = useIsNarrowLayout();
  const coinIds = story.coinTags
    .filter((coinId) => coinId !== omittedCoinId)
    .slice(0, isNarrow || action ? 1 : 2);

  return (
    // The headline is the link for screen readers and keyboards; the row extends it to a touch beside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={linkProps.onPress}
      style={({ pressed }) => [styles.row, pressed && styles.dimmed]}
      testID="story-row"
    >
      <View style={styles.content}>
        <Touchable {...linkProps} role="link" style={styles.link}>
          <StoryByline byline={byline} isBreaking={isBreaking} />
          <AppText
            weight={isRead ? 'regular' : 'semibold'}
            color={isRead ? 'textTertiary' : 'textPrimary'}
            numberOfLines={4}
            accessibilityLanguage={story.language}
          >
            {story.title}
          </AppText>
        </Touchable>
        <View style={styles.footer}>
          <View style={styles.content}>
            <CoinTags coinIds={coinIds} />
          </View>
          {action}
        </View>
      </View>
      <StoryImage story={story} logoSize={36} style={[styles.thumbnail, isRead && styles.dimmed]} />
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { flex: 1 },
  link: { minHeight: sizes.touchTarget, gap: spacing.xs },
  footer: { flexDirection: 'row' },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  dimmed: { opacity: 0.55 },
}));
