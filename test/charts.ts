import { act, fireEvent, screen } from '@testing-library/react-native';
import { runAndFlush } from './interactions';

const CHART_WIDTH = 360;

/** Jest lays nothing out, and a chart draws only once its width is known. */
export async function layOutChart(testID: string) {
  const chart = await screen.findByTestId(testID);
  await runAndFlush(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } }));
}

/** Reanimated updates derived values in an animation frame. */
export const waitForFrame = () => act(() => new Promise((resolve) => requestAnimationFrame(resolve)));

/** The text of each `AnimatedText` with `testID`, without the empty ones. */
export const getAnimatedTexts = (testID: string) =>
  screen
    .getAllByTestId(testID, { includeHiddenElements: true })
    .map((input) => input.props.jestAnimatedProps.value.text)
    .filter(Boolean);
