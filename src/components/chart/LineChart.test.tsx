import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { isHiddenByAnimation, layOutChart } from '../../../test/charts';
import { runAndFlush } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { LineChart } from './LineChart';
import { MultiLineChart } from './MultiLineChart';

const POINTS = [100, 120, 110].map((value, index) => ({ timeMs: index * 1000, value }));
const CHART_PROPS = { height: 222, formatValue: String, accessibilityLabel: 'Chart', testID: 'chart' };

async function renderChart(Chart) {
  await renderScreen(Chart);
  await layOutChart('chart');
}

const renderLineChart = (props) =>
  renderChart(() => <LineChart points={POINTS} color="accent" {...CHART_PROPS} {...props} />);

describe('LineChart', () => {
  it('calls onPress of a marker', async () => {
    const marker = { timeMs: 500, icon: Newspaper, accessibilityLabel: 'Story', onPress: jest.fn() };
    await renderLineChart({ markers: [marker] });

    fireEvent.press(screen.getByRole('button', { name: 'Story' }));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it('omits a marker outside the time domain', async () => {
    await renderLineChart({ markers: [{ timeMs: -1, label: 'B', accessibilityLabel: 'Buy' }] });

    expect(screen.queryByText('B')).toBeNull();
  });

  it("hides only the labels under the crosshair's value", async () => {
    const referenceLines = [{ value: 101, label: 'Alert', color: 'accent' }];
    await renderLineChart({ hasAxes: true, referenceLines });
    const gesture = createGestureController('chart-scrub');

    await runAndFlush(() => gesture.begin({ x: 0 }));
    await runAndFlush(() => gesture.activate({ x: 0 }));

    await waitFor(() => expect(isHiddenByAnimation(screen.getByText('Alert'))).toBe(true));
    expect(isHiddenByAnimation(screen.getByText('120'))).toBe(false);
  });

  it('keeps the value axis fixed while a reference line is dragged', async () => {
    function PlanChart() {
      const [stop, setStop] = useState(80);
      const line = { value: stop, label: `Stop ${stop.toFixed(0)}`, color: 'negative', onDrag: setStop };
      return (
        <LineChart
          points={POINTS}
          color="accent"
          referenceLines={[line]}
          fitsReferenceLines
          {...CHART_PROPS}
        />
      );
    }
    await renderChart(PlanChart);
    const gesture = createGestureController('drag-handle-negative');

    // The axis spans 74 to 126 over 200 points, so 50 points are 13.
    await runAndFlush(() => gesture.begin());
    await runAndFlush(() => gesture.activate());
    await runAndFlush(() => gesture.update({ translationY: -25 }));
    await runAndFlush(() => gesture.update({ translationY: -50 }));

    expect(screen.getByText('Stop 93')).toBeOnTheScreen();
  });
});

describe('MultiLineChart', () => {
  it('shows the latest value of each series in the legend', async () => {
    const series = [
      { label: 'You', color: 'accent', points: POINTS },
      { label: 'Bitcoin', color: 'blue', points: POINTS.slice(0, 2) },
    ];
    await renderChart(() => <MultiLineChart series={series} {...CHART_PROPS} />);

    expect(screen.getByText('You 110')).toBeOnTheScreen();
    expect(screen.getByText('Bitcoin 120')).toBeOnTheScreen();
  });
});
