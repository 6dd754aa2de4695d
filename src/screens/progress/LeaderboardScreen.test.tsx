import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createLeaderboard } from '../../../test/progressFactories';
import { renderScreen } from '../../../test/renderScreen';
import type { Leaderboard } from '../../api/generated';
import { LeaderboardScreen } from './LeaderboardScreen';

function renderLeaderboard(leaderboard: Leaderboard) {
  const device = createFakeDevice();
  device.api.on('GET /v1/leaderboard', leaderboard);
  return renderScreen(LeaderboardScreen, { device, user: createUser() });
}

it("draws the zones where the rows' movements change", async () => {
  await renderLeaderboard(createLeaderboard(['up', 'up', 'none', 'down', 'down'], { rank: 2, weekXp: 99 }));
  expect(await screen.findByTestId('leaderboard-list')).toHaveTextContent(
    /^1Pplayer1100XP2PYou99XPPromotion zone3Pplayer398XPDemotion zone4Pplayer497XP5Pplayer596XP$/,
  );
});

describe("the user's row, at 1,000 points in a viewport of 600", () => {
  async function scrollTo(offset: number) {
    await renderLeaderboard(createLeaderboard(['up', 'up'], { rank: 2, weekXp: 99 }));
    const row = await screen.findByTestId('own-row');
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 600 } } });
    fireEvent(screen.getByTestId('leaderboard-list'), 'layout', { nativeEvent: { layout: { y: 200 } } });
    fireEvent(row, 'layout', { nativeEvent: { layout: { y: 800, height: 52 } } });
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: offset } } });
  }

  it.each([0, 451, 1001])('is pinned at a scroll offset of %i', async (offset) => {
    await scrollTo(offset);
    expect(screen.getByTestId('pinned-row')).toHaveAccessibleName('2nd, You, 99 XP, Promotion zone');
  });

  it.each([452, 1000])('is not pinned at a scroll offset of %i', async (offset) => {
    await scrollTo(offset);
    expect(screen.queryByTestId('pinned-row')).toBeNull();
  });
});

it('tells a group of one that others will join', async () => {
  await renderLeaderboard(createLeaderboard(['up'], { rank: 1 }));
  expect(await screen.findByText(/Others in your league will join/)).toBeOnTheScreen();
});

it('offers no promotion in Challenger', async () => {
  await renderLeaderboard(
    createLeaderboard(['none', 'down'], { league: 'challenger', rank: 1, movement: 'none' }),
  );
  expect(await screen.findByText(/This is the highest league/)).toBeOnTheScreen();
  expect(screen.queryByText('Promotion zone')).toBeNull();
});

it('says "Not ranked yet" at 0 XP', async () => {
  await renderLeaderboard(createLeaderboard([], { rank: null, weekXp: 0, movement: 'none' }));
  expect(await screen.findByTestId('pinned-row')).toHaveTextContent(/Not ranked yet/);
});

it('explains that only the first 5 closed trades of a day count', async () => {
  await renderLeaderboard(createLeaderboard(['up']));
  fireEvent.press(screen.getByLabelText('How leagues work'));
  expect(await screen.findByText(/first 5 closed trades of a UTC day/)).toBeOnTheScreen();
});
