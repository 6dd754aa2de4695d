import { screen } from '@testing-library/react-native';
import { createTransaction } from '../../../test/fakePortfolio';
import { setUpDevice } from '../../../test/portfolioScreens';
import { renderScreen } from '../../../test/renderScreen';
import { HoldingScreen } from './HoldingScreen';

describe('Holding', () => {
  it('shows the realized P/L as the total of a sold-out holding', async () => {
    const { device } = await setUpDevice([
      createTransaction(),
      createTransaction({ side: 'sell', priceUsd: '2400' }),
    ]);
    await renderScreen(HoldingScreen, { device, params: { coinId: 'ethereum' } });
    expect(screen.getByTestId('total-value')).toHaveAccessibleName('Realised P/L, +$800.00');
  });
});
