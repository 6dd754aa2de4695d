import { foldForSearch, joinDetails, toNonBreaking, toUpperCaseIn } from './text';

it.each(['BİTCOİN', 'bıtcoın', 'BITCOIN', ' Bítcoin ', 'Bit\u200bcoin'])('folds "%s" to bitcoin', (text) => {
  expect(foldForSearch(text)).toBe('bitcoin');
});

it('upper-cases dotted and dotless i by the language', () => {
  expect(toUpperCaseIn('izleme varlık', 'tr')).toBe('İZLEME VARLIK');
  expect(toUpperCaseIn('live', 'en')).toBe('LIVE');
});

it('joins the present details, and allows a line break only after a dot', () => {
  expect(joinDetails(['Wire', false, toNonBreaking('2 days ago'), null])).toBe(
    'Wire\u00a0· 2\u00a0days\u00a0ago',
  );
});
