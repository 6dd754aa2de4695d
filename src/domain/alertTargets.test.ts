import { calculateDistancePct, calculatePresetTarget, isPastTarget } from './alertTargets';

it.each([
  ['above', '69999.99', false],
  ['above', '70000', true],
  ['below', '70000', true],
  ['below', '70000.01', false],
] as const)('isPastTarget for %s 70000 at price %s is %s', (direction, priceUsd, expected) => {
  expect(isPastTarget({ direction, target: '70000' }, priceUsd)).toBe(expected);
});

it('measures the distance relative to the current price, in either direction', () => {
  expect(calculateDistancePct('110', '100')).toBeCloseTo(10);
  expect(calculateDistancePct('75', '100')).toBeCloseTo(25);
});

it.each([
  ['96412.5', 5, '101230'],
  ['0.000000000172', -10, '0.0000000001548'],
])(
  'the preset for price %s and %d%% has five significant digits and no exponent',
  (priceUsd, changePct, expected) => {
    expect(calculatePresetTarget(priceUsd, changePct)).toBe(expected);
  },
);
