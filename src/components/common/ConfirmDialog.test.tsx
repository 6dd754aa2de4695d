import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { ConfirmDialog } from './ConfirmDialog';

async function renderDialog(props = {}) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  addListener.mockClear();
  const onCancel = jest.fn();
  await renderScreen(() => (
    <ConfirmDialog isOpen title="Delete?" message="" confirmLabel="Delete" onCancel={onCancel} {...props} />
  ));
  const pressBackButton = () => act(() => addListener.mock.calls.forEach(([, listener]) => listener()));
  return { onCancel, pressBackButton };
}

it('shows the dialog without a native Modal', async () => {
  await renderDialog();

  expect(screen.getByText('Delete?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it("cancels on Android's back button", async () => {
  const { onCancel, pressBackButton } = await renderDialog();

  pressBackButton();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('ignores the back button while the confirmed request is in flight', async () => {
  const { onCancel, pressBackButton } = await renderDialog({ isLoading: true });

  pressBackButton();

  expect(onCancel).not.toHaveBeenCalled();
});
