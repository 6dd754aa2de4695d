import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestOutcome } from './requestKind';

export type PendingRequest =
  | { id: string; status: 'sending' }
  | { id: string; status: 'checking' }
  | { id: string; status: 'settled'; outcome: RequestOutcome<unknown> };

/** By the name of the request's kind. */
const initialState: Record<string, PendingRequest | undefined> = {};

export const pendingRequestsSlice = createSlice({
  name: 'pendingRequests',
  initialState,
  reducers: {
    requestChanged: (
      state,
      { payload }: PayloadAction<{ kindName: string; request: PendingRequest | undefined }>,
    ) => ({
      ...state,
      [payload.kindName]: payload.request,
    }),
  },
});

export const { requestChanged } = pendingRequestsSlice.actions;
