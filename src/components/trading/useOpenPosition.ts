import type { MockTrade } from '../../api/generated';
import { useGetMockAccountQuery } from '../../store/api/tradingApi';
import { useCurrentUser } from '../../store/hooks';

/** The user's open mock position in a coin; undefined for a guest. */
export function useOpenPosition(coinId: string): MockTrade | undefined {
  const { currentData: account } = useGetMockAccountQuery(undefined, { skip: useCurrentUser() === null });
  return account?.positions.find((position) => position.coinId === coinId);
}
