import { useIsFocused } from '@react-navigation/native';
import { useGetSentimentQuery } from '../../store/api/sentimentApi';

// The index changes hourly, but the market totals beside it follow every snapshot.
const POLLING_INTERVAL_MS = 120_000;

export function useSentiment() {
  const isFocused = useIsFocused();
  return useGetSentimentQuery(undefined, {
    pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
