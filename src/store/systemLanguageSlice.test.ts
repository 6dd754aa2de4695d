import { createFakeDevice } from '../../test/fakeDevice';
import { languageChanged } from './preferencesSlice';

async function openInEnglish() {
  const device = createFakeDevice({ languageTags: ['en-GB'] });
  return { device, store: await device.openStore() };
}

it('takes a per-app language that was set while the app was closed', async () => {
  const { device } = await openInEnglish();
  device.languageTags = ['de-DE', 'en-GB'];
  await device.restart();

  const store = await device.openStore();

  expect(store.getState().preferences.language).toBe('de');
});

it('takes a per-app language on return to the foreground', async () => {
  const { device, store } = await openInEnglish();
  device.setAppState('background');
  device.languageTags = ['tr-TR', 'en-GB'];

  device.setAppState('active');

  expect(store.getState().preferences.language).toBe('tr');
});

it("keeps the language chosen in the app while the system's is unchanged", async () => {
  const { device, store } = await openInEnglish();
  store.dispatch(languageChanged('fr'));
  await device.restart();

  const restartedStore = await device.openStore();

  expect(restartedStore.getState().preferences.language).toBe('fr');
});
