import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout, neverRespond } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createPracticeGoal } from '../../../test/feedbackFactories';
import { pressButton } from '../../../test/interactions';
import { getCurrentRoute, navigate, renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { createClosedTrade, createFeedback, createUuid } from '../../../test/tradingFactories';
import type { Finding, TradeFeedback } from '../../api/generated';
import { TradeFeedbackScreen } from './TradeFeedbackScreen';

const user = createUser();
let device: ReturnType<typeof createFakeDevice>;

beforeEach(() => {
  device = createFakeDevice();
  device.api.on('POST /v1/feedback', { ...createFeedback(), isExisting: false });
  device.api.on('GET /v1/feedback/:id', createFeedback());
  device.api.on('GET /v1/feedback/quota', { dailyLimit: 5, remainingCount: 4 });
  device.api.on('GET /v1/practice-goal', { goal: null });
});

const renderRequest = (params = {}) => renderScreen(TradeFeedbackScreen, { device, user, params });
const getRequestBodies = () => device.api.getRequests('POST /v1/feedback').map(({ body }) => body);

async function renderPastFeedback(fields: Partial<TradeFeedback> = {}) {
  device.api.on('GET /v1/feedback/:id', createFeedback(fields));
  const rendered = await renderRequest({ feedbackId: createUuid(4) });
  await screen.findByText('The summary.');
  return rendered;
}

const renderFinding = (fields: Partial<Finding>) =>
  renderPastFeedback({
    findings: createFeedback()
      .findings.slice(0, 1)
      .map((finding) => ({ ...finding, ...fields })),
  });

describe('a request', () => {
  it('is sent once for the given trade', async () => {
    await renderRequest({ tradeIds: [createUuid(1)] });
    expect(await screen.findByText('4 of 5 left today')).toBeOnTheScreen();
    expect(getRequestBodies()).toEqual([
      { id: expect.any(String), tradeIds: [createUuid(1)], preferExisting: true },
    ]);
  });

  it('uses a slot without a new trade only after the user asks for that', async () => {
    device.api.on('POST /v1/feedback', ({ body }) => ({
      ...createFeedback(),
      isExisting: body.preferExisting,
    }));
    await renderRequest();
    await screen.findByText(/^No new trades since this review/);
    await pressButton('Review again');
    expect(getRequestBodies()).toMatchObject([{ preferExisting: true }, { preferExisting: false }]);
    expect(screen.queryByText(/^No new trades/)).toBeNull();
  });

  it('offers the past feedback once the daily limit is reached', async () => {
    device.api.on('POST /v1/feedback', createErrorResponse(429, 'feedback_limit_reached'));
    const { onNavigate } = await renderRequest();
    fireEvent.press(await screen.findByLabelText('Past reviews'));
    expect(onNavigate.mock.lastCall[0]).toMatchObject({ name: 'FeedbackHistory' });
  });
});

describe('a request without a response', () => {
  const settleAs = (feedback: TradeFeedback | null) =>
    device.api.on('POST /v1/feedback/:id/settlement', { feedback });

  async function openFeedbackScreen() {
    await renderApp({ device, user });
    await navigate('TradeFeedback', {});
  }

  it('is shown as being checked', async () => {
    device.api.on('POST /v1/feedback', failWithTimeout);
    device.api.on('POST /v1/feedback/:id/settlement', neverRespond);
    await openFeedbackScreen();
    expect(await screen.findByText(/checking your review/)).toBeOnTheScreen();
  });

  it('settles into its feedback without a second request', async () => {
    device.api.on('POST /v1/feedback', failWithTimeout);
    settleAs(createFeedback());
    await openFeedbackScreen();
    expect(await screen.findByText('The summary.')).toBeOnTheScreen();
    expect(getRequestBodies()).toHaveLength(1);
  });

  it('shows "Try again later" after a failure, and the feedback after Retry', async () => {
    device.api.on('POST /v1/feedback', createErrorResponse(503, 'feedback_failed'));
    settleAs(null);
    await openFeedbackScreen();
    await screen.findByText('Try again later');
    device.api.on('POST /v1/feedback', { ...createFeedback(), isExisting: false });
    await pressButton('Retry');
    expect(await screen.findByText('The summary.')).toBeOnTheScreen();
  });

  it('settles after a restart into a toast that opens the feedback', async () => {
    device.api.on('POST /v1/feedback', neverRespond);
    await openFeedbackScreen();
    screen.unmount();
    await device.restart();
    settleAs(createFeedback());
    await renderApp({ device, user });
    await screen.findByText('Your review is ready.');
    await pressButton('Open');
    expect(getCurrentRoute()).toMatchObject({ name: 'TradeFeedback', params: { feedbackId: createUuid(4) } });
    expect(getRequestBodies()).toHaveLength(1);
  });
});

describe('a past feedback', () => {
  it('opens with its habit changes, without a new request', async () => {
    await renderPastFeedback({ habitChanges: [{ code: 'overtrading', trend: 'improved' }] });
    expect(screen.getByText('Improved')).toBeOnTheScreen();
    expect(getRequestBodies()).toEqual([]);
  });

  it('links a recommendation to only the trades behind it', async () => {
    const { onNavigate } = await renderPastFeedback();
    await pressButton('See the trade');
    fireEvent.press(screen.getByText('−500.00'));
    expect(screen.queryByText('+3,000.00')).toBeNull();
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'ClosedTrade', params: { tradeId: createUuid(3) } }),
    );
  });

  it.each([
    ['large_loss', 'Losses: 500.00 USDT'],
    ['exit_efficiency', 'Missed gains: 500.00 USDT'],
    ['benchmark_return', 'Behind BTC: 500.00 USDT'],
  ] as const)('labels the impact of %s as "%s"', async (code, expectedText) => {
    await renderFinding({ code });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a single trade once, and no win rate', async () => {
    const statistics = { ...createFeedback().statistics, tradeCount: 1 };
    await renderPastFeedback({ statistics, trades: [createClosedTrade({ id: createUuid(3) })] });
    expect(screen.getByText('+3,000.00')).toBeOnTheScreen();
    expect(screen.queryByText('Win rate')).toBeNull();
    expect(screen.queryByLabelText('See the trade')).toBeNull();
  });

  it('names no style that the trades are too few to show', async () => {
    await renderPastFeedback({ style: 'scalper', isStyleEstablished: false });
    expect(screen.queryByText('Scalper')).toBeNull();
  });

  it('does not attribute an early sign that chance explains to the trade count', async () => {
    await renderPastFeedback({ earlySignReason: 'chance_pattern' });
    expect(screen.getByText(/just by chance/)).toBeOnTheScreen();
    expect(screen.queryByText(/few trades/)).toBeNull();
  });

  it('shows a what-if that would have cost money with both curves', async () => {
    const sentence = 'With a stop, your result would have been 300 USDT worse.';
    const curves = { actualCurveUsdt: [0, -100, 200], curveUsdt: [0, -50, -100] };
    await renderFinding({
      counterfactual: {
        rule: 'stop',
        sentence,
        differenceText: '300 USDT',
        differenceUsdt: '-300.00',
        assumption: null,
        ...curves,
      },
    });
    expect(screen.getByTestId('counterfactual')).toHaveTextContent(sentence);
    expect(
      screen.getByLabelText(/It ended at 200.00\sUSDT, and would have ended at −100.00\sUSDT/),
    ).toBeOnTheScreen();
  });
});

