import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch } from './createStore';
import type { RootState } from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = () => useStore<RootState>();

/** Null for a guest. */
export const useCurrentUser = () => useAppSelector((state) => state.session.user);
export const useIsOnline = () => useAppSelector((state) => state.device.isOnline);
export const useIsForeground = () => useAppSelector((state) => state.device.isForeground);

/** Returns a function that reads the server's clock, in milliseconds since the epoch. */
export function useServerClock(): () => number {
  const offsetMs = useAppSelector((state) => state.device.serverTimeOffsetMs);
  return useCallback(() => Date.now() + offsetMs, [offsetMs]);
}
