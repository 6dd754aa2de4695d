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
])('flashes a move from 10 to %s as %s', (price, expectedColor) => {
  const { result, rerender } = renderFlash();
  rerender({ coinId: 'bitcoin', price });
  expect(result.current).toBe(expectedColor);
});

it('ends a flash after 320 ms', () => {
  const { result, rerender } = renderFlash();
  rerender({ coinId: 'bitcoin', price: 11 });
  act(() => jest.advanceTimersByTime(320));
  expect(result.current).toBeUndefined();
});

it('does not flash when a recycled row shows another coin', () => {
  const { result, rerender } = renderFlash();
  rerender({ coinId: 'ethereum', price: 11 });
  expect(result.current).toBeUndefined();
});
