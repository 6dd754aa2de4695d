import type { Achievement } from '../api/generated';

const getUnlockTimeMs = ({ unlockedAt }: Achievement) => Date.parse(unlockedAt ?? '');
const getFraction = ({ progress, target }: Achievement) => progress / target;

/** `unlocked` is newest first, and `locked` is closest to its target first. */
export function groupAchievements(achievements: Achievement[]) {
  return {
    unlocked: achievements
      .filter(({ unlockedAt }) => unlockedAt)
      .sort((first, second) => getUnlockTimeMs(second) - getUnlockTimeMs(first)),
    locked: achievements
      .filter(({ unlockedAt }) => !unlockedAt)
      .sort((first, second) => getFraction(second) - getFraction(first)),
  };
}
