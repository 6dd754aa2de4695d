import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import type { LeaderboardRow } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, getTint, radii, spacing } from '../../theme';
import { AppText, Monogram } from '../common';
import { MOVEMENT_COLORS } from './movementColors';

type LeaderboardItemProps = {
  /** `rank` is null for the user's own row before their first XP of the week. */
  row: Omit<LeaderboardRow, 'rank'> & { rank: number | null };
  isOwn: boolean;
  onLayout?: ViewProps['onLayout'];
  testID?: string;
};

export function LeaderboardItem({
  row: { rank, displayName, weekXp, movement },
  isOwn,
  onLayout,
  testID,
}: LeaderboardItemProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormatters();
  const name = isOwn ? t('progress.leaderboard.you') : displayName;
  const label = [
    rank === null ? t('progress.standing.unranked') : formatOrdinal(rank),
    name,
    t('progress.xp', { xp: formatNumber(weekXp) }),
    movement !== 'none' && t(`progress.leaderboard.zone.${movement}`),
  ];
  return (
    <View
      accessible
      accessibilityLabel={label.filter(Boolean).join(', ')}
      style={[styles.row, isOwn && styles.ownRow]}
      onLayout={onLayout}
      testID={testID}
    >
      <AppText
        weight="semibold"
        color={MOVEMENT_COLORS[movement]}
        align="center"
        isNumeric
        style={styles.rank}
      >
        {formatNumber(rank)}
      </AppText>
      <Monogram text={displayName} size={34} color={isOwn ? 'accent' : undefined} />
      <View style={styles.texts}>
        <AppText weight="medium" numberOfLines={1}>
          {name}
        </AppText>
        {rank === null && (
          <AppText variant="bodySmall" color="textSecondary">
            {t('progress.standing.unranked')}
          </AppText>
        )}
      </View>
      <View style={styles.score}>
        <AppText weight="semibold" isNumeric>
          {formatNumber(weekXp)}
        </AppText>
        <AppText variant="labelSmall" color="textTertiary">
          {t('progress.xpUnit')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.control,
  },
  ownRow: { backgroundColor: getTint(colors.accent) },
  rank: { minWidth: spacing.xxl },
  texts: { flex: 1 },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
}));
