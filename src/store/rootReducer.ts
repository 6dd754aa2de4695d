import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { deviceSlice } from './deviceSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionEnded, sessionSlice } from './session/sessionSlice';

/** Resets a slice that holds one user's data when that user's session ends. */
export function scopeToUser<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action);
}

export const rootReducer = combineSlices({
  api: api.reducer,
  device: deviceSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
