import { BackHandler } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { Sheet } from './Sheet';

it.each([
  [true, 1],
  [false, 0],
])("with isOpen %s, Android's back button calls onClose %s times", async (isOpen, expectedCount) => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  addListener.mockClear();
  const onClose = jest.fn();
  await renderScreen(() => <Sheet isOpen={isOpen} onClose={onClose} title="Details" />);

  const isHandled = addListener.mock.calls.some(([, listener]) => listener());

  expect([isHandled, onClose.mock.calls.length]).toEqual([isOpen, expectedCount]);
});
