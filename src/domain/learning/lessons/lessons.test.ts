import { range } from 'd3-array';
import { zLessonId } from '../../../api/generated/zod.gen';
import english from '../../../i18n/locales/lessons/en.json';
import { findNextLessonId, LESSON_IDS } from '../lessonIds';
import { listDrawingFigures } from '../listDrawingFigures';
import { LESSONS } from '.';

const listPlaceholders = (texts: unknown) => JSON.stringify(texts).match(/(?<={{)\w+(?=}})/g) ?? [];

function listSliderValues(lessonId) {
  const { min, max, step } = LESSONS[lessonId].picture.slider;
  return range(min, max + step / 2, step);
}

const listDrawings = (lessonId) =>
  listSliderValues(lessonId).map((value) => LESSONS[lessonId].picture.calculate(value).drawing);

it('lists the lessons of the API, in its order', () => {
  expect(LESSON_IDS).toEqual(zLessonId.options);
});

it.each(['a', 'b', 'c'])(
  'makes option %s the correct one in a quarter of the questions or more',
  (option) => {
    const correctOptions = Object.values(LESSONS).flatMap((lesson) => Object.values(lesson.correctOptions));

    expect(correctOptions.filter((correctOption) => correctOption === option).length).toBeGreaterThanOrEqual(
      6,
    );
  },
);

describe.each(LESSON_IDS)('%s', (lessonId) => {
  const { figures, exampleRows, picture } = LESSONS[lessonId];

  it('has exactly the figures that its texts name', () => {
    const { drawing, figures: pictureFigures } = picture.calculate(picture.slider.initialValue);
    const labels = [...exampleRows, ...listDrawingFigures(drawing)].map(
      ({ labelKey }) => english.label[labelKey.replace('label.', '')],
    );

    expect(new Set(listPlaceholders([english.lesson[lessonId], labels]))).toEqual(
      new Set(Object.keys({ ...figures, ...pictureFigures })),
    );
  });

  it('starts its slider on a step', () => {
    expect(listSliderValues(lessonId)).toContain(picture.slider.initialValue);
  });

  it('changes its drawing at every step of the slider', () => {
    const drawings = listDrawings(lessonId).map((drawing) => JSON.stringify(drawing));

    expect(new Set(drawings).size).toBe(drawings.length);
  });
});

const allDrawings = LESSON_IDS.flatMap(listDrawings);

it('keeps every bar within its picture', () => {
  const overflowingBars = allDrawings
    .filter(({ kind }) => kind === 'bars')
    .flatMap(({ bars, maxValue }) => bars.filter(({ figure }) => !(Math.abs(figure.value) <= maxValue)));

  expect(overflowingBars).toEqual([]);
});

it('keeps every line within its picture', () => {
  const overflowingValues = allDrawings
    .filter(({ kind }) => kind === 'lines')
    .flatMap(({ series, level, valueRange: [min, max] }) =>
      [level.figure.value, ...series.flatMap(({ points }) => points.map(([, value]) => value))].filter(
        (value) => !(value >= min && value <= max),
      ),
    );

  expect(overflowingValues).toEqual([]);
});

it('highlights as many dots as the legend says', () => {
  const mismatches = allDrawings
    .filter(({ kind }) => kind === 'grid')
    .filter(({ cells, highlighted }) => cells.filter(Boolean).length !== highlighted.figure.value);

  expect(mismatches).toEqual([]);
});

it('moves the volatile coin up on half of the days, as its text says', () => {
  const values = LESSONS.volatility.picture.calculate(5).drawing.series[0].points.map(([, value]) => value);

  expect(values.filter((value, day) => value > values[day - 1])).toHaveLength(15);
});

it('marks a stop where the price line crosses it', () => {
  // Coin B falls from 99 on day 5 to 94 on day 6, so it reaches 97 after two fifths of that day.
  expect(LESSONS.stop_loss.picture.calculate(3).drawing.series[1].marker).toEqual([5.4, 97]);
});

describe('findNextLessonId', () => {
  it('starts with the first unfinished lesson', () => {
    expect(findNextLessonId(['market_cap', 'volatility'])).toBe('candles');
  });

  it('skips finished lessons after currentId', () => {
    expect(findNextLessonId(['stop_loss', 'position_size'], 'stop_loss')).toBe('reward_risk');
  });

  it('wraps around after the last lesson', () => {
    expect(findNextLessonId(['market_cap', 'luck_or_skill'], 'luck_or_skill')).toBe('candles');
  });

  it('returns undefined when every lesson is finished', () => {
    expect(findNextLessonId(LESSON_IDS, 'candles')).toBeUndefined();
  });
});
