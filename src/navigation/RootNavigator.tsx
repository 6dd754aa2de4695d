import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AlertFormScreen } from '../screens/alerts/AlertFormScreen';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { LinkSentScreen } from '../screens/auth/LinkSentScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { RedeemLinkScreen } from '../screens/auth/RedeemLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { CoinChartScreen } from '../screens/coin/CoinChartScreen';
import { CoinComparisonScreen } from '../screens/coin/CoinComparisonScreen';
import { CoinDetailScreen } from '../screens/coin/CoinDetailScreen';
import { CategoryScreen } from '../screens/markets/CategoryScreen';
import { SentimentScreen } from '../screens/markets/SentimentScreen';
import { ArticleScreen } from '../screens/news/ArticleScreen';
import { NewsSearchScreen } from '../screens/news/NewsSearchScreen';
import { SavedNewsScreen } from '../screens/news/SavedNewsScreen';
import { HoldingScreen } from '../screens/portfolio/HoldingScreen';
import { PortfolioImportScreen } from '../screens/portfolio/PortfolioImportScreen';
import { TransactionFormScreen } from '../screens/portfolio/TransactionFormScreen';
import { LessonScreen } from '../screens/learning/LessonScreen';
import { LeaderboardScreen } from '../screens/progress/LeaderboardScreen';
import { ReplayHistoryScreen } from '../screens/replay/ReplayHistoryScreen';
import { ReplayOrderScreen } from '../screens/replay/ReplayOrderScreen';
import { ReplayScreen } from '../screens/replay/ReplayScreen';
import { DisplayNameScreen } from '../screens/settings/DisplayNameScreen';
import { EmailScreen } from '../screens/settings/EmailScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PasswordScreen } from '../screens/settings/PasswordScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ArchivedTradesScreen } from '../screens/trading/ArchivedTradesScreen';
import { ClosedTradeScreen } from '../screens/trading/ClosedTradeScreen';
import { FirstTradeScreen } from '../screens/trading/FirstTradeScreen';
import { StatisticsScreen } from '../screens/trading/StatisticsScreen';
import { TradeJournalScreen } from '../screens/trading/TradeJournalScreen';
import { FeedbackHistoryScreen } from '../screens/trading/FeedbackHistoryScreen';
import { ExitPlanScreen } from '../screens/trading/ExitPlanScreen';
import { PlanTradeScreen } from '../screens/trading/PlanTradeScreen';
import { PositionScreen } from '../screens/trading/PositionScreen';
import { TradeFeedbackScreen } from '../screens/trading/TradeFeedbackScreen';
import { useAppSelector } from '../store/hooks';
import type { RootRouteParams } from '../routes/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRouteParams>();

/** No screen uses a native modal presentation, which would cover sheets and toasts on iOS. */
export function RootNavigator() {
  const isOnboardingComplete = useAppSelector((state) => state.preferences.isOnboardingComplete);
  if (!isOnboardingComplete) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="LinkSent" component={LinkSentScreen} />
      <Stack.Screen name="RedeemLink" component={RedeemLinkScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="AlertForm" component={AlertFormScreen} />
      <Stack.Screen
        name="CoinDetail"
        component={CoinDetailScreen}
        // A native stack cannot reorder its screens, so navigate with `pop` wherever the coin may be open already.
        getId={({ params }) => params.coinId}
        // A swipe across the chart scrubs it; only one from the screen's edge goes back.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="CoinChart"
        component={CoinChartScreen}
        options={{ animation: 'fade', fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="CoinComparison"
        component={CoinComparisonScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Holding" component={HoldingScreen} />
      <Stack.Screen name="PortfolioImport" component={PortfolioImportScreen} />
      <Stack.Screen name="TransactionForm" component={TransactionFormScreen} />
      <Stack.Screen name="Lesson" component={LessonScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Stack.Screen name="Category" component={CategoryScreen} />
      <Stack.Screen name="Replay" component={ReplayScreen} options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen
        name="ReplayOrder"
        component={ReplayOrderScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="ReplayHistory" component={ReplayHistoryScreen} />
      <Stack.Screen name="Sentiment" component={SentimentScreen} />
      <Stack.Screen
        name="Position"
        component={PositionScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="PlanTrade"
        component={PlanTradeScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="ExitPlan"
        component={ExitPlanScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="FirstTrade" component={FirstTradeScreen} />
      <Stack.Screen name="ArchivedTrades" component={ArchivedTradesScreen} />
      <Stack.Screen
        name="ClosedTrade"
        component={ClosedTradeScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="TradeJournal" component={TradeJournalScreen} />
      <Stack.Screen
        name="Statistics"
        component={StatisticsScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="TradeFeedback" component={TradeFeedbackScreen} />
      <Stack.Screen name="FeedbackHistory" component={FeedbackHistoryScreen} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="NewsSearch" component={NewsSearchScreen} />
      <Stack.Screen name="SavedNews" component={SavedNewsScreen} />
    </Stack.Navigator>
  );
}
