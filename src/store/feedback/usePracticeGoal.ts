import { skipToken } from '@reduxjs/toolkit/query/react';
import type { PracticeGoal } from '../../api/generated';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import { useGetPracticeGoalQuery } from '../api/feedbackApi';
import { useCurrentUser } from '../hooks';

/** Null for a guest, without a goal, and until the goal has loaded. */
export function usePracticeGoal(): PracticeGoal | null {
  const language = useAppLanguage();
  const user = useCurrentUser();
  const { data } = useGetPracticeGoalQuery(user ? { language } : skipToken);
  return (user && data?.goal) ?? null;
}
