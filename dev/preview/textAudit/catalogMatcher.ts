import { createI18n } from '../../../src/i18n/createI18n';
import type { Language } from '../../../src/i18n/languages';

const PLACEHOLDER = /\{\{.*?\}\}/;
const TEXT_PLACEHOLDER =
  /\{\{(band|email|league|license|name|query|search|side|source|symbols?|text|unit|weekday)\}\}/;

type Catalog = { [key: string]: string | Catalog };

function listTemplates(catalog: Catalog): string[] {
  return Object.values(catalog).flatMap((value) =>
    typeof value === 'string' ? value : listTemplates(value),
  );
}

/** A placeholder that is not a TEXT_PLACEHOLDER must hold a digit, or "{{count}} Coin" would match "USD Coin". */
function toPatternSource(part: string): string {
  if (TEXT_PLACEHOLDER.test(part)) return '.{1,24}';
  if (PLACEHOLDER.test(part)) return '.{0,12}\\d.{0,16}';
  return part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function toPattern(template: string): RegExp {
  const parts = template.split(/(\{\{.*?\}\})/);
  return new RegExp(`^${parts.map(toPatternSource).join('')}$`, 's');
}

/** Distinguishes the app's own text from data, such as a coin's name or a headline, which may be truncated by design. */
export function createCatalogMatcher(language: Language) {
  const i18n = createI18n(language);
  void i18n.loadNamespaces('lessons');
  const catalog = i18n.getResourceBundle(language, 'translation') as Catalog;
  const lessonCatalog = i18n.getResourceBundle(language, 'lessons') as Catalog;
  const templates = listTemplates({ catalog, lessonCatalog });
  const fixedTexts = new Set([
    ...templates.filter((template) => !PLACEHOLDER.test(template)),
    // A lesson emphasizes its figures, so each part between two placeholders is a text node of its own.
    ...listTemplates(lessonCatalog).flatMap((template) => template.split(PLACEHOLDER)),
  ]);
  // A template with hardly any letters of its own, such as "{{value}}K", would match data too.
  const patterns = templates
    .filter(
      (template) => PLACEHOLDER.test(template) && /\p{L}{3}/u.test(template.split(PLACEHOLDER).join(' ')),
    )
    .map(toPattern);
  const rawKeyPattern = new RegExp(
    `(^|\\s)(${Object.keys({ ...catalog, ...lessonCatalog }).join('|')})\\.[a-z]\\w*(?![\\w.]*\\.(com|test)\\b)|\\{\\{`,
  );

  return {
    isInterfaceText: (text: string) => fixedTexts.has(text) || patterns.some((pattern) => pattern.test(text)),
    hasRawKey: (text: string) => rawKeyPattern.test(text),
  };
}
