import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { LearnTab } from './LearnTab';

it('opens a lesson for a guest who is offline', async () => {
  const device = createFakeDevice();
  device.setOnline(false);
  const { onNavigate } = await renderScreen(LearnTab, { device });

  await pressButton(/^The stop-loss/);

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Lesson', params: { lessonId: 'stop_loss' } }),
  );
});

it("counts the account's lessons by group, and marks the next one", async () => {
  const device = createFakeDevice();
  device.api.on('GET /v1/finished-lessons', { lessonIds: ['market_cap', 'loss_asymmetry', 'stop_loss'] });

  await renderScreen(LearnTab, { device, user: createUser() });

  expect(screen.getByTestId('learn-tab')).toHaveTextContent(
    /The basics1 of 4.*Protect your balance2 of 4.*Know yourself0 of 4/,
  );
  expect(screen.getByTestId('lesson-market_cap')).toHaveAccessibleName(/Finished$/);
  expect(screen.getByTestId('lesson-candles')).toHaveAccessibleName(/Up next$/);
});
