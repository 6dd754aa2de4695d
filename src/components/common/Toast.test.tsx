import { act, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { showToast } from './Toast';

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
