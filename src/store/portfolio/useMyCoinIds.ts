import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../hooks';
import { selectMyCoinIds } from './selectors';

/** The ids of the watched and the held coins; empty for a guest. */
export function useMyCoinIds(): string[] {
  return useAppSelector(selectMyCoinIds, shallowEqual);
}
