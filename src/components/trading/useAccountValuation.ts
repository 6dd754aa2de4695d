import { useMemo } from 'react';
import type { MockAccount } from '../../api/generated';
import { valueAccount } from '../../domain/trading/valuation';
import { useCoins } from '../../store/market';

export function useAccountValuation(account: MockAccount) {
  const coinsById = useCoins(account.positions.map(({ coinId }) => coinId));
  return useMemo(() => valueAccount(account, coinsById), [account, coinsById]);
}
