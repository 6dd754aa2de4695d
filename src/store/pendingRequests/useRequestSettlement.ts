import { useEffect } from 'react';
import { useAppDispatch, useAppSelector, useCurrentUser, useIsForeground, useIsOnline } from '../hooks';
import type { RequestKind } from './requestKind';
import { restoreRequest, settleRequest } from './requestThunks';

const RETRY_INTERVAL_MS = 3_000;

/** Restores the stored requests of `kinds`, and settles each one that has no response. Mount it once. */
export function useRequestSettlement(kinds: RequestKind<never, unknown>[]): void {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const pendingRequests = useAppSelector((state) => state.pendingRequests);

  useEffect(() => {
    for (const { name } of kinds) void dispatch(restoreRequest(name));
  }, [dispatch, kinds, userId]);

  useEffect(() => {
    const unansweredKinds = kinds.filter(({ name }) => pendingRequests[name]?.status === 'checking');
    if (unansweredKinds.length === 0 || !isOnline || !isForeground) return;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function settleRequests() {
      await Promise.all(unansweredKinds.map((kind) => dispatch(settleRequest(kind))));
      if (isActive) timer = setTimeout(() => void settleRequests(), RETRY_INTERVAL_MS);
    }
    void settleRequests();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [dispatch, kinds, pendingRequests, isOnline, isForeground]);
}
