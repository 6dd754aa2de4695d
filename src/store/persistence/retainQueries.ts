import type { AppStore } from '../createStore';
import { persistedItems } from './persistedItems';

/**
 * Subscribes to each persisted query result. RTK Query removes a result without a subscriber on focus, on reconnect,
 * on tag invalidation and after `keepUnusedDataFor`, and the removal would then be written to storage.
 */
export function retainQueries(store: AppStore): void {
  const subscriptionsByCacheKey = new Map<string, { unsubscribe(): void }>();
  let isUpdating = false;

  function updateSubscriptions() {
    const queries = persistedItems.flatMap((item) => item.selectRetainedQueries?.(store.getState()) ?? []);
    const cacheKeys = new Set(queries.map(({ cacheKey }) => cacheKey));
    for (const [cacheKey, subscription] of subscriptionsByCacheKey) {
      if (cacheKeys.has(cacheKey)) continue;
      subscriptionsByCacheKey.delete(cacheKey);
      subscription.unsubscribe();
    }
    for (const { cacheKey, createSubscription } of queries) {
      if (!subscriptionsByCacheKey.has(cacheKey))
        subscriptionsByCacheKey.set(cacheKey, store.dispatch(createSubscription()));
    }
  }

  function handleStoreChange() {
    // `updateSubscriptions` dispatches, which calls this listener again.
    if (isUpdating) return;
    isUpdating = true;
    try {
      updateSubscriptions();
    } finally {
      isUpdating = false;
    }
  }

  handleStoreChange();
  store.subscribe(handleStoreChange);
}
