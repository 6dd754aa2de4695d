import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { firstUseStarted } from '../../store/firstUseSlice';
import { StarterCard } from './StarterCard';
import { TermHint } from './TermHint';

function Hints() {
  return (
    <>
      <StarterCard />
      <TermHint term="usdt" />
    </>
  );
}

async function renderForNewUser() {
  const device = createFakeDevice();
  (await device.openStore()).dispatch(firstUseStarted());
  return renderScreen(Hints, { device });
}

it('shows no hint on a phone that an earlier release onboarded', async () => {
  await renderScreen(Hints);
  expect(screen.queryByTestId(/^(starter-card|hint-usdt)$/)).toBeNull();
});

it.each([
  ['Play a replay', 'Replay'],
  ['Try a first mock trade', 'FirstTrade'],
])('opens "%s" from the starter card', async (label, routeName) => {
  const { onNavigate } = await renderForNewUser();
  fireEvent.press(screen.getByText(label));
  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: routeName }));
});

it('keeps only the dismissed hint hidden after a restart', async () => {
  const { device } = await renderForNewUser();
  fireEvent.press(screen.getByLabelText('Close'));
  act(() => device.setAppState('background'));
  screen.unmount();
  await device.restart();
  await renderScreen(Hints, { device });
  expect(screen.queryByTestId('starter-card')).toBeNull();
  expect(screen.getByTestId('hint-usdt')).toBeOnTheScreen();
});

it('dismisses the explanation of a term', async () => {
  await renderForNewUser();
  fireEvent.press(screen.getByText('Got it'));
  expect(screen.queryByTestId('hint-usdt')).toBeNull();
});
