import { randomLcg } from 'd3-random';
import { toNumber, toSignedPercent } from '../figures';
import type { Lesson } from '../lesson';

const MAX_ROUND_COUNT = 9;
const PERSON_COUNT = 2 ** MAX_ROUND_COUNT;
const EXAMPLE_ROUND_COUNT = 5;
const SHUFFLE_SEED = 0.5;

const countExpectedWinners = (roundCount: number) => PERSON_COUNT / 2 ** roundCount;

// A fixed random order scatters the winners, and makes each round's winners a subset of the previous round's.
const generateRandom = randomLcg(SHUFFLE_SEED);
const shuffledRanks = Array.from({ length: PERSON_COUNT }, (_, rank) => ({ rank, sortKey: generateRandom() }))
  .sort((first, second) => first.sortKey - second.sortKey)
  .map(({ rank }) => rank);

export const luckOrSkillLesson: Lesson = {
  cardOrder: ['concept', 'example', 'picture', 'takeaway'],
  figures: {
    personCount: toNumber(PERSON_COUNT),
    roundCount: toNumber(EXAMPLE_ROUND_COUNT),
    winnerCount: toNumber(countExpectedWinners(EXAMPLE_ROUND_COUNT)),
    oddsDenominator: toNumber(2 ** EXAMPLE_ROUND_COUNT),
    ownReturn: toSignedPercent(20),
    holdingReturn: toSignedPercent(35),
  },
  exampleRows: [
    { labelKey: 'label.start', figure: toNumber(PERSON_COUNT) },
    { labelKey: 'label.rightOnce', figure: toNumber(countExpectedWinners(1)) },
    {
      labelKey: 'label.rightInARow',
      figure: toNumber(countExpectedWinners(EXAMPLE_ROUND_COUNT)),
      color: 'accent',
    },
  ],
  picture: {
    slider: { min: 1, max: MAX_ROUND_COUNT, step: 1, initialValue: 3, format: 'number' },
    calculate(roundCount) {
      const winnerCount = countExpectedWinners(roundCount);
      return {
        figures: { remainingCount: toNumber(winnerCount) },
        drawing: {
          kind: 'grid',
          columnCount: 32,
          cells: shuffledRanks.map((rank) => rank < winnerCount),
          highlighted: { labelKey: 'label.alwaysRight', figure: toNumber(winnerCount), color: 'accent' },
          remaining: {
            labelKey: 'label.others',
            figure: toNumber(PERSON_COUNT - winnerCount),
            color: 'controlTrack',
          },
        },
      };
    },
  },
  correctOptions: { question1: 'a', question2: 'b' },
};
