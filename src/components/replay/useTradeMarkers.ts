import { useTranslation } from 'react-i18next';
import type { ReplayCandle } from '../../api/generated';
import { getCandle } from '../../domain/replay/candles';
import type { ReplayAccount } from '../../domain/replay/simulateReplay';
import type { ChartMarker } from '../chart/MarkerBadge';

/** A chart marker for each buy and sell of a replay, at its price. */
export function useTradeMarkers(
  candles: readonly ReplayCandle[],
  { trades, position }: Pick<ReplayAccount, 'trades' | 'position'>,
): ChartMarker[] {
  const { t } = useTranslation();
  const createMarker = (
    side: 'buy' | 'sell',
    { day, price }: { day: number; price: number },
  ): ChartMarker => ({
    timeMs: Date.parse(getCandle(candles, day).date),
    value: price,
    label: t(`replay.marker.${side}`),
    color: side === 'buy' ? 'blue' : 'accent',
    accessibilityLabel: t(`replay.marker.${side}Label`, { day }),
  });
  return [
    ...[...trades, ...(position ? [position] : [])].flatMap(({ buys }) =>
      buys.map((buy) => createMarker('buy', buy)),
    ),
    ...trades.map(({ exit }) => createMarker('sell', exit)),
  ];
}