describe('"Practise on 5 trades"', () => {
  it('makes the recommendation the goal after a confirmation', async () => {
    device.api.on('PUT /v1/practice-goal', { goal: createPracticeGoal() });
    await renderPastFeedback();
    await pressButton('Practise on 5 trades');
    await pressButton('Set goal');
    expect(device.api.getRequests('PUT /v1/practice-goal')).toMatchObject([
      { body: { feedbackId: createUuid(4), code: 'large_loss' } },
    ]);
  });

  it('names the goal that it would replace', async () => {
    device.api.on('GET /v1/practice-goal', {
      goal: createPracticeGoal({ rule: 'set_target', title: 'Set a target' }),
    });
    await renderPastFeedback();
    await pressButton('Practise on 5 trades');
    expect(screen.getByText('This replaces your current goal: Set a target')).toBeOnTheScreen();
  });

  it('shows the goal as set when only the response was lost', async () => {
    await renderPastFeedback();
    device.api.on('PUT /v1/practice-goal', failWithTimeout);
    device.api.on('GET /v1/practice-goal', { goal: createPracticeGoal() });
    await pressButton('Practise on 5 trades');
    await pressButton('Set goal');
    expect(await screen.findByRole('button', { name: 'Your goal' })).toBeOnTheScreen();
    expect(screen.queryByText('Set goal')).toBeNull();
  });
});
