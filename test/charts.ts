import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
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

/** Whether an animated style sets the opacity of a view around `element` to 0. */
export function isHiddenByAnimation(element: ReactTestInstance | null): boolean {
  if (!element) return false;
  return element.props.jestAnimatedStyle?.value.opacity === 0 || isHiddenByAnimation(element.parent);
}

/** The result of `getAnimatedTexts`, without the texts that `isHiddenByAnimation`. */
export const getVisibleAnimatedTexts = (testID: string) =>
  screen
    .getAllByTestId(testID, { includeHiddenElements: true })
    .filter((input) => !isHiddenByAnimation(input))
    .map((input) => input.props.jestAnimatedProps.value.text)
    .filter(Boolean);
