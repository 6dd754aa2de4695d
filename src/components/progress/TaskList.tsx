import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Rewind from 'lucide-react-native/icons/rewind';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyTask, TaskType } from '../../api/generated';
import { sizes, spacing } from '../../theme';
import { AppText, Card, IconTile, ProgressBar, SectionHeader, Touchable, useIsNarrowLayout } from '../common';
import { useRemainingTime } from './useRemainingTime';

const TASK_ICONS = {
  check_watchlist: Star,
  read_news: Newspaper,
  make_trade: ArrowRightLeft,
  close_profit: TrendingUp,
  plan_trade: ShieldCheck,
  finish_lesson: BookOpen,
  finish_replay: Rewind,
};

type TaskListProps = { tasks: DailyTask[]; endsAt: string; onSelect: (type: TaskType) => void };

export function TaskList({ tasks, endsAt, onSelect }: TaskListProps) {
  const { t } = useTranslation();
  const remainingTime = useRemainingTime(endsAt);
  return (
    <>
      <SectionHeader
        title={t('progress.tasks.title')}
        caption={remainingTime ? t('progress.tasks.newIn', { duration: remainingTime }) : undefined}
      />
      <Card variant="list" style={styles.card}>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} onPress={() => onSelect(task.type)} />
        ))}
      </Card>
    </>
  );
}

function TaskRow({ task, onPress }: { task: DailyTask; onPress: () => void }) {
  const { t } = useTranslation();
  const { type, progress, target, xpReward, done } = task;
  const goal = t(`progress.taskGoal.${type}`, { count: target });
  const reward = t('progress.xpGain', { xp: xpReward });
  const status = done
    ? t('progress.celebration.task')
    : t('progress.countOfTotal', { value: progress, total: target });
  const color = done ? 'positive' : 'accent';
  const isNarrow = useIsNarrowLayout();
  const goalText = (
    <AppText weight="medium" style={!isNarrow && styles.growing}>
      {goal}
    </AppText>
  );
  const countText = (
    <AppText variant="bodySmall" color="textTertiary" isNumeric>{`${progress}/${target}`}</AppText>
  );
  const rewardText = (
    <AppText variant="bodySmall" weight="semibold" color={color} isNumeric>
      {reward}
    </AppText>
  );
  const bar = <ProgressBar fraction={progress / target} color={color} accessibilityLabel={goal} />;
  return (
    <Touchable
      accessibilityLabel={[goal, status, reward].join(', ')}
      onPress={onPress}
      style={styles.row}
      testID={`task-${type}`}
    >
      <IconTile icon={done ? Check : TASK_ICONS[type]} color={color} />
      {isNarrow ? (
        <View style={styles.body}>
          {goalText}
          <View style={styles.figures}>
            <View style={styles.growing}>{bar}</View>
            {countText}
            {rewardText}
          </View>
        </View>
      ) : (
        <>
          <View style={styles.body}>
            <View style={styles.texts}>
              {goalText}
              {countText}
            </View>
            {bar}
          </View>
          {rewardText}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
  row: {
    minHeight: sizes.listRow - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, gap: 6 },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  growing: { flex: 1 },
});
