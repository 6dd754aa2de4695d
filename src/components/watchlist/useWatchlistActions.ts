import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectIsCoinWatched, selectWatchedCoinIds } from '../../store/watchlist/selectors';
import type { WatchlistOperation } from '../../store/writeQueue/queuedWrite';
import { submitWrite } from '../../store/writeQueue/submitWrite';
import { showToast } from '../common';
import { getOutcomeError } from '../writeQueue/getOutcomeError';

/** Each action shows at once and goes through the write queue; a toast reports a refusal or a wait. */
export function useWatchlistActions() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();

  return useMemo(() => {
    async function submitOperation(operation: WatchlistOperation) {
      const outcome = await dispatch(submitWrite(operation));
      const error = getOutcomeError(outcome, t);
      if (error) showToast({ tone: 'error', message: error });
      // A removal has its own toast, which must keep its Undo.
      else if (outcome.status === 'waiting' && operation.type !== 'removeWatchItem')
        showToast({ message: t('queue.savedOffline') });
    }

    function addCoin(coinId: string) {
      haptics.trigger('selection');
      void submitOperation({ type: 'addWatchItem', coinId });
    }

    function reorderCoins(coinIds: string[]) {
      void submitOperation({ type: 'reorderWatchlist', coinIds });
    }

    function restoreCoin(coinId: string, index: number) {
      const coinIds = selectWatchedCoinIds(store.getState()).filter((id) => id !== coinId);
      addCoin(coinId);
      if (index < coinIds.length) reorderCoins([...coinIds.slice(0, index), coinId, ...coinIds.slice(index)]);
    }

    function removeCoin(coinId: string) {
      const state = store.getState();
      const index = selectWatchedCoinIds(state).indexOf(coinId);
      if (index < 0) return;
      haptics.trigger('selection');
      void submitOperation({ type: 'removeWatchItem', coinId });
      const undoRemoval = () => {
        if (store.getState().session.generation === state.session.generation) restoreCoin(coinId, index);
      };
      showToast({
        message: t('watchlist.removed', { symbol: state.marketData.coinsById[coinId]?.symbol ?? coinId }),
        action: { label: t('common.undo'), onPress: undoRemoval },
      });
    }

    // A second tap restores the coin, so this removal needs no Undo.
    function toggleCoin(coinId: string) {
      haptics.trigger('selection');
      const type = selectIsCoinWatched(store.getState(), coinId) ? 'removeWatchItem' : 'addWatchItem';
      void submitOperation({ type, coinId });
    }

    return { addCoin, removeCoin, toggleCoin, reorderCoins };
  }, [dispatch, haptics, store, t]);
}
