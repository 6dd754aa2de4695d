import { hintDismissed, type Hint } from '../../store/firstUseSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function useHint(hint: Hint) {
  const dispatch = useAppDispatch();
  const isPending = useAppSelector((state) => state.firstUse.pendingHints.includes(hint));
  return { isPending, dismissHint: () => dispatch(hintDismissed(hint)) };
}
