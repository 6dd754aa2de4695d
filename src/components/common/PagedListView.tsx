import type { ReactElement } from 'react';
import type { PagedList } from '../../store/api/usePagedList';
import { spacing } from '../../theme';
import { PageStatus } from './PageStatus';
import { PullToRefresh } from './PullToRefresh';
import { RecyclingList } from './RecyclingList';
import { useBottomPadding } from './useBottomPadding';

type PagedListViewProps<Item> = {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
};

/** The whole body of a screen that is one paged list. */
export function PagedListView<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
}: PagedListViewProps<Item>) {
  const paddingBottom = useBottomPadding();
  return (
    <RecyclingList
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListFooterComponent={list.items?.length === 0 ? emptyState : <PageStatus list={list} />}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={<PullToRefresh onRefresh={list.refreshList} />}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
    />
  );
}
