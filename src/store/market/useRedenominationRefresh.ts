import { useEffect, useRef } from 'react';
import { alertsApi } from '../api/alertsApi';
import { portfolioApi } from '../api/portfolioApi';
import { tradingApi } from '../api/tradingApi';
import { useAppDispatch, useAppSelector } from '../hooks';
import { synchronizeUserData } from '../writeQueue/synchronize';

/** Reloads the user's records when the quotes report a new redenomination, in which the server has converted them. */
export function useRedenominationRefresh(): void {
  const dispatch = useAppDispatch();
  const latestTime = useAppSelector(({ marketData }) => marketData.redenominations.at(-1)?.time);
  const handledTimeRef = useRef(latestTime);

  useEffect(() => {
    if (latestTime === undefined || latestTime === handledTimeRef.current) return;
    handledTimeRef.current = latestTime;
    void dispatch(synchronizeUserData());
    dispatch(portfolioApi.util.invalidateTags(['PortfolioHistory']));
    dispatch(tradingApi.util.invalidateTags(['MockAccount', 'MockTrade']));
    dispatch(alertsApi.util.invalidateTags(['Alerts']));
  }, [latestTime, dispatch]);
}
