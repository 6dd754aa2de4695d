import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Currency,
  CategoryId,
  LessonId,
  LinkRedemption,
  LinkRequest,
  LimitOrder,
  MockTrade,
} from '../api/generated';

/** The fields of the buy form, as they pass to Plan this trade and back. */
export type BuyDraft = {
  amount?: { value: string; unit: 'usdt' | 'coin' };
  /** Absent for a buy at the market price. */
  limitPriceUsd?: string;
  /** The waiting order that the draft edits, as it was when the edit began. */
  editedOrder?: LimitOrder;
  plan: Pick<MockTrade, 'stopPriceUsd' | 'targetPriceUsd' | 'setupTag' | 'entryNote'>;
};

export const PROGRESS_TABS = ['today', 'learn', 'achievements'] as const;

export type ProgressTab = (typeof PROGRESS_TABS)[number];

export type TabRouteParams = {
  Markets: undefined;
  Watchlist: { isPickerOpen?: boolean } | undefined;
  News: { coinId?: string } | undefined;
  Portfolio: undefined;
  Trade: { coinId?: string; side?: 'buy' | 'sell'; draft?: BuyDraft } | undefined;
  Progress: { tab?: ProgressTab } | undefined;
};

export type RootRouteParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;

  CoinDetail: { coinId: string };
  Category: { categoryId: CategoryId };
  CoinChart: { coinId: string };
  CoinComparison: { coinId: string };
  Sentiment: undefined;

  Article: { newsItemId: string };
  NewsSearch: undefined;
  SavedNews: undefined;

  /** `reason` is a translated sentence on why an account is needed. */
  SignIn: { reason?: string; email?: string; linkPurpose?: LinkRequest['purpose'] } | undefined;
  SignUp: { reason?: string; email?: string } | undefined;
  LinkSent: { request: LinkRequest; sentAtMs: number };
  RedeemLink: { code?: string; purpose?: string } | undefined;
  Settings: undefined;
  DisplayName: undefined;
  Email: undefined;
  /** With a `prompt`, a redeemed link has replaced the current password. */
  Password: { prompt?: LinkRedemption['passwordPrompt'] } | undefined;
  Licenses: undefined;
  NotificationSettings: undefined;

  Alerts: undefined;
  /** A `target` without a `currency` is in USD. */
  AlertForm:
    | {
        alertId?: string;
        coinId?: string;
        direction?: 'above' | 'below';
        target?: string;
        currency?: Currency;
      }
    | undefined;

  TransactionForm: { transactionId?: string; coinId?: string; refusedWriteId?: string } | undefined;
  Holding: { coinId: string };
  PortfolioImport: undefined;

  /** Leads on to ClosedTrade if the position has been closed. */
  Position: { tradeId: string };
  FirstTrade: undefined;
  PlanTrade: { coinId: string; draft: BuyDraft };
  ExitPlan: { tradeId: string };
  ArchivedTrades: undefined;
  ClosedTrade: { tradeId: string };
  TradeJournal: { tradeId: string };
  Statistics: undefined;
  /** Opens the past feedback `feedbackId`, or else requests one on `tradeIds`, by default the latest 20 trades. */
  TradeFeedback: { feedbackId?: string; tradeIds?: string[] };
  FeedbackHistory: undefined;

  Leaderboard: undefined;
  /** With a `completionId`, the lesson's end is shown. */
  Lesson: { lessonId: LessonId; completionId?: string };
  Replay: undefined;
  /** A buy, or a change of the position's exit plan. */
  ReplayOrder: { type: 'buy' | 'plan' };
  ReplayHistory: undefined;
};

/** A route of the root stack with its params. */
export type RouteTarget = {
  [Name in keyof RootRouteParams]: { name: Name; params?: RootRouteParams[Name] };
}[keyof RootRouteParams];

const AUTH_ROUTE_NAMES: string[] = [
  'SignIn',
  'SignUp',
  'LinkSent',
  'RedeemLink',
  'Password',
  'Email',
] satisfies (keyof RootRouteParams)[];

export const isAuthRoute = ({ name }: { name: string }): boolean => AUTH_ROUTE_NAMES.includes(name);

export type RootScreenProps<Name extends keyof RootRouteParams> = NativeStackScreenProps<
  RootRouteParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabRouteParams> = CompositeScreenProps<
  BottomTabScreenProps<TabRouteParams, Name>,
  NativeStackScreenProps<RootRouteParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends RootRouteParams {}
  }
}

export const navigationRef = createNavigationContainerRef<RootRouteParams>();
