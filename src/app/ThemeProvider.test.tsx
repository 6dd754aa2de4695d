import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar, useColorScheme } from 'react-native';
import { navigate, renderApp } from '../../test/renderApp';

const DARK_TEXT_PRIMARY = '#F4F6F8';
const LIGHT_TEXT_PRIMARY = '#12151A';

async function selectTheme(name: string) {
  const { device } = await renderApp();
  await navigate('Settings');
  fireEvent.press(screen.getByText('Theme'));
  fireEvent.press(await screen.findByText(name));
  return device;
}

beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

it('starts in Dark on a phone that is set to light', async () => {
  await renderApp();
  await navigate('Settings');

  expect(screen.getByText('Language')).toHaveStyle({ color: DARK_TEXT_PRIMARY });
});

it('applies Light to the open screen', async () => {
  await selectTheme('Light');

  expect(screen.getByText('Language', { includeHiddenElements: true })).toHaveStyle({
    color: LIGHT_TEXT_PRIMARY,
  });
});

it('applies Light to the status bar and to native views', async () => {
  const device = await selectTheme('Light');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
  expect(device.services.appearance.setColorScheme).toHaveBeenLastCalledWith('light');
});

it("takes the phone's color scheme under System", async () => {
  const device = await selectTheme('System');

  expect(screen.getByText('Language', { includeHiddenElements: true })).toHaveStyle({
    color: LIGHT_TEXT_PRIMARY,
  });
  expect(device.services.appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('keeps the theme after a restart', async () => {
  const device = await selectTheme('Light');
  await device.restart();

  const store = await device.openStore();

  expect(store.getState().appearance.theme).toBe('light');
});
