import { fireEvent, screen } from '@testing-library/react-native';
import { runAndFlush } from './interactions';

export const CHART_WIDTH = 360;

/** Jest lays nothing out, and a chart draws only once its width is known. */
export async function layOutChart(testID: string) {
  const chart = await screen.findByTestId(testID);
  await runAndFlush(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } }));
}
