import { act, fireEvent, screen, within } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { createFakeDevice } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { createNumberedCoins } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { useLiveQuotes, useRankedCoinIds } from '../../store/market';
import { CoinRowList } from './CoinRowList';
import { useCoinRowRenderer } from './useCoinRowRenderer';

const onPress = jest.fn();

function ListScreen() {
  useLiveQuotes();
  return <CoinRowList data={useRankedCoinIds()} renderItem={useCoinRowRenderer(onPress)} testID="list" />;
}

const advanceMs = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function scrollTo(y: number) {
  const size = { width: 390, height: 844 };
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}

/** Rows are 62 points tall in Jest. */
async function renderAndScroll(distance: number, pointsPerMs: number) {
  const device = createFakeDevice();
  serveMarket(device.api, createNumberedCoins(100));
  await renderScreen(ListScreen, { device });
  await advanceMs(100);
  scrollTo(0);
  await advanceMs(distance / pointsPerMs);
  scrollTo(distance);
}

function getRowParts(rank: number) {
  const row = within(screen.getByTestId(`coin-row-coin-${rank}`));
  return {
    hasName: row.queryByText(`C${rank} Coin ${rank}`) !== null,
    hasPrice: row.queryByText(`$${99 + rank}.00`) !== null,
    hasSparkline: row.UNSAFE_queryByType(Svg) !== null,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [1, { hasName: true, hasPrice: true, hasSparkline: true }],
  [2, { hasName: true, hasPrice: true, hasSparkline: false }],
  [4, { hasName: true, hasPrice: false, hasSparkline: false }],
])('renders a row that enters at %s points per ms with %j', async (pointsPerMs, expectedParts) => {
  await renderAndScroll(4000, pointsPerMs);
  expect(getRowParts(70)).toEqual(expectedParts);
});

it('keeps a row complete that was shown before a fast fling', async () => {
  await renderAndScroll(200, 4);
  expect(getRowParts(6)).toEqual({ hasName: true, hasPrice: true, hasSparkline: true });
});

it('completes a row once the fling has ended', async () => {
  await renderAndScroll(4000, 4);
  await advanceMs(120);
  expect(getRowParts(70)).toEqual({ hasName: true, hasPrice: true, hasSparkline: true });
});
