import { expect, it } from 'vitest';
import cases from '../test/fixtures/maxDrawdownCases.json' with { type: 'json' };
import { calculateMaxDrawdownPct } from './maxDrawdown.js';

it.each(cases)('is $expectedPct% for $name', ({ values, expectedPct }) => {
  expect(calculateMaxDrawdownPct(values)).toBe(expectedPct);
});
