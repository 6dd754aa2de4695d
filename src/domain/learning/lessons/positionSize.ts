import { toNumber, toPercent, toUsdt } from '../figures';
import type { Lesson } from '../lesson';
import { applyChange, calculateShare } from '../percentages';

const BALANCE_USDT = 50_000;
const RISK_PCT = 1;
const LARGE_RISK_PCT = 10;
const STOP_DISTANCE_PCT = 5;
const MIN_STOP_DISTANCE_PCT = 4;
const LOSS_COUNT = 10;
const QUESTION_RISK_USDT = 100;
const QUESTION_STOP_DISTANCE_PCT = 10;
const QUESTION_LARGE_BUY_USDT = 10_000;

const riskUsdt = calculateShare(BALANCE_USDT, RISK_PCT);

const calculateBuy = (lossUsdt: number, stopDistancePct: number) =>
  toUsdt((100 * lossUsdt) / stopDistancePct);
const calculateStreakLoss = (riskPct: number) => toPercent(100 - applyChange(100, -riskPct, LOSS_COUNT));
const calculateQuestionLoss = (buyUsdt: number) =>
  toUsdt(calculateShare(buyUsdt, QUESTION_STOP_DISTANCE_PCT));

export const positionSizeLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    balance: toUsdt(BALANCE_USDT),
    riskShare: toPercent(RISK_PCT),
    risk: toUsdt(riskUsdt),
    stopDistance: toPercent(STOP_DISTANCE_PCT),
    buy: calculateBuy(riskUsdt, STOP_DISTANCE_PCT),
    lossCount: toNumber(LOSS_COUNT),
    streakLoss: calculateStreakLoss(RISK_PCT),
    largeRiskShare: toPercent(LARGE_RISK_PCT),
    largeStreakLoss: calculateStreakLoss(LARGE_RISK_PCT),
    questionRisk: toUsdt(QUESTION_RISK_USDT),
    questionDistance: toPercent(QUESTION_STOP_DISTANCE_PCT),
    questionBuy: calculateBuy(QUESTION_RISK_USDT, QUESTION_STOP_DISTANCE_PCT),
    smallBuyLoss: calculateQuestionLoss(QUESTION_RISK_USDT),
    largeBuy: toUsdt(QUESTION_LARGE_BUY_USDT),
    largeBuyLoss: calculateQuestionLoss(QUESTION_LARGE_BUY_USDT),
  },
  exampleRows: [
    { labelKey: 'label.lossAtStop', figure: toUsdt(riskUsdt), color: 'negative' },
    { labelKey: 'label.stopDistance', figure: toPercent(STOP_DISTANCE_PCT) },
    { labelKey: 'label.amountToBuy', figure: calculateBuy(riskUsdt, STOP_DISTANCE_PCT), color: 'accent' },
  ],
  picture: {
    slider: {
      min: MIN_STOP_DISTANCE_PCT,
      max: 20,
      step: 1,
      initialValue: STOP_DISTANCE_PCT,
      format: 'percent',
    },
    calculate(stopDistancePct) {
      const size = calculateBuy(riskUsdt, stopDistancePct);
      return {
        figures: { size, distance: toPercent(stopDistancePct) },
        drawing: {
          kind: 'bars',
          maxValue: calculateBuy(riskUsdt, MIN_STOP_DISTANCE_PCT).value,
          bars: [
            { labelKey: 'label.amountToBuy', figure: size, color: 'accent' },
            { labelKey: 'label.lossAtStop', figure: toUsdt(riskUsdt), color: 'negative' },
          ],
        },
      };
    },
  },
  correctOptions: { question1: 'b', question2: 'a' },
};
