import { useEffect } from 'react';
import { useAcknowledgeCelebrationsMutation, useGetProgressQuery } from '../api/progressApi';
import { useAppSelector } from '../hooks';

/** The oldest celebration not yet shown. Those that were are acknowledged whenever the server still lists them. */
export function useNextCelebration() {
  const { data, fulfilledTimeStamp } = useGetProgressQuery();
  const shownId = useAppSelector((state) => state.shownProgress.celebrationId);
  const [acknowledgeCelebrations] = useAcknowledgeCelebrationsMutation();
  const isAcknowledgementDue = data?.celebrations.some(({ id }) => id <= shownId);

  useEffect(() => {
    if (isAcknowledgementDue) void acknowledgeCelebrations(shownId);
  }, [acknowledgeCelebrations, fulfilledTimeStamp, isAcknowledgementDue, shownId]);

  return data?.celebrations.find(({ id }) => id > shownId);
}
