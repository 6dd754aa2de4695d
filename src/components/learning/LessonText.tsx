import type { Figures } from '../../domain/learning/figures';
import type { LessonTextKey } from '../../domain/learning/lesson';
import { AppText, type AppTextProps } from '../common';
import { useLessonText } from './useLessonText';

// A control character, which no translation or formatted number contains.
const FIGURE_DELIMITER = '\u001f';

type LessonTextProps = Omit<AppTextProps, 'children'> & { textKey: LessonTextKey; figures: Figures };

/** A sentence in the secondary color, with its figures emphasized. */
export function LessonText({ textKey, figures, variant, ...textProps }: LessonTextProps) {
  const { translateText, formatFigure } = useLessonText(figures);
  const parts = translateText(
    textKey,
    (figure) => FIGURE_DELIMITER + formatFigure(figure) + FIGURE_DELIMITER,
  ).split(FIGURE_DELIMITER);
  return (
    <AppText variant={variant} weight="regular" color="textSecondary" {...textProps}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant={variant} weight="semibold">
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}
