import type { LessonId } from '../../api/generated';

export const LESSON_GROUPS = [
  { id: 'basics', lessonIds: ['market_cap', 'candles', 'volatility', 'scams'] },
  { id: 'risk', lessonIds: ['loss_asymmetry', 'stop_loss', 'position_size', 'reward_risk'] },
  { id: 'psychology', lessonIds: ['disposition_effect', 'chasing', 'revenge_trading', 'luck_or_skill'] },
] as const satisfies { id: string; lessonIds: LessonId[] }[];

export const LESSON_IDS: LessonId[] = LESSON_GROUPS.flatMap(({ lessonIds }) => lessonIds);

/** The first unfinished lesson after `currentId`, wrapping around at the end. Undefined when all are finished. */
export function findNextLessonId(finishedIds: LessonId[], currentId?: LessonId): LessonId | undefined {
  const startIndex = currentId ? LESSON_IDS.indexOf(currentId) + 1 : 0;
  return [...LESSON_IDS.slice(startIndex), ...LESSON_IDS].find((id) => !finishedIds.includes(id));
}
