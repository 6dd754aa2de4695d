import { removeDeletedAccount } from '../accounts/removeDeletedAccount';
import type { AppStore } from '../createStore';
import { endSession, saveTokens } from '../session/sessionThunks';
import { createClientError, type ApiError } from '../../api/apiError';
import type { SessionTokens } from '../../api/generated';
import { zSessionTokens } from '../../api/generated/zod.gen';
import type { ApiRequest, ApiResult, HttpClient } from '../../api/httpClient';

export type SessionClient = (request: ApiRequest) => Promise<ApiResult>;

/** The client sends the session's access token, and refreshes it once when the server refuses it. */
export function createSessionClient(httpClient: HttpClient, store: AppStore): SessionClient {
  const getSession = () => store.getState().session;
  const pendingRefreshes = new Map<string, Promise<ApiError | undefined>>();

  /** Drops a result that arrives after its session ended, so that it cannot reach the next user's state. */
  async function sendInSession(request: ApiRequest, generation: number): Promise<ApiResult> {
    const canceledResult = { error: createClientError('canceled') };
    if (getSession().generation !== generation) return canceledResult;
    const result = await httpClient(request, getSession().tokens?.accessToken);
    return getSession().generation === generation ? result : canceledResult;
  }

  async function refreshTokens(
    { refreshToken }: SessionTokens,
    generation: number,
  ): Promise<ApiError | undefined> {
    const request = { url: '/v1/auth/refresh', method: 'POST', data: { refreshToken } };
    const { data, error } = await sendInSession(request, generation);
    // A sign-in of the same user replaced the tokens meanwhile.
    if (getSession().tokens?.refreshToken !== refreshToken) return undefined;
    if (error?.code === 'account_deleted') await store.dispatch(removeDeletedAccount());
    else if (error?.status === 401) await store.dispatch(endSession('expired'));
    if (error) return error;
    const tokens = zSessionTokens.safeParse(data).data;
    if (!tokens) return createClientError('invalid_response');
    await store.dispatch(saveTokens(tokens));
    return undefined;
  }

  /** A refresh token is single-use, so concurrent requests share one refresh. */
  function joinRefresh(
    refusedTokens: SessionTokens,
    generation: number,
  ): Promise<ApiError | undefined> | undefined {
    const key = refusedTokens.refreshToken;
    if (getSession().tokens === refusedTokens && !pendingRefreshes.has(key)) {
      pendingRefreshes.set(
        key,
        refreshTokens(refusedTokens, generation).finally(() => pendingRefreshes.delete(key)),
      );
    }
    return pendingRefreshes.get(key);
  }

  return async (request) => {
    const { tokens, generation } = getSession();
    const result = await sendInSession(request, generation);
    if (!tokens || result.error?.code !== 'unauthorized') return result;

    const refreshError = await joinRefresh(tokens, generation);
    if (refreshError) return { error: refreshError };

    const retryResult = await sendInSession(request, generation);
    if (retryResult.error?.code === 'unauthorized') await store.dispatch(endSession('expired'));
    return retryResult;
  };
}
