import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../common';
import { CoinConverter } from './CoinConverter';

function LiveConverter() {
  const [priceUsd, setPriceUsd] = useState('60000');
  return (
    <>
      <CoinConverter symbol="BTC" priceUsd={priceUsd} />
      <Button label="Move price" onPress={() => setPriceUsd('61000')} />
    </>
  );
}

it('applies a new price only after the focused field has lost focus', async () => {
  await renderScreen(LiveConverter);
  const field = screen.getByLabelText('Value in USD');
  fireEvent(field, 'focus');
  await pressButton('Move price');
  expect(field).toHaveDisplayValue('60000');
  fireEvent(field, 'blur');
  expect(field).toHaveDisplayValue('61000');
});
