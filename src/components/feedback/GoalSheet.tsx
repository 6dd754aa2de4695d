import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeGoal } from '../../api/generated';
import { useDeletePracticeGoalMutation } from '../../store/api/feedbackApi';
import { AppText, Button, ConfirmDialog, Sheet, showErrorToast, useOnlineGuard } from '../common';
import { GoalResults } from './GoalResults';
import { useOpenFeedback } from './useOpenFeedback';

type GoalSheetProps = { goal: PracticeGoal; isOpen: boolean; onClose: () => void };

export function GoalSheet({ goal, isOpen, onClose }: GoalSheetProps) {
  const { t } = useTranslation();
  const checkOnline = useOnlineGuard();
  const openFeedback = useOpenFeedback();
  const [deleteGoal, { isLoading }] = useDeletePracticeGoalMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestGrade() {
    onClose();
    openFeedback();
  }

  function openConfirmation() {
    if (!checkOnline(t('goal.offline'))) return;
    onClose();
    setIsConfirming(true);
  }

  async function endGoal() {
    const { error } = await deleteGoal();
    setIsConfirming(false);
    if (error) showErrorToast(error, t);
  }

  return (
    <>
      <Sheet title={t('goal.title')} isOpen={isOpen} onClose={onClose}>
        <AppText variant="heading">{goal.title}</AppText>
        <GoalResults progress={goal} />
        <AppText color="textSecondary">{t('goal.rules')}</AppText>
        {goal.status !== 'in_progress' && (
          <Button label={t('goal.grade')} icon={Sparkles} onPress={requestGrade} />
        )}
        <Button label={t('goal.end')} variant="secondary" onPress={openConfirmation} />
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('goal.end')}
        message={t('goal.endMessage')}
        confirmLabel={t('goal.end')}
        isDestructive
        isLoading={isLoading}
        onConfirm={() => void endGoal()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
