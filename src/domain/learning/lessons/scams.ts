import { toPercent, toUsdt } from '../figures';
import type { Lesson } from '../lesson';
import { applyChange } from '../percentages';

const DEPOSIT_USDT = 1_000;
const PROMISED_DAILY_PCT = 1;
const HALF_YEAR_DAY_COUNT = 182;
const YEAR_DAY_COUNT = 365;

function calculatePromisedValues(dailyPct: number) {
  const calculateValue = (dayCount: number) => toUsdt(applyChange(DEPOSIT_USDT, dailyPct, dayCount));
  return [
    { labelKey: 'label.start', figure: calculateValue(0) },
    { labelKey: 'label.afterHalfYear', figure: calculateValue(HALF_YEAR_DAY_COUNT) },
    { labelKey: 'label.afterYear', figure: calculateValue(YEAR_DAY_COUNT) },
  ] as const;
}

export const scamsLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: { deposit: toUsdt(DEPOSIT_USDT), dailyProfit: toPercent(PROMISED_DAILY_PCT) },
  exampleRows: [...calculatePromisedValues(PROMISED_DAILY_PCT)],
  picture: {
    slider: { min: 0.25, max: 2, step: 0.25, initialValue: PROMISED_DAILY_PCT, format: 'percent' },
    calculate(dailyPct) {
      const [start, , afterYear] = calculatePromisedValues(dailyPct);
      const yearValue = afterYear.figure;
      return {
        figures: { yearValue },
        drawing: {
          kind: 'bars',
          maxValue: Math.max(yearValue.value, applyChange(DEPOSIT_USDT, PROMISED_DAILY_PCT, YEAR_DAY_COUNT)),
          bars: [
            { ...start, color: 'blue' },
            { ...afterYear, color: 'orange' },
          ],
        },
      };
    },
  },
  correctOptions: { question1: 'c', question2: 'b' },
};
