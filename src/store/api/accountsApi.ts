import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { userUpdated } from '../session/sessionSlice';
import { api } from './api';
import { waitForResponseData } from './waitForResponseData';
import type {
  EmailChangeRequest,
  LinkRedemption,
  LinkRequest,
  PasswordUpdate,
  ProfileUpdate,
  RedeemLinkRequest,
  Session,
  SignInRequest,
  SignUpRequest,
  User,
} from '../../api/generated';
import { zLinkRedemption, zSession, zUser } from '../../api/generated/zod.gen';

interface UserRequestLifecycle {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: User }>;
}

async function storeReturnedUser(_argument: unknown, { dispatch, queryFulfilled }: UserRequestLifecycle) {
  const user = await waitForResponseData(queryFulfilled);
  if (user) dispatch(userUpdated(user));
}

export const accountsApi = api.enhanceEndpoints({ addTagTypes: ['Notifications'] }).injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<Session, SignUpRequest>({
      query: (data) => ({ url: '/v1/auth/sign-up', method: 'POST', data }),
      responseSchema: zSession,
    }),
    signIn: build.mutation<Session, SignInRequest>({
      query: (data) => ({ url: '/v1/auth/sign-in', method: 'POST', data }),
      responseSchema: zSession,
    }),
    requestLink: build.mutation<void, LinkRequest>({
      query: (data) => ({ url: '/v1/auth/links', method: 'POST', data }),
    }),
    redeemLink: build.mutation<LinkRedemption, RedeemLinkRequest>({
      query: (data) => ({ url: '/v1/auth/links/redeem', method: 'POST', data }),
      responseSchema: zLinkRedemption,
    }),
    getProfile: build.query<User, void>({
      query: () => ({ url: '/v1/me' }),
      responseSchema: zUser,
      providesTags: ['Me'],
      onQueryStarted: storeReturnedUser,
    }),
    updateProfile: build.mutation<User, ProfileUpdate>({
      query: (data) => ({ url: '/v1/me', method: 'PATCH', data }),
      responseSchema: zUser,
      // The server renders both in the language and time zone.
      invalidatesTags: (user) => (user ? ['Progress', 'Notifications'] : []),
      onQueryStarted: storeReturnedUser,
    }),
    setPassword: build.mutation<User, PasswordUpdate>({
      query: (data) => ({ url: '/v1/me/password', method: 'PUT', data }),
      responseSchema: zUser,
      onQueryStarted: storeReturnedUser,
    }),
    resendConfirmationLink: build.mutation<void, void>({
      query: () => ({ url: '/v1/me/confirmation-link', method: 'POST' }),
    }),
    requestEmailChange: build.mutation<void, EmailChangeRequest>({
      query: (data) => ({ url: '/v1/me/email-change', method: 'POST', data }),
    }),
    deleteAccount: build.mutation<void, void>({
      query: () => ({ url: '/v1/me', method: 'DELETE' }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestLinkMutation,
  useRedeemLinkMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useSetPasswordMutation,
  useResendConfirmationLinkMutation,
  useRequestEmailChangeMutation,
} = accountsApi;
