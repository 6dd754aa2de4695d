import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createCoinChart, createCoinDetail } from '../../../test/coinFactories';
import { CHART_ROUTE, createCoinDevice, DETAIL_ROUTE, openCoin } from '../../../test/coinScreens';
import { failWithNetworkError } from '../../../test/fakeApi';
import { selectDisplayCurrency } from '../../../test/fakeExchangeRates';
import { pullToRefresh, selectTab } from '../../../test/interactions';

const getPastTime = (ageMs) => new Date(Date.now() - ageMs).toISOString();

describe('with a live price of 60,000 and a chart and statistics from three days ago', () => {
  /** The price was 50,000 a month before the live quote, and 80,000 on every other day. */
  async function openOldMonth() {
    const device = createCoinDevice();
    const oldTime = getPastTime(3 * millisecondsInDay + 60_000);
    const prices = Array.from({ length: 31 }, (_, index) => (index === 3 ? 50_000 : 80_000));
    const oldQuote = {
      priceUsd: '80000',
      marketCapUsd: '1600000000000',
      change24hPct: -1,
      updatedAt: oldTime,
    };
    device.api.on(
      DETAIL_ROUTE,
      createCoinDetail(oldQuote, { change30dPct: -5.72, fullyDilutedValueUsd: '1680000000000' }),
    );
    device.api.on(CHART_ROUTE, createCoinChart(prices, oldTime, millisecondsInDay));
    await openCoin({ device });
    await selectTab('Past month');
    return device;
  }

  it("measures the month's change from the price of a month ago", async () => {
    await openOldMonth();
    expect(screen.getByText('+$10,000.00 (+20.00%)')).toBeOnTheScreen();
  });

  it('shows the time of the changes and of the statistics', async () => {
    await openOldMonth();
    expect(screen.getAllByText(/^As of /)).toHaveLength(2);
  });

  it('takes the market cap and the 24-hour change from the same time as the other statistics', async () => {
    await openOldMonth();
    expect(screen.getByRole('button', { name: 'Market cap, $1.60T' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /24h −1.00%/ })).toBeOnTheScreen();
  });

  it('includes the live price in the low of the chart', async () => {
    await openOldMonth();
    await selectTab('Past 7 days');
    expect(screen.getByTestId('coin-chart')).toHaveAccessibleName(/low \$60,000\.00/);
  });

  it('draws no chart of the past day', async () => {
    await openOldMonth();
    await selectTab('Past 24 hours');
    expect(screen.queryByTestId('coin-chart')).toBeNull();
  });
});

it.each([DETAIL_ROUTE, CHART_ROUTE])('shows the stale banner when the refresh of %s fails', async (route) => {
  const { device } = await openCoin();
  device.api.on(route, failWithNetworkError);
  await pullToRefresh();
  expect(screen.getByTestId('stale-data-banner')).toBeOnTheScreen();
});

it('shows no fully diluted value below the market cap', async () => {
  await openCoin({ device: createCoinDevice({ statistics: { fullyDilutedValueUsd: '1190000000000' } }) });
  expect(screen.getByRole('button', { name: 'Fully diluted value, $1.20T' })).toBeOnTheScreen();
});

it('labels no low above the price when the chart is newer than the quote', async () => {
  const device = createCoinDevice({ quotedAt: getPastTime(30_000) });
  device.api.on(
    CHART_ROUTE,
    createCoinChart([70_000, 65_000, 61_000], getPastTime(0), millisecondsInDay / 4),
  );
  await openCoin({ device });
  expect(screen.getByTestId('coin-chart')).toHaveAccessibleName(/low \$60,000\.00/);
});

describe('in a currency that has fallen from 40 to 50 per USD since yesterday', () => {
  async function openInLira() {
    const result = await openCoin();
    const [yesterday, today] = [millisecondsInDay, 0].map((ageMs) => getPastTime(ageMs).slice(0, 10));
    await act(() => selectDisplayCurrency(result, 'TRY', { [yesterday]: 40, [today]: 50 }));
  }

  it("includes the currency's move in the change", async () => {
    await openInLira();
    // From 48,000 × 40 to 60,000 × 50.
    expect(screen.getByText('+₺1,080,000.00 (+56.25%)')).toBeOnTheScreen();
  });

  it("converts the chart's first point at the rate of its own day", async () => {
    await openInLira();
    expect(screen.getByTestId('coin-chart')).toHaveAccessibleName(/from ₺2,000,000\.00 to ₺3,000,000\.00/);
  });

  it('converts the market cap and the converter', async () => {
    await openInLira();
    expect(screen.getByRole('button', { name: 'Market cap, ₺60.0T' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Value in TRY')).toHaveDisplayValue('3000000');
  });

  it('keeps the records in USD and says so', async () => {
    await openInLira();
    expect(screen.getByText('$120,000.00')).toBeOnTheScreen();
    expect(screen.getAllByText('In USD')).toHaveLength(2);
  });
});
