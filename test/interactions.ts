import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { flushPromises } from './fakeDevice';

/** Presses the last matching button, which is a dialog's when one is open, and waits for the requests it starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await act(flushPromises);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Runs `action`, and waits for the requests and renders that it starts. */
export function runAndFlush(action: () => unknown) {
  return act(async () => {
    action();
    await flushPromises();
  });
}

export function pullToRefresh() {
  return runAndFlush(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
