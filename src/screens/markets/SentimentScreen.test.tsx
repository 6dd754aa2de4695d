import { screen } from '@testing-library/react-native';
import { failWithTimeout } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { serveMarket } from '../../../test/fakeMarket';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import type { Sentiment } from '../../api/generated';
import { SentimentScreen } from './SentimentScreen';

const SENTIMENT_ROUTE = 'GET /v1/sentiment';
const yesterday = { time: '2027-01-05T12:00:00.000Z', value: 31, band: 'fear' } as const;
const latest = { time: '2027-01-06T12:00:00.000Z', value: 78, band: 'extreme_greed' } as const;
const SENTIMENT: Sentiment = {
  value: latest.value,
  band: latest.band,
  computedAt: latest.time,
  components: {
    momentum: { score: 80, inputPct: 6 },
    breadth: { score: 95, inputPct: 95 },
    volatility: { score: 60, inputPct: 2 },
  },
  yesterday,
  lastWeek: null,
  lastMonth: null,
  history: [yesterday, latest],
  market: {
    totalMarketCapUsd: '2400000000000',
    totalMarketCapChange24hPct: 4,
    totalVolume24hUsd: '90000000000',
    bitcoinDominancePct: 52.5,
    risingCount: 950,
    fallingCount: 50,
    unchangedCount: 0,
    bitcoinComparison30d: { outperformerCount: 12, comparedCount: 50 },
  },
};

function renderSentiment(handler) {
  const device = createFakeDevice();
  serveMarket(device.api);
  device.api.on(SENTIMENT_ROUTE, handler);
  return renderScreen(SentimentScreen, { device });
}

it('shows the index with its history, its components and the other indicators', async () => {
  await renderSentiment(SENTIMENT);
  expect(screen.getByLabelText('Fear & Greed Index: 78 out of 100, Extreme Greed')).toBeOnTheScreen();
  expect(screen.getByText('Low 31 · High 78')).toBeOnTheScreen();
  expect(screen.getByText(/top-100 coin moved \+6\.00%/)).toBeOnTheScreen();
  expect(screen.getByText('52.5%')).toBeOnTheScreen();
  expect(screen.getByText('12 of 50')).toBeOnTheScreen();
});

it('shows how the three scores average to the index', async () => {
  await renderSentiment(SENTIMENT);
  expect(screen.getByText('(80 + 95 + 60) ÷ 3 ≈ 78')).toBeOnTheScreen();
});

it('needs no explanation while the live breadth equals the score', async () => {
  await renderSentiment(SENTIMENT);
  expect(screen.queryByText(/^This share is live/)).toBeNull();
});

it('explains a live breadth that differs from the score', async () => {
  await renderSentiment({
    ...SENTIMENT,
    market: { ...SENTIMENT.market, risingCount: 900, fallingCount: 100 },
  });
  expect(
    screen.getByText(/^This share is live \(90%\).* at its last hourly update \(95%\)/),
  ).toBeOnTheScreen();
});

it('shows the other indicators, and no index, before the first reading', async () => {
  const noReading = {
    value: null,
    band: null,
    computedAt: null,
    components: null,
    yesterday: null,
    history: [],
  };
  await renderSentiment({ ...SENTIMENT, ...noReading });
  expect(screen.getByText('No reading yet')).toBeOnTheScreen();
  expect(screen.queryByText('Momentum')).toBeNull();
  expect(screen.getByText('Rising: 950')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  const { device } = await renderSentiment(failWithTimeout);
  device.api.on(SENTIMENT_ROUTE, SENTIMENT);
  await pressButton('Retry');
  expect(screen.getByText('Extreme Greed')).toBeOnTheScreen();
});
