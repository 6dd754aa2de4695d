import cases from '../../../server/test/fixtures/maxDrawdownCases.json';
import { calculateMaxDrawdownPct } from './maxDrawdown';

it.each(cases)('is $expectedPct% for $name', ({ values, expectedPct }) => {
  expect(calculateMaxDrawdownPct(values)).toBe(expectedPct);
});
