import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createProgress, createStanding } from '../../../test/progressFactories';
import { renderScreen } from '../../../test/renderScreen';
import { ProgressScreen } from './ProgressScreen';

const GROUP_ID = '00000000-0000-4000-8000-000000000002';

function renderProgress(response: unknown = createProgress()) {
  const device = createFakeDevice();
  device.api.on('GET /v1/progress', response);
  return renderScreen(ProgressScreen, { device, user: createUser() });
}

it('offers a guest Sign in and requests nothing', async () => {
  const { device, onNavigate } = await renderScreen(ProgressScreen);
  fireEvent.press(screen.getByText('Sign in'));
  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignIn' }));
  expect(device.api.getRequests('GET /v1/progress')).toEqual([]);
});

it('shows the standing, level, streak and statistics', async () => {
  await renderProgress();
  expect(await screen.findByTestId('league-card')).toHaveTextContent(
    /Silver league3rd of 30.+ends in 9\shLevel 41,240 \/ 1,600 XP/,
  );
  expect(screen.getByLabelText('Tuesday: task done')).toBeOnTheScreen();
  expect(screen.getByTestId('progress-statistics')).toHaveTextContent(
    /60%.*3\sh 10\smin.*1\.42.*\+3,000\.00/,
  );
});

it.each([
  ['Check your watchlist', 'Watchlist'],
  ['Read 3 articles', 'News'],
  ['Close a trade in profit', 'Trade'],
])('opens where "%s" is done', async (goal, tabName) => {
  const { onNavigate } = await renderProgress();
  fireEvent.press(await screen.findByText(goal));
  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ params: { screen: tabName } }));
});

it.each(['finish_lesson', 'finish_replay'] as const)('opens the Learn tab for %s', async (type) => {
  const tasks = [{ ...createProgress().tasks[0], type }];
  const { onNavigate } = await renderProgress(createProgress({ tasks }));
  fireEvent.press(await screen.findByTestId(`task-${type}`));
  expect(onNavigate.mock.lastCall[0].params).toEqual({ screen: 'Progress', params: { tab: 'learn' } });
});

it('opens the best trade', async () => {
  const { onNavigate } = await renderProgress();
  fireEvent.press(await screen.findByText('Best trade'));
  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'ClosedTrade',
    params: { tradeId: createProgress().statistics.bestTrade?.id },
  });
});

it('does not call a loss the best trade', async () => {
  const { statistics } = createProgress();
  const bestTrade = statistics.bestTrade && { ...statistics.bestTrade, pnlUsdt: '-10' };
  await renderProgress(createProgress({ statistics: { ...statistics, bestTrade } }));
  await screen.findByTestId('progress-statistics');
  expect(screen.queryByText('Best trade')).toBeNull();
});

it('opens the statistics', async () => {
  const { onNavigate } = await renderProgress();
  fireEvent.press(await screen.findByText('Charts and more statistics'));
  expect(onNavigate.mock.lastCall[0]).toMatchObject({ name: 'Statistics' });
});

it('lists unlocked achievements before locked ones', async () => {
  const progress = createProgress();
  await renderProgress({ ...progress, achievements: [...progress.achievements].reverse() });
  const tiles = await screen.findAllByTestId(/^achievement-/);
  expect(tiles.map(({ props }) => props.testID)).toEqual([
    'achievement-first_trade',
    'achievement-league_gold',
  ]);
});

it("shows a locked achievement's goal and progress", async () => {
  await renderProgress();
  fireEvent.press(await screen.findByTestId('achievement-league_gold'));
  expect(await screen.findByText('Reach the Gold league.')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('shows the progress of a locked achievement on the Achievements tab', async () => {
  await renderProgress();
  fireEvent.press(screen.getByRole('tab', { name: 'Achievements' }));
  expect(await screen.findByText('Still to unlock')).toBeOnTheScreen();
  expect(screen.getByTestId('achievement-league_gold')).toHaveTextContent('Going for gold2/3');
});

it('names the minimum trade size in the goal of a discipline achievement', async () => {
  const achievement = {
    code: 'first_plan',
    metric: 'plannedTradeCount',
    progress: 0,
    target: 1,
    unlockedAt: null,
  } as const;
  await renderProgress(createProgress({ achievements: [achievement] }));
  fireEvent.press(await screen.findByTestId('achievement-first_plan'));
  expect(await screen.findByText(/Only trades of 100 USDT or more count/)).toBeOnTheScreen();
});

it('welcomes a new user instead of showing zeros', async () => {
  const statistics = { ...createProgress().statistics, closedTradeCount: 0, bestTrade: null };
  await renderProgress(
    createProgress({ xp: 0, streakDays: 0, statistics, standing: createStanding({ rank: null }) }),
  );
  expect(await screen.findByText('Earn your first XP')).toBeOnTheScreen();
  expect(screen.getByText('Start a streak')).toBeOnTheScreen();
  expect(screen.queryByText('Win rate')).toBeNull();
});

it('loads on Retry after a failure', async () => {
  const { device } = await renderProgress(failWithNetworkError);
  const retryButton = await screen.findByText('Retry');
  device.api.on('GET /v1/progress', createProgress());
  fireEvent.press(retryButton);
  expect(await screen.findByText('Silver league')).toBeOnTheScreen();
});

it('shows the stored progress under a banner after an offline restart', async () => {
  const { device } = await renderProgress();
  await screen.findByText('Silver league');
  act(() => device.setAppState('background'));
  screen.unmount();
  await device.restart();
  device.setOnline(false);
  await renderScreen(ProgressScreen, { device });
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Silver league')).toBeOnTheScreen();
});

describe("last week's result", () => {
  const leagueResult = {
    groupId: GROUP_ID,
    league: 'gold',
    nextLeague: 'silver',
    movement: 'down',
    rank: 28,
    weekXp: 15,
  } as const;

  const ACKNOWLEDGEMENT_ROUTE = 'POST /v1/leaderboard/acknowledgements';

  it('is not acknowledged while it is shown', async () => {
    const { device } = await renderProgress(createProgress({ leagueResult }));
    expect(await screen.findByText('You finished 28th in the Gold league with 15 XP.')).toBeOnTheScreen();
    expect(device.api.getRequests(ACKNOWLEDGEMENT_ROUTE)).toEqual([]);
  });

  it('is acknowledged when the user closes it', async () => {
    const { device } = await renderProgress(createProgress({ leagueResult }));
    fireEvent.press(await screen.findByText('Continue'));
    await waitFor(() =>
      expect(device.api.getRequests(ACKNOWLEDGEMENT_ROUTE)).toMatchObject([{ body: { groupId: GROUP_ID } }]),
    );
  });
});
