import { DAY_MS } from '../../src/durations.js';

const OCTAVE_COUNT = 14;
const SHORTEST_PERIOD_MS = 20_000;
const MAX_AMPLITUDE_PERIOD_DAYS = 120;
// The end-to-end tests pass their start time, so that every run sees the same market.
const TIME_ORIGIN_MS = Number(process.env.SIMULATION_ORIGIN_MS ?? 0);

// An amplitude proportional to the square root of the period imitates a random walk; the cap bounds its drift.
const OCTAVES = Array.from({ length: OCTAVE_COUNT }, (_, index) => {
  const periodMs = SHORTEST_PERIOD_MS * 3 ** index;
  return { periodMs, amplitude: Math.sqrt(Math.min(periodMs / DAY_MS, MAX_AMPLITUDE_PERIOD_DAYS)) };
});

/** A uniform value in [0, 1) that depends only on the two integers. */
export function hashToUnit(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** From -1 to 1, linear between random values one `periodMs` apart. */
export function sampleValueNoise(seed: number, timeMs: number, periodMs: number): number {
  const position = (timeMs - TIME_ORIGIN_MS) / periodMs + hashToUnit(seed, -1);
  const index = Math.floor(position);
  const fraction = position - index;
  return 2 * (hashToUnit(seed, index) * (1 - fraction) + hashToUnit(seed, index + 1) * fraction) - 1;
}

/** A bounded walk whose change over one day has a standard deviation near 1. */
export function sampleRandomWalk(seed: number, timeMs: number): number {
  let value = 0;
  let octaveSeed = seed * OCTAVE_COUNT;
  for (const { periodMs, amplitude } of OCTAVES)
    value += amplitude * sampleValueNoise(octaveSeed++, timeMs, periodMs);
  return value;
}
