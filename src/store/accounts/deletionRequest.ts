import { accountsApi } from '../api/accountsApi';
import type { RequestKind } from '../pendingRequests/requestKind';
import { removeDeletedAccount } from './removeDeletedAccount';

/** A completed deletion ends the session, and with it the pending request, so only a failure has an outcome. */
export const deletionRequest: RequestKind<void, void> = {
  name: 'deleteAccount',
  send: () => async (dispatch) => {
    const result = await dispatch(accountsApi.endpoints.deleteAccount.initiate());
    if (!result.error) await dispatch(removeDeletedAccount());
    return result;
  },
  // Never resent, since the check can run days later. For a deleted account the session client ends the session.
  settle:
    () =>
    async (_dispatch, _getState, { sendRequest }) => {
      const { error } = await sendRequest({ url: '/v1/me/deletion-settlement', method: 'POST' });
      return error ? undefined : { status: 'notExecuted' };
    },
};
