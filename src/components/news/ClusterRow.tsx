import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { createStyles, sizes, spacing } from '../../theme';
import { AppText, Touchable, useIsNarrowLayout } from '../common';
import { CoinTags } from './CoinTags';
import { ClusterByline } from './ClusterByline';
import { ClusterImage } from './ClusterImage';
import { useClusterLink } from './useClusterLink';

export const THUMBNAIL_SIZE = 84;

type ClusterRowProps = {
  cluster: NewsItem;
  nowMs: number;
  /** A coin whose tag would repeat the surrounding screen. */
  omittedCoinId?: string;
  /** A control beside the tags. */
  action?: ReactNode;
};

export const ClusterRow = memo(function ClusterRow({
  cluster,
  nowMs,
  omittedCoinId,
  action,
}: ClusterRowProps) {
  const styles = useStyles();
  const { isRead, isBreaking, byline, linkProps } = useClusterLink(cluster, nowMs);
  const isNarrow = useIsNarrowLayout();
  const coinIds = cluster.coinTags
    .filter((coinId) => coinId !== omittedCoinId)
    .slice(0, isNarrow || action ? 1 : 2);

  return (
    // The headline is the link for screen readers and keyboards; the row extends it to a touch beside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={linkProps.onPress}
      style={({ pressed }) => [styles.row, pressed && styles.dimmed]}
      testID="cluster-row"
    >
      <View style={styles.content}>
        <Touchable {...linkProps} role="link" style={styles.link}>
          <ClusterByline byline={byline} isBreaking={isBreaking} />
          <AppText
            weight={isRead ? 'regular' : 'semibold'}
            color={isRead ? 'textTertiary' : 'textPrimary'}
            numberOfLines={4}
            accessibilityLanguage={cluster.language}
          >
            {cluster.title}
          </AppText>
        </Touchable>
        <View style={styles.footer}>
          <View style={styles.content}>
            <CoinTags coinIds={coinIds} />
          </View>
          {action}
        </View>
      </View>
      <ClusterImage cluster={cluster} logoSize={36} style={[styles.thumbnail, isRead && styles.dimmed]} />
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
