import type { ChangePeriod } from '../../domain/markets/changePeriods';
import { useAppDispatch, useAppSelector } from '../hooks';
import { refreshMarket } from './marketThunks';
import { changePeriodSelected } from './marketViewSlice';

export const useChangePeriod = () => useAppSelector((state) => state.marketView.period);

/** A refresh carries only the selected period's changes, so selecting another one refreshes at once. */
export function useSelectChangePeriod(): (period: ChangePeriod) => void {
  const dispatch = useAppDispatch();
  return (period) => {
    dispatch(changePeriodSelected(period));
    void dispatch(refreshMarket());
  };
}
