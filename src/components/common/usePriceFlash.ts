import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../theme';

type FlashColor = 'positive' | 'negative';
type FlashState = { coinId: string; price: number; color?: FlashColor };

/** Returns the direction's color briefly after `price` changes. A recycled row that gets another `coinId` does not flash. */
export function usePriceFlash(coinId: string, price: number): FlashColor | undefined {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState<FlashState>({ coinId, price });

  if (state.coinId !== coinId || !Object.is(state.price, price)) {
    const hasMoved = state.coinId === coinId && !Number.isNaN(price - state.price);
    const color = price > state.price ? 'positive' : 'negative';
    setState({ coinId, price, color: hasMoved && !isMotionReduced ? color : undefined });
  }

  useEffect(() => {
    if (!state.color) return;
    const timer = setTimeout(() => setState({ ...state, color: undefined }), durationsMs.priceFlash);
    return () => clearTimeout(timer);
  }, [state]);

  return state.color;
}
