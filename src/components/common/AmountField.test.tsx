import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { AmountField } from './AmountField';

function AmountForm({ route: { params: { unit = 'USDT', initialText = '' } = {} } }) {
  const [text, setText] = useState(initialText);
  return <AmountField label="Amount" unit={unit} value={text} onChangeText={setText} />;
}

async function typeOnGermanPhone(text: string) {
  const device = createFakeDevice();
  device.services.locale.getNumberSeparators = () => ({ decimalSeparator: ',', groupingSeparator: '.' });
  await renderScreen(AmountForm, { device });
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

describe('while not focused', () => {
  const getBlurredText = () => screen.queryByTestId('blurred-text', { includeHiddenElements: true });

  it.each([
    ['6246', 'USDT', '6,246.00'],
    ['155,9', 'EUR', '155.90'],
    ['1234.56789', 'USD', '1,234.56789'],
    ['1234.5', 'BTC', '1,234.5'],
  ])('shows %s %s as %s', async (initialText, unit, expectedText) => {
    await renderScreen(AmountForm, { params: { unit, initialText } });
    expect(getBlurredText()).toHaveTextContent(expectedText);
  });

  it('shows unreadable text as it was typed', async () => {
    await renderScreen(AmountForm, { params: { initialText: '1,2,3' } });
    expect(getBlurredText()).toBeNull();
  });

  it("leaves the input's text unchanged by focus", async () => {
    await renderScreen(AmountForm, { params: { initialText: '6246' } });
    const input = screen.getByLabelText('Amount');
    expect(input).toHaveDisplayValue('6246');
    fireEvent(input, 'focus');
    expect(input).toHaveDisplayValue('6246');
    expect(getBlurredText()).toBeNull();
  });
});

it('does not echo an amount that the app filled in', async () => {
  await renderScreen(AmountForm, { params: { initialText: '2.315' } });
  expect(screen.queryByText(/Read as/)).toBeNull();
});

it('echoes an amount whose separator could be read in two ways', async () => {
  await renderScreen(AmountForm);
  fireEvent.changeText(screen.getByLabelText('Amount'), '60,000');
  expect(screen.getByText('Read as 60000 USDT')).toBeOnTheScreen();
});

it.each(['6', '0,024', '1,5', '1,234.56'])('has no echo for %s, which has one reading', async (text) => {
  await typeOnGermanPhone(text);
  expect(screen.queryByText(/Read as/)).toBeNull();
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

it('offers both readings of ambiguous text', async () => {
  await typeOnGermanPhone('1,234');
  expect(screen.getByRole('alert')).toHaveTextContent('Do you mean 1.234 or 1234?');
});

it.each([
  ['1.234', '1.2340'],
  ['1234', '1234'],
])('replaces ambiguous text with the reading %s', async (reading, expectedText) => {
  await typeOnGermanPhone('1,234');
  fireEvent.press(screen.getByRole('button', { name: reading }));
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
});
