import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfYear } from 'date-fns/startOfYear';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Interval } from './scales';

const TICK_UNITS = [
  {
    unit: 'minute',
    unitMs: millisecondsInMinute,
    steps: [1, 2, 5, 15, 30],
    floorTime: startOfHour,
    addUnits: addMinutes,
  },
  {
    unit: 'hour',
    unitMs: millisecondsInHour,
    steps: [1, 2, 3, 6, 8, 12],
    floorTime: startOfDay,
    addUnits: addHours,
  },
  {
    unit: 'day',
    unitMs: millisecondsInDay,
    steps: [1, 2, 3, 7, 10, 15],
    floorTime: startOfDay,
    addUnits: addDays,
  },
  {
    unit: 'month',
    unitMs: 30 * millisecondsInDay,
    steps: [1, 2, 3, 4, 6],
    floorTime: startOfYear,
    addUnits: addMonths,
  },
] as const;

type TimeTick = { timeMs: number; unit: (typeof TICK_UNITS)[number]['unit'] };

/** Round local times within the domain, at least `minStepMs` apart. */
export function calculateTimeTicks([startMs, endMs]: Interval, minStepMs: number): TimeTick[] {
  for (const { unit, unitMs, steps, floorTime, addUnits } of TICK_UNITS) {
    const step = steps.find((candidate) => candidate * unitMs >= minStepMs);
    if (!step) continue;
    const ticks: TimeTick[] = [];
    for (let time = floorTime(startMs); time.getTime() <= endMs; time = addUnits(time, step)) {
      if (time.getTime() >= startMs) ticks.push({ timeMs: time.getTime(), unit });
    }
    return ticks;
  }
  return [];
}
