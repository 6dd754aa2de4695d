import { screen } from '@testing-library/react-native';
import { layOutChart } from '../../../test/charts';
import { createCoinChart } from '../../../test/coinFactories';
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

  it("marks the user's buys and sells on the price chart", async () => {
    const { device } = await setUpDevice([
      createTransaction({ date: '2024-03-10' }),
      createTransaction({ side: 'sell', quantity: '0.5', date: '2025-06-01' }),
    ]);
    device.api.on('GET /v1/coins/:id/chart', createCoinChart([2000], '2024-01-01T00:00:00.000Z'));
    await renderScreen(HoldingScreen, { device, params: { coinId: 'ethereum' } });
    await layOutChart('holding-chart');
    expect(screen.getByRole('img', { name: /^Buy 2\sETH, 10 Mar 2024/ })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Sell 0.5\sETH, 1 Jun 2025/ })).toBeOnTheScreen();
  });
});
