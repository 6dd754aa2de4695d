import { calculateChangePct } from '../../changePct';
import { toPercent, toSignedPercent, toUsdt } from '../figures';
import type { Lesson } from '../lesson';
import { applyChange } from '../percentages';

const BALANCE_USDT = 50_000;
const EXAMPLE_USDT = 1_000;
const EXAMPLE_CHANGE_PCT = 20;
const SMALL_LOSS_PCT = 10;
const HALF_PCT = 50;
const QUESTION_LOSS_PCT = 75;

const calculateRecoveryPct = (lossPct: number) => calculateChangePct(100 - lossPct, 100);

const afterLossUsdt = applyChange(EXAMPLE_USDT, -EXAMPLE_CHANGE_PCT);
const afterRiseUsdt = applyChange(EXAMPLE_USDT, HALF_PCT);

export const lossAsymmetryLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    amount: toUsdt(EXAMPLE_USDT),
    change: toPercent(EXAMPLE_CHANGE_PCT),
    recovery: toPercent(calculateRecoveryPct(EXAMPLE_CHANGE_PCT)),
    balance: toUsdt(BALANCE_USDT),
    smallLoss: toPercent(SMALL_LOSS_PCT),
    smallRecovery: toPercent(calculateRecoveryPct(SMALL_LOSS_PCT)),
    half: toPercent(HALF_PCT),
    halfRecovery: toPercent(calculateRecoveryPct(HALF_PCT)),
    questionLoss: toPercent(QUESTION_LOSS_PCT),
    questionRemainder: toUsdt(applyChange(EXAMPLE_USDT, -QUESTION_LOSS_PCT)),
    questionRecovery: toPercent(calculateRecoveryPct(QUESTION_LOSS_PCT)),
    doubledRemainder: toUsdt(2 * applyChange(EXAMPLE_USDT, -QUESTION_LOSS_PCT)),
    afterRise: toUsdt(afterRiseUsdt),
    afterRiseAndFall: toUsdt(applyChange(afterRiseUsdt, -HALF_PCT)),
    afterFall: toUsdt(applyChange(EXAMPLE_USDT, -HALF_PCT)),
  },
  exampleRows: [
    { labelKey: 'label.start', figure: toUsdt(EXAMPLE_USDT) },
    { labelKey: 'label.afterLoss', figure: toUsdt(afterLossUsdt), color: 'negative' },
    { labelKey: 'label.afterGain', figure: toUsdt(applyChange(afterLossUsdt, EXAMPLE_CHANGE_PCT)) },
  ],
  picture: {
    slider: { min: 5, max: 90, step: 5, initialValue: HALF_PCT, format: 'percent' },
    calculate(lossPct) {
      const recoveryPct = calculateRecoveryPct(lossPct);
      return {
        figures: { remainder: toUsdt(applyChange(BALANCE_USDT, -lossPct)) },
        drawing: {
          kind: 'bars',
          maxValue: Math.max(100, recoveryPct),
          bars: [
            { labelKey: 'label.youLose', figure: toSignedPercent(-lossPct), color: 'negative' },
            { labelKey: 'label.youNeed', figure: toSignedPercent(recoveryPct), color: 'positive' },
          ],
        },
      };
    },
  },
  correctOptions: { question1: 'c', question2: 'b' },
};
