import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../test/fakeDevice';
import { getCurrentRoute, renderApp } from '../../test/renderApp';

it('opens the tab that is pressed', async () => {
  await renderApp();

  await fireEvent.press(screen.getByRole('tab', { name: 'Mock trading' }));

  expect(getCurrentRoute().name).toBe('Trade');
});

it("starts in the device's first supported language", async () => {
  await renderApp({ device: createFakeDevice({ languageTags: ['ja-JP', 'tr-TR'] }) });

  expect(screen.getByRole('tab', { name: 'Piyasalar' })).toBeSelected();
});
