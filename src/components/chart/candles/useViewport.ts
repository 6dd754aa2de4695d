import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { clampOffset, zoomViewport, type Viewport } from '../../../domain/chart/candleFrame';
import { durationsMs } from '../../../theme';

const ACCESSIBILITY_ZOOM_SCALE = 2;
const RESET_DURATION_MS = 2 * durationsMs.transition;

/** The zoom and pan of a candle chart. `getViewport`, `zoomAt`, `panBy` and `resetViewport` are worklets. */
export function useViewport(defaultCount: number, candleCount: number, width: number) {
  const { t } = useTranslation();
  const zoom = useSharedValue(1);
  const offset = useSharedValue(0);

  function getViewport(): Viewport {
    'worklet';
    const count = defaultCount / zoom.get();
    return { count, offset: clampOffset(offset.get(), candleCount, count) };
  }

  function zoomAt(scale: number, focalX: number) {
    'worklet';
    const viewport = zoomViewport(getViewport(), scale, focalX, { width, candleCount });
    zoom.set(defaultCount / viewport.count);
    offset.set(viewport.offset);
  }

  function panBy(distance: number) {
    'worklet';
    const viewport = getViewport();
    offset.set(
      clampOffset(viewport.offset + (distance / width) * viewport.count, candleCount, viewport.count),
    );
  }

  function resetViewport() {
    'worklet';
    zoom.set(withTiming(1, { duration: RESET_DURATION_MS }));
    offset.set(withTiming(0, { duration: RESET_DURATION_MS }));
  }

  const actions = [
    { name: 'zoomIn', run: () => zoomAt(ACCESSIBILITY_ZOOM_SCALE, width) },
    { name: 'zoomOut', run: () => zoomAt(1 / ACCESSIBILITY_ZOOM_SCALE, width) },
    { name: 'showEarlier', run: () => panBy(width) },
    { name: 'showLater', run: () => panBy(-width) },
  ] as const;
  const accessibilityProps = {
    accessibilityActions: actions.map(({ name }) => ({ name, label: t(`chart.actions.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };

  return { zoom, offset, getViewport, zoomAt, panBy, resetViewport, accessibilityProps };
}

export type ViewportControls = ReturnType<typeof useViewport>;
