import { useTranslation } from 'react-i18next';
import type { Figure, Figures } from '../../domain/learning/figures';
import type { LessonTextKey } from '../../domain/learning/lesson';
import { createFigureFormatter } from '../../domain/learning/formatFigure';
import { useFormatters } from '../../i18n/useFormatters';

/** Translates from the lessons' catalog, with `figures` in the placeholders. The first call loads that catalog. */
export function useLessonText(figures: Figures = {}) {
  const { i18n } = useTranslation();
  // The backend is synchronous. Left to useTranslation, the load would follow a first render of raw keys.
  if (!i18n.hasResourceBundle(i18n.language, 'lessons')) void i18n.loadNamespaces('lessons');
  const { t } = useTranslation('lessons');
  const formatFigure = createFigureFormatter(useFormatters());

  function translateText(
    key: LessonTextKey,
    renderFigure: (figure: Figure) => string = formatFigure,
  ): string {
    const texts = Object.entries(figures).map(([name, figure]) => [name, renderFigure(figure)] as const);
    return t(key, { replace: Object.fromEntries(texts) });
  }

  return { t, translateText, formatFigure };
}
