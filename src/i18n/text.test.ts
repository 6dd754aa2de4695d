import { foldForSearch, toUpperCaseIn } from './text';

it.each(['BİTCOİN', 'bıtcoın', 'BITCOIN', ' Bítcoin ', 'Bit\u200bcoin'])('folds "%s" to bitcoin', (text) => {
  expect(foldForSearch(text)).toBe('bitcoin');
});

it('upper-cases dotted and dotless i by the language', () => {
  expect(toUpperCaseIn('izleme varlık', 'tr')).toBe('İZLEME VARLIK');
  expect(toUpperCaseIn('live', 'en')).toBe('LIVE');
});
