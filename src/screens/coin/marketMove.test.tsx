import { fireEvent, screen, within } from '@testing-library/react-native';
import { layOutChart } from '../../../test/charts';
import { createCoinDevice, openCoin } from '../../../test/coinScreens';
import { pressButton, selectTab } from '../../../test/interactions';
import { createCluster } from '../../../test/newsFactories';

/** `createCluster` makes each cluster as many minutes old as its number. */
async function openWithMarket(moveFields = {}, clusterNumbers = []) {
  const device = createCoinDevice();
  const move = {
    quotedAt: new Date().toISOString(),
    changePct: 24,
    coinCount: 100,
    risingCount: 80,
    fallingCount: 20,
  };
  device.api.on('GET /v1/market-move', { ...move, ...moveFields });
  device.api.on('GET /v1/top-news-clusters', {
    items: clusterNumbers.map((number) => createCluster(number)),
  });
  const result = await openCoin({ device });
  await layOutChart('coin-chart');
  return result;
}

describe('the card under the chart', () => {
  it("puts the coin's change beside the market's", async () => {
    await openWithMarket();
    expect(screen.getByText('Most of the market rose today')).toBeOnTheScreen();
    expect(screen.getByLabelText('BTC +25.00%, Market +24.00%')).toBeOnTheScreen();
  });

  it('names a change that is larger than that of the market', async () => {
    await openWithMarket({ changePct: 3 });
    expect(screen.getByText('BTC rose more than the market')).toBeOnTheScreen();
  });

  it.each([
    ["the market's change is unknown", { changePct: null }],
    [
      "the market's change is an hour older than the quote",
      { quotedAt: new Date(Date.now() - 3_600_000).toISOString() },
    ],
  ])('is absent when %s', async (_name, moveFields) => {
    await openWithMarket(moveFields);
    expect(screen.queryByTestId('market-move-card')).toBeNull();
  });

  it('is absent when the history is shorter than the range', async () => {
    await openWithMarket();
    await selectTab('Past year');
    expect(screen.queryByTestId('market-move-card')).toBeNull();
  });

  it('shows the most important cluster', async () => {
    await openWithMarket({}, [600, 60]);
    expect(within(screen.getByTestId('market-move-card')).getByText('Story 600')).toBeOnTheScreen();
  });
});

describe('the markers', () => {
  const listMarkerLabels = () =>
    screen.getAllByRole('button', { name: /^Story: / }).map((marker) => marker.props.accessibilityLabel);

  it('omit a cluster that would cover a more important one, or is outside the chart', async () => {
    await openWithMarket({}, [600, 610, 60, 2000]);
    expect(listMarkerLabels()).toEqual(['Story: Story 600', 'Story: Story 60']);
  });

  it('show the headline when pressed', async () => {
    await openWithMarket({}, [600, 60]);
    await pressButton('Story: Story 60');
    expect(within(screen.getByTestId('cluster-popover')).getByText('Story 60')).toBeOnTheScreen();
  });

  it('lead through the headline to the article', async () => {
    const { onNavigate } = await openWithMarket({}, [60]);
    await pressButton('Story: Story 60');
    fireEvent.press(within(screen.getByTestId('cluster-popover')).getByRole('link'));
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Article', params: { newsItemId: createCluster(60).id } }),
    );
  });
});
