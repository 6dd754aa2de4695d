import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { Profiler } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { BITCOIN_DAILY_CANDLES } from '../../../../test/bitcoinHistory';
import {
  getAnimatedTexts,
  getVisibleAnimatedTexts,
  isHiddenByAnimation,
  layOutChart,
  waitForFrame,
} from '../../../../test/charts';
import { runAndFlush } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { INDICATOR_NAMES } from '../../../domain/chart/indicators';
import { CandleChart } from './CandleChart';
import { useIndicators } from './useIndicators';

/** The candle of day n spans the prices n to n + 1, for n from 1,000 to 2,999. */
const RISING_CANDLES = Array.from({ length: 2000 }, (_, index) => {
  const day = 1000 + index;
  return { timeMs: day * millisecondsInDay, open: day, low: day, high: day + 1, close: day + 1 };
});
// The chart is 360 points wide, less a price axis of 46 and a gap of 4.
const PLOT_WIDTH = 310;
const NO_INDICATORS = [];

const formatDay = (timeMs) => `Day ${timeMs / millisecondsInDay}`;

async function renderChart({ candles = RISING_CANDLES, indicatorNames = NO_INDICATORS, ...props } = {}) {
  const onRender = jest.fn();
  function Chart() {
    return (
      <Profiler id="chart" onRender={onRender}>
        <CandleChart
          candles={candles}
          intervalMs={millisecondsInDay}
          indicators={useIndicators(candles, millisecondsInDay, indicatorNames)}
          visibleCount={50}
          height={500}
          formatPrice={String}
          formatTime={formatDay}
          formatAxisTime={formatDay}
          isZoomable
          accessibilityLabel="Chart"
          testID="chart"
          {...props}
        />
      </Profiler>
    );
  }
  await renderScreen(Chart);
  await layOutChart('chart');
  await waitForFrame();
  return { onRender };
}

async function startGesture(testID, event = {}) {
  const gesture = createGestureController(testID);
  await runAndFlush(() => {
    gesture.begin(event);
    gesture.activate(event);
  });
  return gesture;
}

async function panBy(distance, velocityX = 0) {
  const gesture = await startGesture('chart-pan');
  await runAndFlush(() => {
    gesture.update({ translationX: distance });
    gesture.end({ velocityX });
  });
}

function expectPriceAxis(lowestTick, highestTick) {
  return waitFor(() => {
    const texts = getAnimatedTexts('price-tick');
    expect({ lowestTick: texts[0], highestTick: texts.at(-1) }).toEqual({ lowestTick, highestTick });
  });
}

describe('the price axis', () => {
  it('fits the newest candles at first', async () => {
    await renderChart();
    await expectPriceAxis('2950', '3000');
  });

  it('follows a pan', async () => {
    await renderChart();
    await panBy(2 * PLOT_WIDTH);
    await expectPriceAxis('2850', '2900');
  });

  it('follows the momentum of a pan', async () => {
    await renderChart();
    await panBy(0, 4000);
    await waitFor(() => expect(Number(getAnimatedTexts('price-tick').at(-1))).toBeLessThan(2950));
  });

  it('stops at the oldest candle', async () => {
    await renderChart();
    await panBy(1000 * PLOT_WIDTH);
    await expectPriceAxis('1000', '1050');
  });

  it('follows a pinch', async () => {
    await renderChart();
    const gesture = await startGesture('chart-pinch', { scale: 1 });
    await runAndFlush(() => gesture.update({ scale: 0.5, focalX: PLOT_WIDTH }));
    await expectPriceAxis('2900', '3000');
  });

  it('is reset by a double tap', async () => {
    await renderChart();
    await panBy(2 * PLOT_WIDTH);
    await startGesture('chart-double-tap');
    await expectPriceAxis('2950', '3000');
  });

  it("follows a screen reader's action", async () => {
    await renderChart();
    fireEvent(screen.getByTestId('chart'), 'accessibilityAction', {
      nativeEvent: { actionName: 'showEarlier' },
    });
    await expectPriceAxis('2900', '2950');
  });

  it('includes a reference line with fitsReferenceLines', async () => {
    await renderChart({
      referenceLines: [{ value: 2900, label: 'Stop', color: 'negative' }],
      fitsReferenceLines: true,
    });
    await expectPriceAxis('2900', '3000');
  });
});

describe('the crosshair', () => {
  it("labels the candle's time and the finger's price", async () => {
    await renderChart();
    // Halfway down the 476 points above the time axis.
    await startGesture('chart-long-press', { x: 1, y: 238 });
    await waitFor(() => expect(getAnimatedTexts('crosshair-value')).toEqual(['2975']));
    expect(getAnimatedTexts('crosshair-time')).toEqual(['Day 2950']);
  });

  it("labels the candle's close on a chart that is not zoomable", async () => {
    await renderChart({ isZoomable: false });
    await startGesture('chart-scrub', { x: 1, y: 238 });
    await waitFor(() => expect(getAnimatedTexts('crosshair-value')).toEqual(['2951']));
  });

  it('hides only the price tick under its label', async () => {
    await renderChart();
    await startGesture('chart-long-press', { x: 1, y: 200 });
    await waitFor(() =>
      expect(getVisibleAnimatedTexts('price-tick')).toEqual(['2950', '2960', '2970', '2990']),
    );
  });

  it('hides the last price under its label', async () => {
    await renderChart();
    await startGesture('chart-long-press', { x: 1, y: 20 });
    await waitFor(() => expect(isHiddenByAnimation(screen.getByText('3000'))).toBe(true));
  });

  it('hides the time tick under its label until it disappears', async () => {
    await renderChart();
    await startGesture('chart-long-press', { x: PLOT_WIDTH / 2, y: 238 });
    await waitFor(() => expect(getVisibleAnimatedTexts('time-tick')).toEqual(['Day 2960', 'Day 2992']));
    await startGesture('chart-tap');
    await waitFor(() => expect(getVisibleAnimatedTexts('time-tick')).toContain('Day 2976'));
  });

  it('is hidden by a tap', async () => {
    await renderChart();
    await startGesture('chart-long-press', { x: 1, y: 238 });
    await startGesture('chart-tap');
    expect(screen.queryByTestId('crosshair-value', { includeHiddenElements: true })).toBeNull();
  });
});

it('shows no time without the time formatters', async () => {
  await renderChart({ formatTime: undefined, formatAxisTime: undefined });
  await startGesture('chart-long-press', { x: 1, y: 238 });
  expect(screen.queryAllByTestId(/^(time-tick|crosshair-time)$/, { includeHiddenElements: true })).toEqual(
    [],
  );
});

describe('with 2,000 candles and every indicator', () => {
  it.each([
    ['chart-pan', (step) => ({ translationX: 40 * step })],
    ['chart-pinch', (step) => ({ scale: 1 - step / 20, focalX: 100 })],
    ['chart-long-press', (step) => ({ x: 30 * step, y: 20 * step })],
  ])('%s causes no React render while the finger moves', async (testID, createEvent) => {
    const candles = BITCOIN_DAILY_CANDLES.slice(-2000);
    const { onRender } = await renderChart({ candles, indicatorNames: INDICATOR_NAMES, hasLegend: true });
    const gesture = await startGesture(testID, createEvent(0));
    onRender.mockClear();

    for (let step = 1; step <= 10; step += 1) {
      await runAndFlush(() => gesture.update(createEvent(step)));
      await waitForFrame();
    }

    expect(onRender).not.toHaveBeenCalled();
  });
});
