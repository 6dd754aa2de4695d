import { act, renderHook } from '@testing-library/react-native';
import { usePriceFlash } from './usePriceFlash';

const renderFlash = () =>
  renderHook(({ coinId, price }) => usePriceFlash(coinId, price), {
    initialProps: { coinId: 'bitcoin', price: 10 },
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [11, 'positive'],
  [9, 'negative'],
])('flashes a move from 10 to %s as %s for 320 ms', (price, expectedColor) => {
  const { result, rerender } = renderFlash();
  rerender({ coinId: 'bitcoin', price });
  expect(result.current).toBe(expectedColor);
  act(() => jest.advanceTimersByTime(320));
  expect(result.current).toBeUndefined();
});

it('does not flash when a recycled row shows another coin', () => {
  const { result, rerender } = renderFlash();
  rerender({ coinId: 'ethereum', price: 11 });
  expect(result.current).toBeUndefined();
});
