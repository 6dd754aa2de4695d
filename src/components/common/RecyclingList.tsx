// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the wrapper that the rule names.
import { FlashList, useFlashListContext, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, type Ref } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

// By default FlashList follows its old top row after a sort or a refresh, leaving the new top rows out of view.
const KEEP_SCROLL_OFFSET = { disabled: true };

/**
 * Drops a layout event that arrives after the list has shrunk below `index`.
 * FlashList 2.3 throws on such an event (Shopify/flash-list#2291).
 */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  function forwardLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }
  return <View {...viewProps} onLayout={forwardLayout} />;
}

type RecyclingListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

// FlashList 2.3 can also throw this while rendering a recycled cell of a list that has shrunk
// (Shopify/flash-list#2440). A new instance has no such cell.
const STALE_CELL_MESSAGE = 'index out of bounds, not enough layouts';

function RemountList({ error, resetErrorBoundary }: FallbackProps) {
  useLayoutEffect(() => resetErrorBoundary(), [resetErrorBoundary]);
  if (!(error instanceof Error && error.message === STALE_CELL_MESSAGE)) throw error;
  return null;
}

export function RecyclingList<Item>(props: RecyclingListProps<Item>) {
  return (
    <ErrorBoundary FallbackComponent={RemountList}>
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        {...props}
      />
    </ErrorBoundary>
  );
}
