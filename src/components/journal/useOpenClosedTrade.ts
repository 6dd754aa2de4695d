import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The handler is stable, so that memoized trade rows do not render again. */
export function useOpenClosedTrade(): (tradeId: string) => void {
  const navigation = useNavigation();
  return useCallback((tradeId) => navigation.navigate('ClosedTrade', { tradeId }), [navigation]);
}
