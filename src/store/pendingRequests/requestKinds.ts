import { deletionRequest } from '../accounts/deletionRequest';
import { feedbackRequest } from '../feedback/feedbackRequest';
import { orderRequest, resetRequest } from '../trading/tradingRequests';
import type { RequestKind } from './requestKind';

/** The kinds that are settled after a lost response or a restart. */
export const requestKinds: RequestKind<never, unknown>[] = [
  feedbackRequest,
  deletionRequest,
  orderRequest,
  resetRequest,
];
