import type { ParseKeys } from 'i18next';
import type { ColorName } from '../../theme';
import type { Figure, Figures } from './figures';

export type LessonTextKey = ParseKeys<'lessons'>;

export type CardKey = 'concept' | 'example' | 'picture' | 'takeaway';

export const QUESTION_KEYS = ['question1', 'question2'] as const;
export type QuestionKey = (typeof QUESTION_KEYS)[number];

export const OPTION_KEYS = ['a', 'b', 'c'] as const;
export type OptionKey = (typeof OPTION_KEYS)[number];

export interface LabeledFigure {
  labelKey: LessonTextKey;
  figure: Figure;
  color?: ColorName;
}

export interface BarDrawing {
  kind: 'bars';
  /** The magnitude of a bar of full height. */
  maxValue: number;
  bars: Required<LabeledFigure>[];
}

export type Point = [x: number, y: number];

export interface LineDrawing {
  kind: 'lines';
  valueRange: [min: number, max: number];
  /** `figure` is shown in the legend. */
  series: (Required<LabeledFigure> & {
    points: Point[];
    /** Drawn faintly, for the time in which the user does not hold the coin. */
    inactivePoints?: Point[];
    marker?: Point;
  })[];
  /** A dashed horizontal line at `figure.value`. */
  level: Required<LabeledFigure>;
}

export interface CandleDrawing {
  kind: 'candle';
  /** The whole period, of which `elapsedPrices` is the start. */
  prices: number[];
  elapsedPrices: number[];
  candle: Record<'open' | 'high' | 'low' | 'close', number>;
}

export interface GridDrawing {
  kind: 'grid';
  columnCount: number;
  /** Row by row; true for a highlighted cell. */
  cells: boolean[];
  highlighted: Required<LabeledFigure>;
  remaining: Required<LabeledFigure>;
}

export type Drawing = BarDrawing | LineDrawing | CandleDrawing | GridDrawing;

export interface LessonPicture {
  slider: { min: number; max: number; step: number; initialValue: number; format: Figure['format'] };
  /** `figures` fill the caption, in addition to the lesson's own. */
  calculate(sliderValue: number): { drawing: Drawing; figures: Figures };
}

/** A lesson's texts are under `lesson.<id>` in `i18n/locales/lessons/`. */
export interface Lesson {
  cardOrder: CardKey[];
  figures: Figures;
  exampleRows: LabeledFigure[];
  picture: LessonPicture;
  correctOptions: Record<QuestionKey, OptionKey>;
}
