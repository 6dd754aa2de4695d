import { act, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, useState } from 'react';
import { BackHandler, Text } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

// Jest lays nothing out, so the real sheet stays in its first frames, where the library drops calls.
jest.unmock('@gorhom/bottom-sheet');

async function renderSheet() {
  const setterRef = createRef();
  function ScreenWithSheet() {
    const [isOpen, setIsOpen] = useState(false);
    useImperativeHandle(setterRef, () => setIsOpen);
    return (
      <SheetProvider>
        <Text>Screen content</Text>
        <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Details" />
      </SheetProvider>
    );
  }
  await renderScreen(ScreenWithSheet);
  return (isOpen: boolean) => act(() => setterRef.current(isOpen));
}

const advanceFrame = () => act(() => jest.advanceTimersByTime(20));

function pressBackButton(): boolean {
  const listeners = BackHandler.addEventListener.mock.calls.map(([, listener]) => listener);
  let isHandled = false;
  act(() => void (isHandled = listeners.some((listener) => listener())));
  return isHandled;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The library warns about each measurement that it lacks.
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(BackHandler, 'addEventListener').mockClear();
});

afterEach(() => jest.useRealTimers());

it("closes on Android's back button", async () => {
  const setOpen = await renderSheet();
  setOpen(true);
  advanceFrame();

  expect(pressBackButton()).toBe(true);
  expect(screen.queryByText('Details')).toBeNull();
});

it("leaves Android's back button to the navigator while closed", async () => {
  await renderSheet();

  expect(pressBackButton()).toBe(false);
});

it('opens again after it was closed in the frame of its opening', async () => {
  const setOpen = await renderSheet();
  setOpen(true);
  setOpen(false);
  advanceFrame();

  setOpen(true);
  advanceFrame();

  expect(screen.getByText('Details')).toBeOnTheScreen();
});

it('hides the screen from screen readers while open', async () => {
  const setOpen = await renderSheet();

  setOpen(true);
  advanceFrame();

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('gives the screen back to screen readers when it closes', async () => {
  const setOpen = await renderSheet();
  setOpen(true);
  advanceFrame();

  setOpen(false);

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
