import { shortenQuantity } from './shortenQuantity';

it.each([
  ['0.14753873', '0.147538'],
  ['0.00001666', '0.00001666'],
  ['3362.88939456', '3362.88'],
  ['120685493603668.83900555', '120685493603668'],
])('shortens %s to %s at 6 significant digits', (quantity, expected) => {
  expect(shortenQuantity(quantity, 6)).toBe(expected);
});
