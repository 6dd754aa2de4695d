const XP_PER_SQUARED_LEVEL = 100;

export function calculateLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_PER_SQUARED_LEVEL)) + 1;
}

export function getLevelStartXp(level: number): number {
  return (level - 1) ** 2 * XP_PER_SQUARED_LEVEL;
}
