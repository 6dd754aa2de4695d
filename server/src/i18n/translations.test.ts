import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from './languages.js';
import { translations } from './translator.js';

const SOURCE_DIRECTORY = new URL('..', import.meta.url);

const flattenTexts = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, child]) =>
    typeof child === 'string' ? [[prefix + key, child]] : flattenTexts(child, `${prefix}${key}.`),
  );
const getPlaceholders = (text) => new Set(text.match(/{{.*?}}/g));

const englishTexts = new Map(flattenTexts(translations.en));

describe.each(LANGUAGES)('%s texts', (language) => {
  const texts = new Map(flattenTexts(translations[language]));

  it('cover the English keys, with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expandPlural = (key) =>
      key.endsWith('_other') ? pluralCategories.map((category) => key.replace(/other$/, category)) : key;
    expect(new Set(texts.keys())).toEqual(new Set([...englishTexts.keys()].flatMap(expandPlural)));
  });

  it('use the English placeholders', () => {
    for (const [key, text] of texts) {
      expect(getPlaceholders(text), key).toEqual(
        getPlaceholders(englishTexts.get(key) ?? englishTexts.get(key.replace(/many$/, 'other'))),
      );
    }
  });
});

it('has no key that the source does not use', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.ts$/.test(path))
    .map((path) => readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8'))
    .join();
  // ApiError takes a bare code, so its template `errors.${code}` is no evidence of use.
  const keyPatterns = [...source.matchAll(/`((?!errors\.)\w+\.[\w.]*\$\{.*?)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );
  const isUsed = (key) =>
    source.includes(`'${key.replace(/^errors\./, '')}'`) ||
    source.includes(`'${key}'`) ||
    keyPatterns.some((pattern) => pattern.test(key));
  expect(
    [...englishTexts.keys()].map((key) => key.replace(/_(one|other)$/, '')).filter((key) => !isUsed(key)),
  ).toEqual([]);
});
