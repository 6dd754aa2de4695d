import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { RequestKind, RequestOutcome } from './requestKind';
import { submitRequest, takeOutcome } from './requestThunks';

/**
 * `onSettled` is called once for each request of `kind`, also for one that was sent before a restart. While it is
 * undefined or unmounted the outcome is kept, and `submit` does nothing.
 */
export function usePendingRequest<Payload, Result>(
  kind: RequestKind<Payload, Result>,
  onSettled: ((outcome: RequestOutcome<Result>) => void) | undefined,
) {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.pendingRequests[kind.name]?.status);
  const shouldDeliver = status === 'settled' && onSettled !== undefined;

  const deliverOutcome = useEffectEvent(() => {
    const outcome = dispatch(takeOutcome(kind));
    if (outcome) onSettled?.(outcome);
  });
  useEffect(() => {
    if (shouldDeliver) deliverOutcome();
  }, [shouldDeliver]);

  return {
    submit: (payload: Payload) => void dispatch(submitRequest(kind, payload)),
    /** From `submit` until `onSettled`. */
    isPending: status !== undefined,
    /** The response was lost, and the outcome is not known yet. */
    isChecking: status === 'checking',
  };
}
