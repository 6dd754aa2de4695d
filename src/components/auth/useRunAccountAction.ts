import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RouteTarget } from '../../routes/routes';
import { hintDismissed } from '../../store/firstUseSlice';
import { useAppDispatch } from '../../store/hooks';
import type { AccountAction } from '../../store/session/interruptedActionSlice';
import { useSetArticleSaved } from '../news/useSetArticleSaved';
import { useWatchlistActions } from '../watchlist/useWatchlistActions';

/** The returned function performs an action for the signed-in user. */
export function useRunAccountAction(): (action: AccountAction) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { addCoin } = useWatchlistActions();
  const setArticleSaved = useSetArticleSaved();

  function openRoute({ name, params }: RouteTarget) {
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
  }

  return (action) => {
    switch (action.type) {
      case 'openRoute':
        return openRoute(action.route);
      case 'finishFirstTradeGuide':
        dispatch(hintDismissed('starterCard'));
        dispatch(hintDismissed('usdt'));
        return openRoute(action.route);
      case 'watchCoin':
        return addCoin(action.coinId);
      case 'saveArticle':
        return setArticleSaved(action.item, true);
    }
  };
}
