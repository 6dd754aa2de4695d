import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Achievement } from '../../api/generated';
import { LEAGUES } from '../../domain/leagues';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, ProgressBar, Sheet, Tag } from '../common';
import { AchievementEmblem } from './AchievementEmblem';
import { EmblemShowcase, SHOWCASE_EMBLEM_SIZE } from './EmblemShowcase';

/** The server counts only trades of a minimum size toward these. */
const DISCIPLINE_METRICS: Achievement['metric'][] = [
  'smallPositionBuyCount',
  'smallLossCount',
  'longHoldWinCount',
  'plannedTradeCount',
];

type AchievementSheetProps = { achievement: Achievement; isOpen: boolean; onClose: () => void };

export function AchievementSheet({ achievement, isOpen, onClose }: AchievementSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { code, metric, progress, target, unlockedAt } = achievement;
  const name = t(`progress.achievementName.${code}`);
  const targetLeague = metric === 'leagueIndex' ? LEAGUES[target] : undefined;
  const goal = t(`progress.achievementGoal.${metric}`, {
    count: target,
    league: targetLeague && t(`progress.league.${targetLeague}`),
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={name}>
      <EmblemShowcase isCelebrated={unlockedAt !== null}>
        <AchievementEmblem code={code} size={SHOWCASE_EMBLEM_SIZE} isLocked={!unlockedAt} />
      </EmblemShowcase>
      <AppText color="textSecondary" align="center">
        {DISCIPLINE_METRICS.includes(metric) ? `${goal} ${t('progress.achievements.minimumSize')}` : goal}
      </AppText>
      {unlockedAt ? (
        <View style={styles.unlocked}>
          <Tag
            icon={Check}
            color="positive"
            label={t('progress.achievements.unlockedOn', { date: formatDate(unlockedAt) })}
          />
        </View>
      ) : (
        <View style={styles.progress}>
          <ProgressBar fraction={progress / target} accessibilityLabel={name} />
          <AppText variant="bodySmall" color="textTertiary" align="center" isNumeric>
            {t('progress.countOfTotal', { value: progress, total: target })}
          </AppText>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  unlocked: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.sm },
  progress: { gap: spacing.sm, paddingTop: spacing.sm },
});
