import { nativeModules } from '../../test/nativeModules';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { DatePicker } from './DatePicker';

const { open } = nativeModules.RNCDatePicker;

async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderScreen(() => <DatePicker value="2026-03-10" maximumDate="2026-03-12" {...handlers} />);
  return handlers;
}

/** Confirms `localTime` in either platform's picker, or cancels if it is null. */
async function answerPicker(localTime: Date | null) {
  if (Platform.OS === 'android') {
    open.mockResolvedValueOnce(
      localTime ? { action: 'dateSetAction', timestamp: localTime.getTime() } : { action: 'dismissedAction' },
    );
    return { ...(await renderPicker()), nativeOptions: open.mock.lastCall[0] };
  }
  const handlers = await renderPicker();
  const doneButton = await screen.findByRole('button', { name: 'Done' });
  const picker = screen.UNSAFE_getByType('RNDateTimePicker');
  const nativeOptions = picker.props;
  if (localTime) fireEvent(picker, 'change', { nativeEvent: { timestamp: localTime.getTime() } });
  fireEvent.press(localTime ? doneButton : screen.getByRole('button', { name: 'Close' }));
  return { ...handlers, nativeOptions };
}

it.each([new Date(2026, 2, 5, 0, 1), new Date(2026, 2, 5, 23, 59)])(
  'confirms the local calendar date of %s',
  async (localTime) => {
    const { onConfirm } = await answerPicker(localTime);

    expect(onConfirm).toHaveBeenCalledWith('2026-03-05');
  },
);

it('allows the whole of the maximum date', async () => {
  const { nativeOptions } = await answerPicker(null);

  expect(nativeOptions.maximumDate).toBe(new Date(2026, 2, 12, 23, 59, 59).getTime());
});

it('cancels without a date', async () => {
  const { onConfirm, onCancel } = await answerPicker(null);

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
