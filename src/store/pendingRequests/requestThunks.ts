import uuid from 'react-native-uuid';
import { parseApiError } from '../../api/apiError';
import type { AppThunk } from '../createStore';
import { setDurableItem } from '../persistence/cacheItems';
import { requestChanged, type PendingRequest } from './pendingRequestsSlice';
import type { RequestKind, RequestOutcome } from './requestKind';
import { getRequestKey } from './requestStorage';

/** Undefined when the request may have taken effect: it has no response, or a server error. */
function getOutcome<Result>({
  data,
  error,
}: {
  data?: Result;
  error?: unknown;
}): RequestOutcome<Result> | undefined {
  if (error === undefined) return { status: 'completed', result: data as Result };
  const apiError = parseApiError(error);
  return apiError?.status && apiError.status < 500 ? { status: 'refused', error: apiError } : undefined;
}

/** Does nothing if request `id` is no longer the pending one, as after a sign-out. */
function replaceRequest(kindName: string, id: string, request: PendingRequest): AppThunk {
  return (dispatch, getState) => {
    const current = getState().pendingRequests[kindName];
    if (current?.id === id && current.status !== 'settled') dispatch(requestChanged({ kindName, request }));
  };
}

/** Stores the request's id, then sends it. Does nothing while another request of `kind` is pending. */
export function submitRequest<Payload, Result>(
  kind: RequestKind<Payload, Result>,
  payload: Payload,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { session, pendingRequests } = getState();
    if (!session.user || pendingRequests[kind.name]) return;
    const id = uuid.v4();
    const key = getRequestKey(session.user.id, kind.name);
    const setRequest = (request: PendingRequest) => dispatch(replaceRequest(kind.name, id, request));
    dispatch(requestChanged({ kindName: kind.name, request: { id, status: 'sending' } }));

    try {
      const unrestoredId = await services.storage.getItem(key);
      if (unrestoredId !== null) return setRequest({ id: unrestoredId, status: 'checking' });
      await setDurableItem(services.storage, key, id);
    } catch (error) {
      services.crashReporter.reportError(error);
      return setRequest({ id, status: 'settled', outcome: { status: 'notExecuted' } });
    }

    const outcome = getOutcome(await dispatch(kind.send(id, payload)));
    setRequest(outcome ? { id, status: 'settled', outcome } : { id, status: 'checking' });
  };
}

export function restoreRequest(kindName: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { user, generation } = getState().session;
    if (!user) return;
    const id = await services.storage.getItem(getRequestKey(user.id, kindName)).catch(() => null);
    const { session, pendingRequests } = getState();
    if (id !== null && session.generation === generation && !pendingRequests[kindName])
      dispatch(requestChanged({ kindName, request: { id, status: 'checking' } }));
  };
}

export function settleRequest(kind: RequestKind<never, unknown>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const request = getState().pendingRequests[kind.name];
    if (request?.status !== 'checking') return;
    const { id } = request;
    const outcome = await dispatch(kind.settle(id));
    if (outcome) dispatch(replaceRequest(kind.name, id, { id, status: 'settled', outcome }));
  };
}

/** Returns a settled request's outcome to one caller, and forgets the request. */
export function takeOutcome<Result>(
  kind: RequestKind<never, Result>,
): AppThunk<RequestOutcome<Result> | undefined> {
  return (dispatch, getState, { services }) => {
    const { session, pendingRequests } = getState();
    const request = pendingRequests[kind.name];
    if (!session.user || request?.status !== 'settled') return undefined;
    dispatch(requestChanged({ kindName: kind.name, request: undefined }));
    services.storage
      .removeItem(getRequestKey(session.user.id, kind.name))
      .catch((error: unknown) => services.crashReporter.reportError(error));
    // Only `kind` writes the outcome under its name.
    return request.outcome as RequestOutcome<Result>;
  };
}
