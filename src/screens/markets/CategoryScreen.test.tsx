import { fireEvent, screen } from '@testing-library/react-native';
import { failWithTimeout } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { CategoryScreen } from './CategoryScreen';

const CATEGORIES = {
  items: [{ id: 'meme', marketCapUsd: '0', change24hPct: null, coinIds: ['dogecoin', 'pepe'] }],
};

function renderCategory(categoriesResponse: unknown = CATEGORIES) {
  const device = createFakeDevice();
  serveMarket(device.api, [
    { id: 'bitcoin' },
    { id: 'dogecoin', marketCapUsd: '3000000000', change24hPct: 50 },
    { id: 'pepe', marketCapUsd: '1000000000', change24hPct: 25 },
  ]);
  device.api.on('GET /v1/categories', categoriesResponse);
  return renderScreen(CategoryScreen, { device, params: { categoryId: 'meme' } });
}

it('explains the category and shows its market cap and change', async () => {
  await renderCategory();
  // 4 billion now against 2 + 0.8 billion a day ago.
  expect(screen.getByTestId('category-meme')).toHaveTextContent(
    /Market cap \$4\.00B\+42\.86%Coins based on internet jokes/,
  );
});

it("lists only the category's coins", async () => {
  await renderCategory();
  expect(screen.getAllByTestId(/^coin-row-/).map(({ props }) => props.testID)).toEqual([
    'coin-row-dogecoin',
    'coin-row-pepe',
  ]);
});

it('opens a coin', async () => {
  const { onNavigate } = await renderCategory();
  fireEvent.press(screen.getByTestId('coin-row-pepe'));
  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'CoinDetail', params: { coinId: 'pepe' } }),
  );
});

it('says so when the feed no longer has the category', async () => {
  await renderCategory({ items: [] });
  expect(screen.getByText('No coins here right now')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  const { device } = await renderCategory(failWithTimeout);
  device.api.on('GET /v1/categories', CATEGORIES);
  await pressButton('Retry');
  expect(await screen.findByTestId('coin-row-pepe')).toBeOnTheScreen();
});
