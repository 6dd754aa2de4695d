import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { OverlayProvider, useRegisterOverlay } from './OverlayProvider';
import { showToast, ToastHost } from './Toast';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

it('runs its action and hides', async () => {
  const onPress = jest.fn();
  await renderScreen(() => null);
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});

it('does not slide under Reduce Motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  await renderScreen(() => null);

  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toEqual({ type: 'timing', duration: 0 });
});

describe('with the host alone', () => {
  function Overlay({ isOpen }) {
    useRegisterOverlay(isOpen);
    return null;
  }

  function showMessages(messages: string[], { isOverlayOpen = false } = {}) {
    render(
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <OverlayProvider>
          <Overlay isOpen={isOverlayOpen} />
          <ToastHost />
        </OverlayProvider>
      </SafeAreaInsetsContext>,
    );
    messages.forEach((message) => act(() => showToast({ message })));
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('keeps a toast when another arrives', () => {
    showMessages(['First', 'Second']);

    expect(screen.getByTestId('toast')).toHaveTextContent('FirstSecond');
  });

  it('shows a repeated message once', () => {
    showMessages(['Offline', 'Offline']);

    expect(screen.getAllByText('Offline')).toHaveLength(1);
  });

  it('shows a fourth toast once the first three have closed', () => {
    showMessages(['First', 'Second', 'Third', 'Fourth']);

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.getByTestId('toast')).toHaveTextContent('Fourth');
  });

  it.each([
    { isOverlayOpen: false, expectedStyle: { bottom: 0 } },
    { isOverlayOpen: true, expectedStyle: { top: 0 } },
  ])(
    'has the style $expectedStyle when isOverlayOpen is $isOverlayOpen',
    ({ isOverlayOpen, expectedStyle }) => {
      showMessages(['Saved'], { isOverlayOpen });

      expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle(expectedStyle);
    },
  );
});
