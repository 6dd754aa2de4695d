import type { TradeFeedbackRequest, TradeFeedbackResponse } from '../../api/generated';
import { feedbackApi } from '../api/feedbackApi';
import type { RequestKind } from '../pendingRequests/requestKind';

const { requestFeedback, settleFeedbackRequest } = feedbackApi.endpoints;

export const feedbackRequest: RequestKind<Omit<TradeFeedbackRequest, 'id'>, TradeFeedbackResponse> = {
  name: 'feedback',
  send: (id, request) => (dispatch) =>
    dispatch(requestFeedback.initiate({ id, ...request }, { track: false })),
  settle: (id) => async (dispatch) => {
    const { data } = await dispatch(settleFeedbackRequest.initiate(id, { track: false }));
    if (!data) return undefined;
    return data.feedback
      ? { status: 'completed', result: { ...data.feedback, isExisting: false } }
      : { status: 'notExecuted' };
  },
};
