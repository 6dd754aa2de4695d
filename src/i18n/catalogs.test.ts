import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, type Language } from './languages';

type CatalogNode = string | { [key: string]: CatalogNode };

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(node: CatalogNode, keyParts: string[] = []): [string, string][] {
  if (typeof node === 'string') return [[keyParts.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenCatalog(child, [...keyParts, key]));
}

function readCatalog(directory: string, language: Language): Map<string, string> {
  const json = readFileSync(path.join(__dirname, directory, `${language}.json`), 'utf8');
  return new Map(flattenCatalog(JSON.parse(json) as CatalogNode));
}

function readSources(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('.test.'))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

const listPlaceholders = (text = '') => [...new Set(text.match(/{{.*?}}/g))].sort().join();

describe.each(['locales', 'locales/lessons'])('%s', (directory) => {
  const english = readCatalog(directory, 'en');
  const baseKeys = [...new Set([...english.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];

  describe.each(LANGUAGES)('the %s catalog', (language) => {
    const catalog = readCatalog(directory, language);

    it('has exactly the English keys, each plural in the forms of its language', () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
      const expectedKeys = baseKeys.flatMap((key) =>
        english.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
      );
      expect([...catalog.keys()].sort()).toEqual(expectedKeys.sort());
    });

    it('has the placeholders of the English text', () => {
      const mismatches = [...catalog].filter(
        ([key, text]) =>
          listPlaceholders(text) !== listPlaceholders(english.get(key.replace(/_many$/, '_other'))),
      );
      expect(mismatches).toEqual([]);
    });

    it('has no blank text', () => {
      expect([...catalog].filter(([, text]) => text.trim() === '')).toEqual([]);
    });
  });

  it('puts no suffix on a placeholder in Turkish, where it would depend on the value', () => {
    expect([...readCatalog(directory, 'tr')].filter(([, text]) => /\}\}['’]?\p{Ll}/u.test(text))).toEqual([]);
  });

  it('uses every key in the source, literally or through a template', () => {
    const sources = readSources();
    const literals = new Set(sources.match(/(?<=['"`])\w+(\.\w+)+(?=['"`])/g));
    const templates = (sources.match(/(?<=`)\w+\.[\w.]*(\${[^`]*?}[\w.]*)+(?=`)/g) ?? []).map(
      (template) => new RegExp(`^${template.replace(/\${.*?}/g, '[\\w-]+').replaceAll('.', '\\.')}$`),
    );
    expect(
      baseKeys.filter((key) => !literals.has(key) && !templates.some((template) => template.test(key))),
    ).toEqual([]);
  });
});
