import { screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { layOutChart } from '../../../test/charts';
import { createCoinChart } from '../../../test/coinFactories';
import { createTransaction } from '../../../test/fakePortfolio';
import { setUpDevice } from '../../../test/portfolioScreens';
import { renderScreen } from '../../../test/renderScreen';
import { HoldingScreen } from './HoldingScreen';

const formatPastDate = (dayCount: number) => lightFormat(subDays(Date.now(), dayCount), 'yyyy-MM-dd');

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
      createTransaction({ date: formatPastDate(4) }),
      createTransaction({ side: 'sell', quantity: '0.5', date: formatPastDate(2) }),
    ]);
    device.api.on('GET /v1/coins/:id/chart', createCoinChart([2000], subDays(Date.now(), 6).toISOString()));
    await renderScreen(HoldingScreen, { device, params: { coinId: 'ethereum' } });
    await layOutChart('holding-chart');
    expect(screen.getByRole('img', { name: /^Buy 2\sETH, / })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Sell 0.5\sETH, / })).toBeOnTheScreen();
  });
});
