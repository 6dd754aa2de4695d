import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ProgressOverview, TaskType } from '../../api/generated';
import { SectionHeader, TextButton } from '../../components/common';
import { AchievementGrid } from '../../components/progress/AchievementGrid';
import { LeagueCard } from '../../components/progress/LeagueCard';
import { LeagueResultSheet } from '../../components/progress/LeagueResultSheet';
import { ProgressSkeleton } from '../../components/progress/ProgressSkeleton';
import { StatisticsSection } from '../../components/progress/StatisticsSection';
import { StreakCard } from '../../components/progress/StreakCard';
import { TaskList } from '../../components/progress/TaskList';
import { WelcomeCard } from '../../components/progress/WelcomeCard';
import { groupAchievements } from '../../domain/achievements';
import type { TabRouteParams } from '../../routes/routes';
import { ProgressBody } from './ProgressBody';

const TASK_DESTINATIONS: Record<TaskType, NavigatorScreenParams<TabRouteParams>> = {
  check_watchlist: { screen: 'Watchlist' },
  read_news: { screen: 'News' },
  make_trade: { screen: 'Trade' },
  close_profit: { screen: 'Trade' },
  plan_trade: { screen: 'Trade' },
  finish_lesson: { screen: 'Progress', params: { tab: 'learn' } },
  finish_replay: { screen: 'Progress', params: { tab: 'learn' } },
};

const RECENT_ACHIEVEMENT_COUNT = 2;

export function TodayTab() {
  return (
    <ProgressBody skeleton={<ProgressSkeleton />}>
      {(progress) => <TodaySections progress={progress} />}
    </ProgressBody>
  );
}

function TodaySections({ progress }: { progress: ProgressOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unlocked, locked } = groupAchievements(progress.achievements);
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
        onSelect={(type) => navigation.navigate('Tabs', TASK_DESTINATIONS[type])}
      />
      {isNewUser && standingCards}
      <SectionHeader
        title={t('progress.achievements.title')}
        action={
          <TextButton
            isTrailing
            label={t('common.seeAll')}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Progress', params: { tab: 'achievements' } })
            }
          />
        }
      />
      <AchievementGrid
        achievements={[
          ...unlocked.slice(0, RECENT_ACHIEVEMENT_COUNT),
          ...locked,
          ...unlocked.slice(RECENT_ACHIEVEMENT_COUNT),
        ]}
        maxRowCount={1}
      />
      <StatisticsSection
        statistics={progress.statistics}
        onOpenTrading={() => navigation.navigate('Tabs', { screen: 'Trade' })}
      />
      {progress.leagueResult && <LeagueResultSheet result={progress.leagueResult} />}
    </>
  );
}
