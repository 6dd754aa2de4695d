import { act, fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout, FakeResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { pressButton, typeText } from '../../../test/interactions';
import { getCurrentRoute, navigate, renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { ResendButton } from '../../components/auth/ResendButton';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

const user = createUser({ email: 'ada@example.com' });

function createDeviceWithAccount() {
  const device = createFakeDevice();
  device.accounts.addUser(user, 'correct horse');
  device.api.on('POST /v1/auth/links', new FakeResponse(204));
  return device;
}

async function submitSignIn(password: string) {
  typeText('Email', ' ada@example.com ');
  typeText('Password', password);
  await pressButton('Sign in');
}

async function submitSignUp() {
  typeText('Display name', 'Ada');
  typeText('Email', 'ada@example.com');
  typeText('Password', 'correct horse');
  await pressButton('Create account');
}

describe('Onboarding', () => {
  it("starts in the device's language", async () => {
    await renderApp({
      device: createFakeDevice({ languageTags: ['ja-JP', 'pt-PT'] }),
      isOnboardingComplete: false,
    });
    expect(screen.getByRole('radio', { name: 'Português' })).toBeChecked();
  });

  it('switches the language at once, and leads to Markets', async () => {
    await renderApp({ isOnboardingComplete: false });
    fireEvent.press(screen.getByRole('radio', { name: 'Türkçe' }));
    await pressButton('Anladım, piyasaları göster');
    expect(getCurrentRoute().name).toBe('Markets');
  });
});

describe('Sign in', () => {
  it('returns to the screen that opened it', async () => {
    const { store } = await renderApp({ device: createDeviceWithAccount() });
    await navigate('Licenses');
    await navigate('SignIn');
    await submitSignIn('correct horse');
    expect(store.getState().session.user).toEqual(user);
    expect(getCurrentRoute().name).toBe('Licenses');
  });

  it("shows the server's refusal beside the password", async () => {
    await renderScreen(SignInScreen, { device: createDeviceWithAccount() });
    await submitSignIn('wrong');
    expect(screen.getByRole('alert')).toHaveTextContent('invalid_credentials');
  });

  it('offers Retry after a timeout, with the typed credentials', async () => {
    const { device } = await renderScreen(SignInScreen);
    device.api.on('POST /v1/auth/sign-in', failWithTimeout);
    await submitSignIn('correct horse');
    await pressButton('Retry');
    const credentials = { email: 'ada@example.com', password: 'correct horse' };
    expect(device.api.getRequests('POST /v1/auth/sign-in').map(({ body }) => body)).toEqual([
      credentials,
      credentials,
    ]);
  });

  it('is blocked with a toast while the server is unreachable', async () => {
    const { device } = await renderScreen(SignInScreen, { device: createDeviceWithAccount() });
    act(() => device.setOnline(false));
    await submitSignIn('correct horse');
    expect(screen.getByTestId('toast')).toHaveTextContent(/reach the server/);
  });

  it('shows a rate limit in a toast without Retry', async () => {
    const { device } = await renderScreen(SignInScreen);
    device.api.on(
      'POST /v1/auth/sign-in',
      createErrorResponse(429, 'rate_limited', 'Try again in 3 minutes.'),
    );
    await submitSignIn('correct horse');
    expect(screen.getByTestId('toast')).toHaveTextContent('Try again in 3 minutes.');
  });

  it('requires a valid email for "Forgot password?"', async () => {
    await renderScreen(SignInScreen, { device: createDeviceWithAccount() });
    await pressButton('Forgot password?');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email/);
  });

  it('requires no password for "Forgot password?"', async () => {
    const { onNavigate } = await renderScreen(SignInScreen, { device: createDeviceWithAccount() });
    typeText('Email', 'ada@example.com');
    await pressButton('Forgot password?');
    expect(onNavigate.mock.calls).toMatchObject([
      [{ name: 'LinkSent', params: { request: { email: 'ada@example.com', purpose: 'reset_password' } } }],
    ]);
  });
});

describe('Sign up', () => {
  it("checks the server's length limits before sending", async () => {
    const { device } = await renderScreen(SignUpScreen);
    typeText('Display name', ' ab ');
    typeText('Email', 'ada@example.com');
    typeText('Password', 'short');
    await pressButton('Create account');
    expect(screen.getByText('Use 3 to 20 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Use 8 to 128 characters.')).toBeOnTheScreen();
    expect(device.api.getRequests('POST /v1/auth/sign-up')).toEqual([]);
  });

  it('tells the new user to confirm the email', async () => {
    const { device } = await renderScreen(SignUpScreen);
    device.api.on('POST /v1/auth/sign-up', device.accounts.createSession(user));
    await submitSignUp();
    expect(screen.getByTestId('toast')).toHaveTextContent(/Confirm your email/);
  });

  it('sends UTC for a device time zone that is not an IANA name', async () => {
    const device = createFakeDevice();
    device.services.locale.getTimeZone = () => 'GMT+03:00';
    await renderScreen(SignUpScreen, { device });
    await submitSignUp();
    expect(device.api.getRequests('POST /v1/auth/sign-up')[0].body).toMatchObject({ timeZone: 'UTC' });
  });
});

describe('Check your email', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    [29_000, /Send again in 1/, true],
    [30_000, 'Send again', false],
  ])('%i ms after the link was sent, the button %s is disabled: %s', async (elapsedMs, name, disabled) => {
    jest.useFakeTimers();
    const sentAtMs = Date.now();
    await renderScreen(() => <ResendButton sentAtMs={sentAtMs} isLoading={false} onPress={jest.fn()} />);
    act(() => jest.advanceTimersByTime(elapsedMs));
    await act(flushPromises);
    expect(screen.getByRole('button', { name, disabled })).toBeOnTheScreen();
  });
});
