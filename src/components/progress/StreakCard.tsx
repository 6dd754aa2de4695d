import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProgressOverview, StreakDay } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, getTint, radii, spacing, useColors } from '../../theme';
import { AppText, Card } from '../common';

export function StreakCard({
  progress: { streakDays, streakWeek, taskDate },
}: {
  progress: ProgressOverview;
}) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const hasStreak = streakDays > 0;
  const isTodayDone = streakWeek.some(({ date, done }) => date === taskDate && done);
  return (
    <Card style={styles.card} testID="streak-card">
      <View accessible style={styles.summary}>
        <Flame
          color={isTodayDone ? colors.orange : colors.orangeText}
          fill={isTodayDone ? colors.orange : 'none'}
          size={26}
        />
        <View style={styles.texts}>
          <AppText variant={hasStreak ? 'heading' : 'bodyMedium'} weight="semibold">
            {hasStreak ? formatNumber(streakDays) : t('progress.streak.start')}
          </AppText>
          <AppText variant="bodySmall" color="textTertiary">
            {hasStreak ? t('progress.streak.label', { count: streakDays }) : t('progress.streak.startHint')}
          </AppText>
        </View>
      </View>
      <View style={styles.week}>
        {streakWeek.map((day) => (
          <DayMarker key={day.date} day={day} isToday={day.date === taskDate} />
        ))}
      </View>
    </Card>
  );
}

function DayMarker({ day: { date, done }, isToday }: { day: StreakDay; isToday: boolean }) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatWeekday, formatWeekdayInitial } = useFormatters();
  const weekday = formatWeekday(date);
  return (
    <View
      accessible
      accessibilityLabel={
        done ? t('progress.streak.dayDone', { weekday }) : t('progress.streak.dayOpen', { weekday })
      }
      style={styles.day}
    >
      <View style={[styles.disc, done && styles.doneDisc, isToday && styles.todayDisc]}>
        {done && <Check color={colors.orangeText} size={13} strokeWidth={2.5} />}
      </View>
      <AppText variant="labelSmall" color={isToday ? 'textPrimary' : 'textTertiary'}>
        {formatWeekdayInitial(date)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: spacing.md },
  // The summary takes the free space of a shared line; on its own line the week spreads out instead.
  summary: { flexGrow: 100, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flexShrink: 1 },
  week: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: { alignItems: 'center', gap: spacing.xs },
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  doneDisc: { backgroundColor: getTint(colors.orange) },
  todayDisc: { borderWidth: 1, borderColor: colors.orange },
}));
