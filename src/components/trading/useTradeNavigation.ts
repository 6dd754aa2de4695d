import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a position. The handler is stable, so that memoized trade rows do not render again. */
export function useTradeNavigation(): (tradeId: string) => void {
  const navigation = useNavigation();
  return useCallback((tradeId) => navigation.navigate('Position', { tradeId }), [navigation]);
}
