import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ProgressOverview, TaskType } from '../../api/generated';
import { useGetProgressQuery } from '../../store/api/progressApi';
import { AlertsBellAction } from '../../components/alerts/AlertsBellAction';
import { ScreenContainer, TabHeader } from '../../components/common';
import { AchievementGrid } from '../../components/progress/AchievementGrid';
import { LeagueCard } from '../../components/progress/LeagueCard';
import { LeagueResultSheet } from '../../components/progress/LeagueResultSheet';
import { ProgressGuestState } from '../../components/progress/ProgressGuestState';
import { ProgressSkeleton } from '../../components/progress/ProgressSkeleton';
import { StatisticsSection } from '../../components/progress/StatisticsSection';
import { StreakCard } from '../../components/progress/StreakCard';
import { TaskList } from '../../components/progress/TaskList';
import { WelcomeCard } from '../../components/progress/WelcomeCard';
import type { TabRouteParams } from '../../routes/routes';
import { useCurrentUser } from '../../store/hooks';
import { QueryBody } from '../../components/common/QueryBody';
import { useRefreshWhileVisible } from './useRefreshWhileVisible';

const TASK_TABS = {
  check_watchlist: 'Watchlist',
  read_news: 'News',
  make_trade: 'Trade',
  close_profit: 'Trade',
  plan_trade: 'Trade',
  finish_lesson: 'Progress',
  finish_replay: 'Progress',
} as const satisfies Record<TaskType, keyof TabRouteParams>;

export function ProgressScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useGetProgressQuery(undefined, { skip: !user });
  useRefreshWhileVisible(query);
  return (
    <ScreenContainer testID="progress-screen">
      <TabHeader title={t('progress.title')} actions={<AlertsBellAction />} />
      {user ? (
        <QueryBody query={query} skeleton={<ProgressSkeleton />}>
          {(progress) => <ProgressSections progress={progress} />}
        </QueryBody>
      ) : (
        <ProgressGuestState />
      )}
    </ScreenContainer>
  );
}

function ProgressSections({ progress }: { progress: ProgressOverview }) {
  const navigation = useNavigation();
  const openTab = (screen: keyof TabRouteParams) => navigation.navigate('Tabs', { screen });
  // Before the first XP, the tasks come first and the league and streak follow.
  const isNewUser = progress.xp === 0;
  const standingCards = (
    <>
      <LeagueCard
        progress={progress}
        variant={isNewUser ? 'plain' : 'gold'}
        onPress={() => navigation.navigate('Leaderboard')}
      />
      <StreakCard progress={progress} />
    </>
  );
  return (
    <>
      {isNewUser ? <WelcomeCard /> : standingCards}
      <TaskList
        tasks={progress.tasks}
        endsAt={progress.tasksEndAt}
        onSelect={(type) => openTab(TASK_TABS[type])}
      />
      {isNewUser && standingCards}
      <AchievementGrid achievements={progress.achievements} />
      <StatisticsSection statistics={progress.statistics} onOpenTrading={() => openTab('Trade')} />
      {progress.leagueResult && <LeagueResultSheet result={progress.leagueResult} />}
    </>
  );
}
