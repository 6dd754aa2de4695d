import { screen } from '@testing-library/react-native';
import { createPriceAlert } from '../../../test/alertFactories';
import { createCoinDevice, openCoin } from '../../../test/coinScreens';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { pressButton, selectTab, typeText } from '../../../test/interactions';
import { createCluster } from '../../../test/newsFactories';
import { renderScreen } from '../../../test/renderScreen';
import { CoinDetailScreen } from './CoinDetailScreen';

it('offers the coin list instead of Retry for an unknown coin', async () => {
  await renderScreen(CoinDetailScreen, { device: createCoinDevice(), params: { coinId: 'unknown-coin' } });
  await screen.findByText('Coin not found');
  expect(screen.getByRole('button', { name: 'Show all coins' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('opens the form of an active alert', async () => {
  const device = createCoinDevice();
  const alert = createPriceAlert();
  device.api.on('GET /v1/alerts', { items: [alert], maxActiveCount: 20 });
  const { onNavigate } = await openCoin({ device, user: createUser() });
  await pressButton(/^BTC above/);
  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'AlertForm', params: { alertId: alert.id } }),
  );
});

describe('the statistics', () => {
  it('explain a statistic that is pressed', async () => {
    await openCoin();
    await pressButton('Dominance, 56.00%');
    expect(await screen.findByText(/share of the market cap of all listed coins/)).toBeOnTheScreen();
  });

  it("fall back to the coin list's figures when they fail to load", async () => {
    const device = createCoinDevice();
    device.api.on('GET /v1/coins/bitcoin', failWithNetworkError);
    await openCoin({ device });
    expect(screen.getByRole('button', { name: 'Market cap, $1.20T' })).toBeOnTheScreen();
  });

  it('show a dash for a missing value', async () => {
    await openCoin({ device: createCoinDevice({ statistics: { maxSupply: null } }) });
    expect(screen.getByRole('button', { name: 'Maximum supply, —' })).toBeOnTheScreen();
  });

  it('say when history is too short for a computed value', async () => {
    await openCoin({
      device: createCoinDevice({ statistics: { volatility30dPct: null, volatilityLevel: null } }),
    });
    expect(screen.getByRole('button', { name: '30-day volatility, Too little history' })).toBeOnTheScreen();
  });

  it('do not round a tiny dominance to zero', async () => {
    await openCoin({ device: createCoinDevice({ statistics: { dominancePct: 0.0004 } }) });
    expect(screen.getByRole('button', { name: 'Dominance, < 0.01%' })).toBeOnTheScreen();
  });

  it('widen the 24-hour range to a live price outside it', async () => {
    await openCoin({ device: createCoinDevice({ statistics: { high24hUsd: '59000' } }) });
    expect(screen.getByRole('button', { name: '24h low $58,000.00, 24h high $60,000.00' })).toBeOnTheScreen();
  });
});

describe('the converter', () => {
  it("keeps the trailing zero of a currency's amount", async () => {
    await openCoin();
    typeText('Amount in BTC', '0.000025');
    expect(screen.getByText('1.50', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('converts a quantity to USD', async () => {
    await openCoin();
    typeText('Amount in BTC', '0,5');
    expect(screen.getByLabelText('Value in USD')).toHaveDisplayValue('30000');
  });

  it('converts USD to a quantity', async () => {
    await openCoin();
    typeText('Value in USD', '100');
    expect(screen.getByLabelText('Amount in BTC')).toHaveDisplayValue('0.00166667');
  });
});

describe('the actions', () => {
  it.each([
    ['Set alert', { name: 'AlertForm', params: { coinId: 'bitcoin' } }],
    ['Add to portfolio', { name: 'TransactionForm', params: { coinId: 'bitcoin' } }],
    ['Mock trade', { name: 'Tabs', params: { screen: 'Trade', params: { coinId: 'bitcoin', side: 'buy' } } }],
  ])('%s opens its form with the coin filled in', async (label, route) => {
    const { onNavigate } = await openCoin({ user: createUser() });
    await pressButton(label);
    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining(route));
  });

  it('ask a guest to sign in first', async () => {
    const { onNavigate } = await openCoin();
    await pressButton('Set alert');
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'SignIn', params: { reason: 'Sign in to set an alert for Bitcoin.' } }),
    );
  });
});

describe('the header and the toolbar', () => {
  it.each([
    ['Compare', 'CoinComparison'],
    ['Full-screen chart', 'CoinChart'],
  ])('%s opens %s', async (label, name) => {
    const { onNavigate } = await openCoin();
    await pressButton(label);
    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name, params: { coinId: 'bitcoin' } }));
  });
});

describe('the News tab', () => {
  async function openNewsTab(page) {
    const device = createCoinDevice();
    device.api.on('GET /v1/news', page);
    const result = await openCoin({ device });
    await selectTab('News');
    return result;
  }

  it("lists the coin's clusters", async () => {
    const { device } = await openNewsTab({ items: [createCluster(1)], nextCursor: null });
    expect(screen.getByText('Story 1')).toBeOnTheScreen();
    expect(device.api.getRequests('GET /v1/news')[0].query).toMatchObject({ coinId: 'bitcoin' });
  });

  it('offers all news when the coin has none', async () => {
    await openNewsTab({ items: [], nextCursor: null });
    expect(screen.getByRole('button', { name: 'Show all news' })).toBeOnTheScreen();
  });
});

describe('the About tab', () => {
  const EMPTY_PROFILE = {
    description: null,
    descriptionLanguage: null,
    links: [],
    categoryIds: [],
    isPending: false,
  };

  async function openAboutTab(profileFields) {
    const device = createCoinDevice();
    device.api.on('GET /v1/coins/bitcoin/profile', { ...EMPTY_PROFILE, ...profileFields });
    const result = await openCoin({ device });
    await selectTab('About');
    return result;
  }

  it('shows the description and the categories', async () => {
    await openAboutTab({
      description: 'The <b>first</b> coin.',
      descriptionLanguage: 'en',
      categoryIds: ['layer-1'],
    });
    expect(screen.getByText('The <b>first</b> coin.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Layer 1' })).toBeOnTheScreen();
  });

  it('opens a link in the browser', async () => {
    const { device } = await openAboutTab({ links: [{ kind: 'website', url: 'https://bitcoin.example/' }] });
    await pressButton('Website, bitcoin.example');
    expect(device.services.links.openExternalUrl).toHaveBeenCalledWith('https://bitcoin.example/');
  });

  it('omits a link of another scheme', async () => {
    await openAboutTab({ links: [{ kind: 'website', url: 'paperwick://sign-in' }] });
    expect(screen.queryByText('Website')).toBeNull();
  });

  it('says so when the feed has no profile', async () => {
    await openAboutTab({});
    expect(screen.getByText('No description of this coin')).toBeOnTheScreen();
  });

  it('does not call a pending profile missing', async () => {
    await openAboutTab({ isPending: true });
    expect(screen.queryByText('No description of this coin')).toBeNull();
  });
});
