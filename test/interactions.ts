import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './fakeDevice';

/** Presses the last matching button, which is a dialog's when one is open, and waits for the requests it starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await act(flushPromises);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
