import { defineRoute } from '../../http/defineRoute.js';
import { getClientNetwork } from '../../http/getClientNetwork.js';
import { signIn, signUp } from './credentialService.js';
import { limitFailures } from './limitFailures.js';
import { redeemLink, requestLink } from './linkService.js';
import {
  linkRedemptionSchema,
  linkRequestSchema,
  redeemLinkRequestSchema,
  refreshTokenRequestSchema,
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
  sessionTokensSchema,
} from './schemas.js';
import { endSession, rotateSessionTokens } from './sessionService.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/v1/auth/sign-up',
    operationId: 'signUp',
    summary: 'Creates an account, starts a session and emails a confirmation link',
    access: 'public',
    body: signUpRequestSchema,
    response: sessionSchema,
    async handle({ body, request }, dependencies) {
      await dependencies.rateLimiter.consume('signUpPerAddress', getClientNetwork(request.ip));
      return signUp(dependencies, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/auth/sign-in',
    operationId: 'signIn',
    summary: 'Starts a session with an email and a password',
    access: 'public',
    body: signInRequestSchema,
    response: sessionSchema,
    handle({ body, request }, dependencies) {
      const network = getClientNetwork(request.ip);
      return limitFailures(
        dependencies.rateLimiter,
        [
          ['signInPerAddress', network],
          ['signInPerEmailAndAddress', `${body.email} ${network}`],
          ['signInPerEmail', body.email],
        ],
        () => signIn(dependencies, body),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/auth/refresh',
    operationId: 'rotateSessionTokens',
    summary: 'Exchanges a refresh token for a new token pair',
    access: 'public',
    body: refreshTokenRequestSchema,
    response: sessionTokensSchema,
    handle: ({ body }, dependencies) => rotateSessionTokens(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/auth/sign-out',
    operationId: 'signOut',
    summary: "Ends the refresh token's session, which also unregisters its device",
    access: 'public',
    body: refreshTokenRequestSchema,
    handle: ({ body }, { database }) => endSession(database, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/auth/links',
    operationId: 'requestLink',
    summary: 'Emails a one-time sign-in link, whether or not the email has an account',
    access: 'public',
    body: linkRequestSchema,
    handle: ({ body: { email, purpose = 'sign_in' }, language, request }, dependencies) =>
      requestLink(dependencies, { email, language, purpose }, getClientNetwork(request.ip)),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/auth/links/redeem',
    operationId: 'redeemLink',
    summary: "Consumes a link's code: confirms or changes the email, and signs in or creates the account",
    access: 'optional',
    body: redeemLinkRequestSchema,
    response: linkRedemptionSchema,
    handle: ({ body, user }, dependencies) => redeemLink(dependencies, user, body),
  }),
];
