import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createCluster } from '../../../test/newsFactories';
import { navigate, renderApp } from '../../../test/renderApp';

it('lists offline an article that was saved on another device, without an earlier visit to News', async () => {
  const device = createFakeDevice();
  device.api.on('GET /v1/saved-news', { items: [createCluster(1)] });
  await renderApp({ device, user: createUser() });
  screen.unmount();
  await device.restart();
  device.setOnline(false);
  await renderApp({ device });

  await navigate('SavedNews');

  expect(await screen.findByText('Story 1')).toBeOnTheScreen();
});
