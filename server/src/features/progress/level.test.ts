import { describe, expect, it } from 'vitest';
import { calculateLevel, getLevelStartXp } from './level.js';

describe('level', () => {
  it.each([
    [0, 1],
    [99, 1],
    [100, 2],
    [399, 2],
    [400, 3],
    [1240, 4],
    [1600, 5],
  ])('of %i XP is %i', (xp, level) => {
    expect(calculateLevel(xp)).toBe(level);
    expect(getLevelStartXp(level)).toBeLessThanOrEqual(xp);
    expect(getLevelStartXp(level + 1)).toBeGreaterThan(xp);
  });
});
