import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Path } from 'react-native-svg';
import { flushPromises } from '../../../test/fakeDevice';
import { selectDisplayCurrency } from '../../../test/fakeExchangeRates';
import { createTransaction } from '../../../test/fakePortfolio';
import { createCoinList } from '../../../test/marketFactories';
import { pressButton } from '../../../test/interactions';
import { queueRefusedSell, setUpDevice } from '../../../test/portfolioScreens';
import { renderScreen } from '../../../test/renderScreen';
import { refreshMarket } from '../../store/market';
import { selectWrites } from '../../store/writeQueue/selectors';
import { PortfolioScreen } from './PortfolioScreen';

describe('Portfolio', () => {
  it('shows the value and P/L offline, from cached quotes', async () => {
    const { device } = await setUpDevice();
    device.setOnline(false);
    await renderScreen(PortfolioScreen, { device });
    expect(screen.getByTestId('total-value')).toHaveTextContent('$6,000.00');
    expect(screen.getByTestId('total-pnl')).toHaveTextContent('+$2,000.00 +50.0%');
  });

  it('shows a dash as the percentage of a holding that cost nothing', async () => {
    await renderScreen(PortfolioScreen, await setUpDevice([createTransaction({ priceUsd: '0' })]));
    expect(screen.getByTestId('total-pnl')).toHaveTextContent('+$6,000.00 —');
  });

  async function renderWithCoins(transactions, coins) {
    const context = await setUpDevice(transactions);
    context.device.api.on('GET /v1/coins', createCoinList(coins));
    await context.store.dispatch(refreshMarket({ reloadList: true }));
    context.device.setOnline(false);
    await renderScreen(PortfolioScreen, context);
  }

  it('keeps separate holdings for two coins with one symbol', async () => {
    await renderWithCoins(
      [createTransaction({ coinId: 'toncoin' }), createTransaction({ coinId: 'tokamak', quantity: '10' })],
      [
        { id: 'toncoin', symbol: 'TON', priceUsd: '5' },
        { id: 'tokamak', symbol: 'TON', priceUsd: '3' },
      ],
    );
    expect(screen.getByTestId('holding-row-toncoin')).toHaveAccessibleName(/\$10\.00/);
    expect(screen.getByTestId('holding-row-tokamak')).toHaveAccessibleName(/\$30\.00/);
  });

  it('values a holding without a current quote at its last price, marked as stale', async () => {
    const updatedAt = '2024-03-10T00:00:00.000Z';
    await renderWithCoins([createTransaction()], [{ id: 'ethereum', priceUsd: '2500', updatedAt }]);
    expect(screen.getByTestId('total-value')).toHaveTextContent('$5,000.00');
    expect(screen.getByTestId('holding-row-ethereum')).toHaveAccessibleName(/\$2,500\.00, stale/i);
  });

  it("leaves a stale coin out of the portfolio's 24-hour change", async () => {
    const staleCoin = { id: 'ethereum', change24hPct: 40, updatedAt: '2024-03-10T00:00:00.000Z' };
    await renderWithCoins([createTransaction()], [staleCoin]);
    await pressButton(/^Total P\/L/);
    expect(screen.getByTestId('change-24h')).toHaveTextContent('—');
  });

  it("shows a holding's price and its 24-hour change", async () => {
    await renderScreen(PortfolioScreen, await setUpDevice());
    expect(screen.getByTestId('holding-row-ethereum')).toHaveAccessibleName(
      /^ETH, 2, \$3,000\.00, −2\.00% in 24h/,
    );
  });

  describe('the headline', () => {
    async function renderWithOpening(historyEndTime = new Date().toISOString()) {
      const context = await setUpDevice();
      context.device.api.on('GET /v1/portfolio/history', {
        points: [{ time: historyEndTime, valueUsd: 6000 }],
        excludedCoinIds: [],
        opening: {
          time: '2025-05-01T12:00:00.000Z',
          localTime: '2025-05-01T12:00:00',
          prices: [{ coinId: 'ethereum', priceUsd: 2500 }],
        },
      });
      await renderScreen(PortfolioScreen, context);
      await screen.findByTestId('portfolio-chart');
    }

    it('shows the gain since the start of the range', async () => {
      await renderWithOpening();
      expect(screen.getByTestId('headline-gain')).toHaveTextContent('+$1,000.00 (+20.00%)');
      expect(screen.getByTestId('headline-period')).toHaveTextContent('Past month');
    });

    it('shows the gain since the first transaction for All', async () => {
      await renderWithOpening();
      fireEvent.press(screen.getByRole('tab', { name: 'All time' }));
      await act(flushPromises);
      expect(screen.getByTestId('headline-gain')).toHaveTextContent('+$2,000.00 (+50.00%)');
    });

    it('names its start when the history is older than the prices', async () => {
      await renderWithOpening('2025-05-31T12:00:00.000Z');
      expect(screen.getByTestId('headline-period')).toHaveTextContent(/^Since 1 May/);
    });
  });

  it('gives the date of a rate that is over three days old', async () => {
    const context = await setUpDevice();
    await selectDisplayCurrency(context, 'EUR', { '2024-03-08': 0.8, '2025-05-02': 0.9 });
    await renderScreen(PortfolioScreen, context);
    expect(screen.getByTestId('total-value')).toHaveTextContent('€5,400.00');
    expect(screen.getByTestId('old-rate-note')).toHaveTextContent(
      'Converted to EUR at the rate of 2 May 2025.',
    );
  });

  it('asks before an export that would omit an unsent transaction', async () => {
    const context = await setUpDevice();
    await queueRefusedSell(context);
    await renderScreen(PortfolioScreen, context);
    await pressButton('Import and export');
    await pressButton(/^Export CSV/);
    expect(screen.getByText(/1 transaction is only on this phone/)).toBeOnTheScreen();
    expect(context.device.api.getRequests('GET /v1/portfolio/export')).toEqual([]);
  });

  it('draws one holding as a full ring', async () => {
    await renderScreen(PortfolioScreen, await setUpDevice());
    const slices = screen.getByTestId('allocation-donut').findAllByType(Path);
    // SVG draws nothing for an arc that ends where it starts, so each circle takes two half arcs.
    expect(slices.map(({ props }) => props.d.match(/A/g).length)).toEqual([4]);
  });

  it('selects the tapped slice of the donut', async () => {
    const transactions = [createTransaction(), createTransaction({ coinId: 'bitcoin', quantity: '0.3' })];
    await renderScreen(PortfolioScreen, await setUpDevice(transactions));
    const donut = screen.getByTestId('allocation-donut');
    fireEvent(donut, 'pressIn', { nativeEvent: { locationX: 13, locationY: 13 } });
    fireEvent.press(donut);
    expect(screen.getByTestId('allocation-section')).toHaveTextContent('BTC75.0%ETH$6.00K');
  });

  it('hides amounts from the screen and from screen readers', async () => {
    await renderScreen(PortfolioScreen, await setUpDevice());
    await pressButton('Hide amounts');
    const amountPattern = /\$[46],000\.00|\+\$2,000\.00/;
    expect(screen.queryAllByText(amountPattern, { hidden: true })).toEqual([]);
    expect(screen.queryAllByLabelText(amountPattern)).toEqual([]);
  });

  it('shows a refused write with its reason', async () => {
    const context = await setUpDevice();
    await queueRefusedSell(context);
    await renderScreen(PortfolioScreen, context);
    expect(screen.getByTestId('refused-write')).toHaveTextContent(/Sell 1.5\sETH.*You hold less\./);
  });

  it('removes a refused write that is discarded', async () => {
    const context = await setUpDevice();
    await queueRefusedSell(context);
    await renderScreen(PortfolioScreen, context);
    await pressButton('Discard');
    fireEvent.press(
      within(screen.getByLabelText('Discard your changes?')).getByRole('button', { name: 'Discard' }),
    );
    await act(flushPromises);
    expect(screen.queryByTestId('refused-write')).toBeNull();
  });

  it('keeps a refused transaction when discarding it is canceled', async () => {
    const context = await setUpDevice();
    await queueRefusedSell(context);
    await renderScreen(PortfolioScreen, context);
    await pressButton('Discard');
    await pressButton('Cancel');
    expect(selectWrites(context.store.getState())).toHaveLength(1);
  });

  it('shows only the P/L percent in a narrow holding row', async () => {
    const windowSize = Dimensions.get('window');
    Dimensions.set({ window: { ...windowSize, width: 320, fontScale: 1 } });
    await renderScreen(PortfolioScreen, await setUpDevice());
    const rowLabel = screen.getByTestId('holding-row-ethereum').props.accessibilityLabel;
    act(() => Dimensions.set({ window: windowSize }));
    expect(rowLabel).toMatch(/, \$6,000\.00, \+50\.00%$/);
  });
});
