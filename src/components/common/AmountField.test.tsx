import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { AmountField } from './AmountField';

function AmountForm() {
  const [text, setText] = useState('');
  return <AmountField label="Amount" unit="USDT" value={text} onChangeText={setText} />;
}

async function typeOnGermanPhone(text: string) {
  const device = createFakeDevice();
  device.services.locale.getNumberSeparators = () => ({ decimalSeparator: ',', groupingSeparator: '.' });
  await renderScreen(AmountForm, { device });
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

it('echoes the value as it was read', async () => {
  await typeOnGermanPhone('0,024');
  expect(screen.getByText('Read as 0.024 USDT')).toBeOnTheScreen();
});

it('echoes text that needs no interpretation as a plain amount', async () => {
  await typeOnGermanPhone('6');
  expect(screen.getByText('6 USDT')).toBeOnTheScreen();
});

it('reports unreadable text', async () => {
  await typeOnGermanPhone('1e5');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, such as 1234.56.');
});

it('announces an error to VoiceOver', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await typeOnGermanPhone('1e5');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number, such as 1234.56.');
});

it.each([
  ['1.234', 'Read as 1.234 USDT'],
  ['1234', 'Read as 1,234 USDT'],
])('offers both readings of ambiguous text and accepts %s', async (reading, expectedEcho) => {
  await typeOnGermanPhone('1,234');
  expect(screen.getByRole('alert')).toHaveTextContent('Do you mean 1.234 or 1234?');
  fireEvent.press(screen.getByRole('button', { name: reading }));
  expect(screen.getByText(expectedEcho)).toBeOnTheScreen();
});
