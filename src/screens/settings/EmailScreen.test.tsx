import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, FakeResponse } from '../../../test/fakeApi';
import { pressButton, typeText } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { EmailScreen } from './EmailScreen';

const CHANGE_ROUTE = 'POST /v1/me/email-change';

async function submitEmail(response, { hasPassword = true } = {}) {
  const { device } = await renderScreen(EmailScreen, { user: createUser({ hasPassword }) });
  device.api.on(CHANGE_ROUTE, response);
  typeText('New email', 'new@example.com ');
  if (hasPassword) typeText('Current password', 'correct horse');
  await pressButton('Send confirmation link');
  return device.api.getRequests(CHANGE_ROUTE).map(({ body }) => body);
}

it('requests the link and says where it was sent', async () => {
  expect(await submitEmail(new FakeResponse(204))).toEqual([
    { email: 'new@example.com', currentPassword: 'correct horse' },
  ]);
  expect(screen.getByText(/We sent a link to new@example.com/)).toBeOnTheScreen();
});

it('asks for no password when the account has none', async () => {
  expect(await submitEmail(new FakeResponse(204), { hasPassword: false })).toEqual([
    { email: 'new@example.com' },
  ]);
});

it('keeps the form and shows the refusal of an address in use', async () => {
  await submitEmail(createErrorResponse(409, 'email_unavailable', 'In use.'));
  expect(screen.getByText('In use.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New email')).toHaveDisplayValue('new@example.com ');
});
