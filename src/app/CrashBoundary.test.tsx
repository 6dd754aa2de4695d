import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { CrashBoundary } from './CrashBoundary';

async function renderCrash() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const renderContent = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => renderContent();
  const { device } = await renderScreen(() => (
    <CrashBoundary>
      <Content />
    </CrashBoundary>
  ));
  return { device, renderContent };
}

it('reports a render error', async () => {
  const { device } = await renderCrash();

  expect(device.services.crashReporter.reportError).toHaveBeenCalledWith(new Error('Render failed'));
});

it('renders the app again after Restart', async () => {
  const { renderContent } = await renderCrash();
  renderContent.mockReturnValue(<Text>Markets</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Markets')).toBeOnTheScreen();
});
