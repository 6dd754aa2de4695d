import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Whether a row of a list, which is a direct child of a scroll view, is wholly inside the viewport. */
export function useIsRowVisible() {
  const geometry = useRef({ scrollOffset: 0, viewportHeight: Infinity, listTop: 0, rowTop: 0, rowHeight: 0 });
  const [isRowVisible, setIsRowVisible] = useState(true);

  function updateGeometry(changes: Partial<typeof geometry.current>) {
    geometry.current = { ...geometry.current, ...changes };
    const { scrollOffset, viewportHeight, listTop, rowTop, rowHeight } = geometry.current;
    const top = listTop + rowTop - scrollOffset;
    setIsRowVisible(top >= 0 && top + rowHeight <= viewportHeight);
  }

  return {
    isRowVisible,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        updateGeometry({ scrollOffset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        updateGeometry({ viewportHeight: nativeEvent.layout.height }),
    },
    onListLayout: ({ nativeEvent }: LayoutChangeEvent) => updateGeometry({ listTop: nativeEvent.layout.y }),
    onRowLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      updateGeometry({ rowTop: layout.y, rowHeight: layout.height }),
  };
}
