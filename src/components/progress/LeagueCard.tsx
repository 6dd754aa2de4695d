import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProgressOverview } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, spacing, useColors } from '../../theme';
import { AppText, Card, ProgressBar, useIsNarrowLayout } from '../common';
import { LeagueEmblem } from './LeagueEmblem';
import { MOVEMENT_COLORS } from './movementColors';
import { useRemainingTime } from './useRemainingTime';

type LeagueCardProps = { progress: ProgressOverview; variant: 'gold' | 'plain'; onPress: () => void };

export function LeagueCard({ progress, variant, onPress }: LeagueCardProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormatters();
  const { xp, level, levelStartXp, nextLevelXp, standing } = progress;
  const isNarrow = useIsNarrowLayout();
  const remainingTime = useRemainingTime(standing.weekEndsAt);

  const leagueName = t(`progress.league.${standing.league}`);
  const rankText =
    standing.rank === null
      ? t('progress.standing.unranked')
      : t('progress.standing.rank', { rank: formatOrdinal(standing.rank), total: standing.rankedCount });
  const endText = remainingTime && t('progress.standing.endsIn', { duration: remainingTime });
  const levelText = t('progress.level', { level });
  const xpText = t('progress.levelXp', { xp: formatNumber(xp), nextLevelXp: formatNumber(nextLevelXp) });
  const label = [t('progress.leaderboard.title'), leagueName, rankText, endText, levelText, xpText]
    .filter(Boolean)
    .join(', ');

  return (
    <Card variant={variant} onPress={onPress} accessibilityLabel={label} testID="league-card">
      <View style={styles.league}>
        <LeagueEmblem league={standing.league} size={60} />
        <View style={styles.texts}>
          <AppText variant={isNarrow ? 'heading' : 'title'}>{leagueName}</AppText>
          <AppText color="textTertiary">
            <AppText weight="semibold" color={MOVEMENT_COLORS[standing.movement]}>
              {rankText}
            </AppText>
            {endText && `${isNarrow ? '\n' : ' · '}${endText}`}
          </AppText>
        </View>
        <ChevronRight color={colors.textTertiary} size={sizes.icon} />
      </View>
      <View style={styles.level}>
        <View style={styles.levelTexts}>
          <AppText weight="semibold">{levelText}</AppText>
          <AppText variant="bodySmall" color="textTertiary" isNumeric>
            {xpText}
          </AppText>
        </View>
        <ProgressBar
          fraction={(xp - levelStartXp) / (nextLevelXp - levelStartXp)}
          accessibilityLabel={levelText}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  league: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  level: { gap: spacing.sm },
  levelTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
