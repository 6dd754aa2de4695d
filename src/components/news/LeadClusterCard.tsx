import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, Card, Touchable } from '../common';
import { CoinTags } from './CoinTags';
import { ClusterByline } from './ClusterByline';
import { ClusterImage } from './ClusterImage';
import { useClusterLink } from './useClusterLink';

const MAX_TAG_COUNT = 3;

export const LeadClusterCard = memo(function LeadClusterCard({
  cluster,
  nowMs,
}: {
  cluster: NewsItem;
  nowMs: number;
}) {
  const { isRead, isBreaking, byline, linkProps } = useClusterLink(cluster, nowMs);
  return (
    <Card style={styles.card} testID="lead-cluster">
      <Touchable {...linkProps} role="link">
        <ClusterImage
          cluster={cluster}
          logoSize={60}
          style={[cluster.imageUrl ? styles.photo : styles.artwork, isRead && styles.dimmed]}
        />
        <View style={styles.text}>
          <ClusterByline byline={byline} isBreaking={isBreaking} />
          <AppText
            variant="heading"
            weight="bold"
            color={isRead ? 'textTertiary' : 'textPrimary'}
            numberOfLines={4}
            accessibilityLanguage={cluster.language}
          >
            {cluster.title}
          </AppText>
        </View>
      </Touchable>
      {/* Extends the link to a touch beside the tags; screen readers and keyboards skip it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={linkProps.onPress} style={styles.tags}>
        <CoinTags coinIds={cluster.coinTags.slice(0, MAX_TAG_COUNT)} />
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
