import {
  assignField,
  chooseCoin,
  findMissingField,
  needsCurrency,
  toggleLine,
  type ColumnFields,
} from './importAnswers';

it('replaces the earlier choice for a ticker', () => {
  const answers = { coinChoices: [{ symbol: 'TON', coinId: 'tokamak-network' }] };
  expect(chooseCoin(answers, 'TON', null).coinChoices).toEqual([{ symbol: 'TON', coinId: null }]);
});

it.each([
  [[2], 3, [2, 3]],
  [[2, 3], 3, [2]],
])('toggles the excluded lines %j at line %i', (excludedLines, line, expected) => {
  expect(toggleLine({ excludedLines }, line).excludedLines).toEqual(expected);
});

it('moves a field from the column that had it', () => {
  expect(assignField(['date', 'price', null], 2, 'price')).toEqual(['date', null, 'price']);
});

it.each<[ColumnFields, string | undefined]>([
  [['asset', 'quantity'], 'date'],
  [['date', 'quantity'], 'asset'],
  [['date', 'pair', 'quantity'], undefined],
  [['date', 'receivedQuantity', 'receivedAsset', 'sentQuantity'], 'sentAsset'],
])('finds that %j lacks %s', (fields, expected) => {
  expect(findMissingField(fields)).toBe(expected);
});

it.each<[ColumnFields, boolean]>([
  [['asset', 'total'], true],
  [['pair', 'price'], false],
  [['asset', 'quantity'], false],
])('tells whether %j needs a currency', (fields, expected) => {
  expect(needsCurrency(fields)).toBe(expected);
});
