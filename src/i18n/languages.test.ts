import { createI18n } from './createI18n';
import { resolveLanguage } from './languages';

it.each([
  [['pt-PT'], 'pt'],
  [['de_AT', 'en-US'], 'de'],
  [['ja-JP', 'tr-TR', 'en-US'], 'tr'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

it('evaluates only the active catalog', () => {
  const loadEnglish = jest.fn(() => ({}));
  jest.isolateModules(() => {
    jest.doMock('./locales/en.json', loadEnglish);
    const i18n = jest.requireActual('./createI18n').createI18n('tr');
    expect(i18n.t('common.save')).toBe('Kaydet');
  });
  jest.dontMock('./locales/en.json');
  expect(loadEnglish).not.toHaveBeenCalled();
});

it('loads another catalog when the language changes', async () => {
  const i18n = createI18n('en');
  await i18n.changeLanguage('de');
  expect(i18n.t('common.save')).toBe('Speichern');
});
