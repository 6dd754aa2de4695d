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

it('loads only the active catalog', () => {
  expect(Object.keys(createI18n('tr').store.data)).toEqual(['tr']);
});

it('loads another catalog when the language changes', async () => {
  const i18n = createI18n('en');
  await i18n.changeLanguage('de');
  expect(i18n.t('common.save')).toBe('Speichern');
});
