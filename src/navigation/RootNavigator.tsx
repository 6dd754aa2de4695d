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

// A swipe across a chart scrubs it; only one from the screen's edge goes back.
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** No screen uses a native modal presentation, which would cover sheets and toasts on iOS. */
export function RootNavigator() {
  const isOnboardingComplete = useAppSelector((state) => state.preferences.isOnboardingComplete);
  if (!isOnboardingComplete) {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      </Stack.Navigator>
    );
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
      <Stack.Screen name="LinkSent" getComponent={() => LinkSentScreen} />
      <Stack.Screen name="RedeemLink" getComponent={() => RedeemLinkScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="DisplayName" getComponent={() => DisplayNameScreen} />
      <Stack.Screen name="Email" getComponent={() => EmailScreen} />
      <Stack.Screen name="Password" getComponent={() => PasswordScreen} />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
      <Stack.Screen name="NotificationSettings" getComponent={() => NotificationSettingsScreen} />
      <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Stack.Screen name="AlertForm" getComponent={() => AlertFormScreen} />
      <Stack.Screen
        name="CoinDetail"
        getComponent={() => CoinDetailScreen}
        // A native stack cannot reorder its screens, so navigate with `pop` wherever the coin may be open already.
        getId={({ params }) => params.coinId}
        options={CHART_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="CoinChart"
        getComponent={() => CoinChartScreen}
        options={{ ...CHART_SCREEN_OPTIONS, animation: 'fade' }}
      />
      <Stack.Screen
        name="CoinComparison"
        getComponent={() => CoinComparisonScreen}
        options={CHART_SCREEN_OPTIONS}
      />
      <Stack.Screen name="Holding" getComponent={() => HoldingScreen} />
      <Stack.Screen name="PortfolioImport" getComponent={() => PortfolioImportScreen} />
      <Stack.Screen name="TransactionForm" getComponent={() => TransactionFormScreen} />
      <Stack.Screen name="Lesson" getComponent={() => LessonScreen} options={CHART_SCREEN_OPTIONS} />
      <Stack.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
      <Stack.Screen name="Category" getComponent={() => CategoryScreen} />
      <Stack.Screen name="Replay" getComponent={() => ReplayScreen} options={CHART_SCREEN_OPTIONS} />
      <Stack.Screen
        name="ReplayOrder"
        getComponent={() => ReplayOrderScreen}
        options={CHART_SCREEN_OPTIONS}
      />
      <Stack.Screen name="ReplayHistory" getComponent={() => ReplayHistoryScreen} />
      <Stack.Screen name="Sentiment" getComponent={() => SentimentScreen} />
      <Stack.Screen name="Position" getComponent={() => PositionScreen} options={CHART_SCREEN_OPTIONS} />
      <Stack.Screen name="PlanTrade" getComponent={() => PlanTradeScreen} options={CHART_SCREEN_OPTIONS} />
      <Stack.Screen name="ExitPlan" getComponent={() => ExitPlanScreen} options={CHART_SCREEN_OPTIONS} />
      <Stack.Screen name="FirstTrade" getComponent={() => FirstTradeScreen} />
      <Stack.Screen name="ArchivedTrades" getComponent={() => ArchivedTradesScreen} />
      <Stack.Screen
        name="ClosedTrade"
        getComponent={() => ClosedTradeScreen}
        options={CHART_SCREEN_OPTIONS}
      />
      <Stack.Screen name="TradeJournal" getComponent={() => TradeJournalScreen} />
      <Stack.Screen name="Statistics" getComponent={() => StatisticsScreen} options={CHART_SCREEN_OPTIONS} />
      <Stack.Screen name="TradeFeedback" getComponent={() => TradeFeedbackScreen} />
      <Stack.Screen name="FeedbackHistory" getComponent={() => FeedbackHistoryScreen} />
      <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
      <Stack.Screen name="NewsSearch" getComponent={() => NewsSearchScreen} />
      <Stack.Screen name="SavedNews" getComponent={() => SavedNewsScreen} />
    </Stack.Navigator>
  );
}
