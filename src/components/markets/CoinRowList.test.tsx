import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { CoinRowList } from './CoinRowList';
import { CoinRowLogo } from './CoinRowGraphics';

const createList = (logoUrl: string) => (
  <CoinRowList
    data={['coin']}
    renderItem={() => <CoinRowLogo symbol="C" logoUrl={logoUrl} />}
    testID="list"
  />
);

const getRequestedUrls = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
const advanceMs = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function scrollTo(y: number) {
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}

/** Scrolls by `distance` points in 50 ms. */
async function renderAndScroll(distance: number) {
  render(createList('first.png'));
  scrollTo(0);
  await advanceMs(50);
  scrollTo(distance);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('requests the logo of a recycled row during a slow scroll', async () => {
  await renderAndScroll(20);
  screen.rerender(createList('second.png'));
  expect(getRequestedUrls()).toEqual(['second.png']);
});

it('keeps a logo that was shown before a fling', async () => {
  await renderAndScroll(200);
  expect(getRequestedUrls()).toEqual(['first.png']);
});

it('shows no logo in a row that is recycled during a fling', async () => {
  await renderAndScroll(200);
  screen.rerender(createList('second.png'));
  expect(getRequestedUrls()).toEqual([]);
});

it('detects a fling from its first frame', async () => {
  render(createList('first.png'));
  scrollTo(0);
  await advanceMs(16);
  scrollTo(100);
  screen.rerender(createList('second.png'));
  expect(getRequestedUrls()).toEqual([]);
});

it('requests that logo once the fling has ended', async () => {
  await renderAndScroll(200);
  screen.rerender(createList('second.png'));
  await advanceMs(120);
  expect(getRequestedUrls()).toEqual(['second.png']);
});
