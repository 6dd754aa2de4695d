import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { NewsItem } from '../../api/generated';
import { joinDetails } from '../../i18n/text';
import { useServerMinute } from '../../store/useServerMinute';
import { sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../common';
import { useAgeFormatter } from '../news/useAgeFormatter';
import { useClusterLink } from '../news/useClusterLink';

type ClusterHeadlineProps = { cluster: NewsItem; style?: StyleProp<ViewStyle>; testID?: string };

/** A cluster's source, age and title, which open its article. */
export function ClusterHeadline({ cluster, style, testID }: ClusterHeadlineProps) {
  const { t } = useTranslation();
  const nowMs = useServerMinute();
  const formatAge = useAgeFormatter();
  const { linkProps } = useClusterLink(cluster, nowMs);
  return (
    <Touchable {...linkProps} role="link" style={[styles.link, style]} testID={testID}>
      <AppText variant="bodySmall" color="textTertiary">
        {joinDetails([t('coin.market.inTheNews'), cluster.source, formatAge(cluster.publishedAt, nowMs)])}
      </AppText>
      <AppText weight="medium" numberOfLines={3} accessibilityLanguage={cluster.language}>
        {cluster.title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, gap: spacing.xs },
});
