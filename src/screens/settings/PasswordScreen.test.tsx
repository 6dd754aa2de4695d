import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { pressButton, typeText } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PasswordScreen } from './PasswordScreen';

it("asks for the current password once a link's authorization has expired", async () => {
  const { device } = await renderScreen(PasswordScreen, {
    user: createUser(),
    params: { prompt: 'forgotten' },
  });
  device.api.on('PUT /v1/me/password', createErrorResponse(403, 'current_password_required'));
  typeText('New password', 'battery staple');
  await pressButton('Save');
  expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
});
