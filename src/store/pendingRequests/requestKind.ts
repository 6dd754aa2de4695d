import type { ApiError } from '../../api/apiError';
import type { AppThunk } from '../createStore';

export type RequestOutcome<Result> =
  | { status: 'completed'; result: Result }
  | { status: 'refused'; error: ApiError }
  /** The request has had no effect, and can have none later. */
  | { status: 'notExecuted' };

/** A write whose outcome the user must learn even if its response is lost. A user has at most one of each kind pending. */
export interface RequestKind<Payload, Result> {
  /** Part of a storage key, so it never changes. */
  name: string;
  send(id: string, payload: Payload): AppThunk<Promise<{ data?: Result; error?: unknown }>>;
  /**
   * Asks the server what became of request `id`, and is repeated while it resolves to undefined. It also runs for a
   * request that an earlier release stored, so it receives no payload.
   */
  settle(id: string): AppThunk<Promise<RequestOutcome<Result> | undefined>>;
}
