import { act, fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { renderScreen } from '../../../test/renderScreen';
import { ProgressGuestState } from '../../components/progress/ProgressGuestState';
import { endSession } from '../../store/session/sessionThunks';
import { OnboardingScreen } from './OnboardingScreen';

async function completeOnboarding() {
  const device = createFakeDevice();
  await renderScreen(OnboardingScreen, { device, isOnboardingComplete: false });
  fireEvent.press(screen.getByText('I understand, show the markets'));
  screen.unmount();
  return device;
}

it('opens Create account for a guest on a new install', async () => {
  const { onNavigate } = await renderScreen(ProgressGuestState, { device: await completeOnboarding() });
  fireEvent.press(screen.getByText('Create an account'));
  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignUp' }));
});

it('opens Sign in once someone has signed in on the phone', async () => {
  const device = await completeOnboarding();
  const { store, onNavigate } = await renderScreen(ProgressGuestState, { device, user: createUser() });
  await act(() => store.dispatch(endSession('signedOut')));
  fireEvent.press(screen.getByText('Sign in'));
  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignIn' }));
});
