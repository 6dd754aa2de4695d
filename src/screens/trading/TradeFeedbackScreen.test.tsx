import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { createClosedTrade, createFeedback, createUuid } from '../../../test/tradingFactories';
import { TradeFeedbackScreen } from './TradeFeedbackScreen';

function renderFeedback(
  params: object,
  postResponse: unknown = createFeedback(),
  storedFeedback = createFeedback({ habitChanges: [{ code: 'overtrading', trend: 'improved' }] }),
) {
  const device = createFakeDevice();
  device.api.on('POST /v1/feedback', postResponse);
  device.api.on('GET /v1/feedback/:id', storedFeedback);
  device.api.on('GET /v1/feedback/quota', { dailyLimit: 5, remainingCount: 4 });
  return renderScreen(TradeFeedbackScreen, { device, user: createUser(), params });
}

it('requests one review of the given trade', async () => {
  const { device } = await renderFeedback({ tradeIds: [createUuid(1)] });
  expect(await screen.findByText('4 of 5 left today')).toBeOnTheScreen();
  expect(device.api.getRequests('POST /v1/feedback')).toMatchObject([
    { body: { tradeIds: [createUuid(1)] } },
  ]);
});

it('opens a past review, with its habit changes, without requesting a new one', async () => {
  const { device } = await renderFeedback({ feedbackId: createUuid(4) });
  expect(await screen.findByText('Improved')).toBeOnTheScreen();
  expect(device.api.getRequests('POST /v1/feedback')).toEqual([]);
});

it('links a recommendation to only the trades behind it', async () => {
  const { onNavigate } = await renderFeedback({ feedbackId: createUuid(4) });
  fireEvent.press((await screen.findAllByLabelText('See the trade'))[0]);
  fireEvent.press(screen.getByText('−500.00'));
  expect(screen.queryByText('+3,000.00')).toBeNull();
  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Position', params: { tradeId: createUuid(3) } }),
  );
});

it.each([
  ['large_loss', 'Losses: 500.00 USDT'],
  ['exit_efficiency', 'Missed gains: 500.00 USDT'],
  ['benchmark_return', 'Behind BTC: 500.00 USDT'],
] as const)('labels the impact of %s as "%s"', async (code, expectedText) => {
  const findings = createFeedback()
    .findings.slice(0, 1)
    .map((finding) => ({ ...finding, code }));
  const feedback = createFeedback({ findings });
  await renderFeedback({}, feedback, feedback);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the trade once, and no win rate, in the review of a single trade', async () => {
  const statistics = { ...createFeedback().statistics, tradeCount: 1 };
  const feedback = createFeedback({ statistics, trades: [createClosedTrade({ id: createUuid(3) })] });
  await renderFeedback({}, feedback, feedback);
  expect(await screen.findByText('+3,000.00')).toBeOnTheScreen();
  expect(screen.queryByText('Win rate')).toBeNull();
  expect(screen.queryByLabelText('See the trade')).toBeNull();
});

it('offers the past reviews once the daily limit is reached', async () => {
  const { onNavigate } = await renderFeedback({}, createErrorResponse(429, 'feedback_limit_reached'));
  fireEvent.press(await screen.findByLabelText('Past reviews'));
  expect(onNavigate.mock.lastCall[0]).toMatchObject({ name: 'FeedbackHistory' });
});

it('shows "Try again later" after a failure, and the review after Retry', async () => {
  const { device } = await renderFeedback({}, createErrorResponse(503, 'feedback_failed'));
  expect(await screen.findByText('Try again later')).toBeOnTheScreen();
  device.api.on('POST /v1/feedback', createFeedback());
  fireEvent.press(screen.getByLabelText('Retry'));
  expect(await screen.findByText('The summary.')).toBeOnTheScreen();
});
