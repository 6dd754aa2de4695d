import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { translateError } from '../../api/apiError';
import type { Finding } from '../../api/generated';
import { useSetPracticeGoalMutation } from '../../store/api/feedbackApi';
import { usePracticeGoal } from '../../store/feedback/usePracticeGoal';
import { AppText, Button, ConfirmDialog, showToast, useOnlineGuard } from '../common';
import { GoalSheet } from './GoalSheet';

type SetGoalButtonProps = { feedbackId: string; finding: Finding; style?: StyleProp<ViewStyle> };

/** Makes `finding` the user's goal after a confirmation, or opens that goal if it is the current one. */
export function SetGoalButton({ feedbackId, finding, style }: SetGoalButtonProps) {
  const { t } = useTranslation();
  const checkOnline = useOnlineGuard();
  const goal = usePracticeGoal();
  const [setGoal, { isLoading, error, reset }] = useSetPracticeGoalMutation();
  const [openOverlay, setOpenOverlay] = useState<'confirmation' | 'goal' | null>(null);
  const isCurrentGoal = goal?.rule === finding.goal.rule;

  function openConfirmation() {
    if (!checkOnline(t('goal.offline'))) return;
    reset();
    setOpenOverlay('confirmation');
  }

  async function startGoal() {
    const { data } = await setGoal({ feedbackId, code: finding.code });
    if (!data) return;
    setOpenOverlay(null);
    showToast({ tone: 'success', message: t('goal.started') });
  }

  return (
    <>
      {isCurrentGoal ? (
        <Button
          label={t('goal.title')}
          icon={Check}
          variant="secondary"
          onPress={() => setOpenOverlay('goal')}
          style={style}
        />
      ) : (
        <Button label={t('goal.practice')} onPress={openConfirmation} style={style} />
      )}
      {isCurrentGoal && (
        <GoalSheet goal={goal} isOpen={openOverlay === 'goal'} onClose={() => setOpenOverlay(null)} />
      )}
      <ConfirmDialog
        // After a lost response the refetched goal shows that the request succeeded.
        isOpen={openOverlay === 'confirmation' && !isCurrentGoal}
        title={finding.goal.title}
        message={t('goal.rules')}
        confirmLabel={t('goal.start')}
        isLoading={isLoading}
        onConfirm={() => void startGoal()}
        onCancel={() => setOpenOverlay(null)}
      >
        {goal && <AppText color="accent">{t('goal.replaces', { title: goal.title })}</AppText>}
        {error && (
          <AppText color="negative" role="alert">
            {translateError(error, t)}
          </AppText>
        )}
      </ConfirmDialog>
    </>
  );
}
