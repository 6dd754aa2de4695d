import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CoinListScreen } from '../screens/markets/CoinListScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { MockTradingScreen } from '../screens/trading/MockTradingScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import type { TabRouteParams } from '../routes/routes';
import { TabBar } from './TabBar';
import { useDeepLinks } from './useDeepLinks';
import { useDeletionNotice } from './useDeletionNotice';
import { useInterruptedAction } from './useInterruptedAction';
import { useSignInAfterExpiry } from './useSignInAfterExpiry';

const Tab = createBottomTabNavigator<TabRouteParams>();

export function TabNavigator() {
  // The tabs are the bottom of the stack and mount after onboarding, so these hooks can push a screen from here.
  useDeepLinks();
  useSignInAfterExpiry();
  useDeletionNotice();
  useInterruptedAction();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Markets" getComponent={() => CoinListScreen} />
      <Tab.Screen name="Watchlist" getComponent={() => WatchlistScreen} />
      <Tab.Screen name="News" getComponent={() => NewsScreen} />
      <Tab.Screen name="Portfolio" getComponent={() => PortfolioScreen} />
      <Tab.Screen name="Trade" getComponent={() => MockTradingScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}
