import { deletionRequest } from '../accounts/deletionRequest';
import type { RequestKind } from './requestKind';

/** The kinds that are settled after a lost response or a restart. */
export const requestKinds: RequestKind<never, unknown>[] = [deletionRequest];
