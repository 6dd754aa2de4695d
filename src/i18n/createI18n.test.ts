import { createI18n } from './createI18n';

const mockLoadedLanguages: string[] = [];

jest.mock('./locales/lessons/en.json', () => {
  mockLoadedLanguages.push('en');
  return {};
});
jest.mock('./locales/lessons/de.json', () => {
  mockLoadedLanguages.push('de');
  return {};
});

it('evaluates no lesson catalog at start', () => {
  createI18n('de');

  expect(mockLoadedLanguages).toEqual([]);
});

it('evaluates the lesson catalog of the active language only, synchronously', () => {
  void createI18n('de').loadNamespaces('lessons');

  expect(mockLoadedLanguages).toEqual(['de']);
});
