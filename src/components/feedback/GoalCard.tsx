import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toNonBreaking } from '../../i18n/text';
import { useFormatters } from '../../i18n/useFormatters';
import { usePracticeGoal } from '../../store/feedback/usePracticeGoal';
import { Card, IconTile, ListRow, useIsNarrowLayout } from '../common';
import { GoalSheet } from './GoalSheet';

/** The user's goal with the number of its trades that have closed. Renders nothing without a goal. */
export function GoalCard() {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const goal = usePracticeGoal();
  const isNarrow = useIsNarrowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!goal) return null;

  return (
    <Card variant="list" testID="goal-card">
      <ListRow
        leading={!isNarrow && <IconTile icon={Target} />}
        title={t('goal.named', { title: goal.title })}
        subtitle={
          goal.status === 'in_progress'
            ? t('goal.source', { date: toNonBreaking(formatDayMonth(goal.feedbackCreatedAt)) })
            : t('goal.finished')
        }
        value={`${goal.results.length}/${goal.tradeCount}`}
        valueColor="accent"
        hasDivider={false}
        onPress={() => setIsSheetOpen(true)}
      />
      <GoalSheet goal={goal} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}
