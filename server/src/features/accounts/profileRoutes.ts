import { defineRoute } from '../../http/defineRoute.js';
import { getClientNetwork } from '../../http/getClientNetwork.js';
import { requestEmailChange, setPassword } from './credentialService.js';
import { deleteAccount } from './deleteAccount.js';
import { updateDeviceLocale } from './deviceLocales.js';
import { consumeLinkLimits, requestLink } from './linkService.js';
import {
  emailChangeRequestSchema,
  passwordUpdateSchema,
  profileUpdateSchema,
  userSchema,
} from './schemas.js';
import { serializeUser } from './serializeUser.js';
import { getUser, updateUser } from './userRepository.js';
import { runInUserTransaction } from './userTransaction.js';

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/v1/me',
    operationId: 'getCurrentUser',
    summary: 'The signed-in user',
    access: 'user',
    response: userSchema,
    async handle({ user }, dependencies) {
      return serializeUser(
        dependencies,
        dependencies.database,
        await getUser(dependencies.database, user.id),
      );
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/v1/me',
    operationId: 'updateProfile',
    summary: 'Changes the display name, or the language or time zone of the account and of this device',
    access: 'user',
    body: profileUpdateSchema,
    response: userSchema,
    handle: ({ body, user }, dependencies) =>
      runInUserTransaction(dependencies, user.id, async (transaction) => {
        await updateDeviceLocale(transaction, user.sessionId, body);
        return serializeUser(dependencies, transaction, await updateUser(transaction, user.id, body));
      }),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/me',
    operationId: 'deleteAccount',
    summary: 'Deletes the account with all its records and sessions',
    access: 'user',
    handle: ({ user }, dependencies) => deleteAccount(dependencies, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/me/deletion-settlement',
    operationId: 'settleAccountDeletion',
    summary: 'Waits for a running deletion of the account, and succeeds if the account still exists',
    access: 'user',
    handle: ({ user }, dependencies) => runInUserTransaction(dependencies, user.id, () => Promise.resolve()),
  }),
  defineRoute({
    method: 'put',
    path: '/v1/me/password',
    operationId: 'setPassword',
    summary: 'Sets or changes the password, ends all other sessions and voids every unused link',
    access: 'user',
    body: passwordUpdateSchema,
    response: userSchema,
    handle({ body, user }, dependencies) {
      return setPassword(dependencies, user, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/me/confirmation-link',
    operationId: 'resendConfirmationLink',
    summary: 'Emails a new confirmation link, unless the email is already confirmed',
    access: 'user',
    async handle({ user, language, request }, dependencies) {
      const { email, emailConfirmedAt } = await getUser(dependencies.database, user.id);
      if (!emailConfirmedAt)
        await requestLink(
          dependencies,
          { email, language, purpose: 'confirm_email' },
          getClientNetwork(request.ip),
        );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/me/email-change',
    operationId: 'requestEmailChange',
    summary: 'Emails a link to a new address, which replaces the email once the signed-in user redeems it',
    access: 'user',
    body: emailChangeRequestSchema,
    async handle({ body, user, language, request }, dependencies) {
      await consumeLinkLimits(dependencies, body.email, getClientNetwork(request.ip));
      await requestEmailChange(dependencies, user, body, language);
    },
  }),
];
