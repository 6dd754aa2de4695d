import { nativeModules } from '../../test/nativeModules';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { TimePicker } from './TimePicker';

it('confirms the local time of day', async () => {
  const timestamp = new Date(2026, 2, 5, 7, 5).getTime();
  const onConfirm = jest.fn();
  nativeModules.RNCTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp });
  await renderScreen(() => <TimePicker value="19:00" onConfirm={onConfirm} onCancel={jest.fn()} />);

  if (Platform.OS === 'ios') {
    const doneButton = await screen.findByRole('button', { name: 'Done' });
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
    fireEvent.press(doneButton);
  }

  expect(onConfirm).toHaveBeenCalledWith('07:05');
});
