import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { flushPromises } from './fakeDevice';

/** The open dialog, or else the top sheet, or else the whole screen. */
function getTopLayer() {
  const findLayers = (role: string) =>
    screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === role);
  const layer = findLayers('alertdialog').at(-1) ?? findLayers('dialog').at(-1);
  return layer ? within(layer) : screen;
}

/** Presses the one button named `name` that the user can reach, and waits for the requests that it starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(getTopLayer().getByRole('button', { name }));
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

export function selectTab(name: string | RegExp) {
  return runAndFlush(() => fireEvent.press(screen.getByRole('tab', { name })));
}

export function pullToRefresh() {
  return runAndFlush(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
