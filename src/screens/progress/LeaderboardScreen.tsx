import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetLeaderboardQuery } from '../../store/api/progressApi';
import {
  EmptyNotice,
  HeaderAction,
  ScreenContainer,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { LeaderboardHeader } from '../../components/progress/LeaderboardHeader';
import { LeaderboardItem } from '../../components/progress/LeaderboardItem';
import { LeaderboardList } from '../../components/progress/LeaderboardList';
import { LeaderboardSkeleton } from '../../components/progress/LeaderboardSkeleton';
import { LeagueRulesSheet } from '../../components/progress/LeagueRulesSheet';
import { ProgressGuestState } from '../../components/progress/ProgressGuestState';
import type { RootScreenProps } from '../../routes/routes';
import { useCurrentUser } from '../../store/hooks';
import { QueryBody } from '../../components/common/QueryBody';
import { useIsRowVisible } from './useIsRowVisible';
import { useRefreshWhileVisible } from './useRefreshWhileVisible';

export function LeaderboardScreen({ navigation }: RootScreenProps<'Leaderboard'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useGetLeaderboardQuery(undefined, { skip: !user });
  useRefreshWhileVisible(query);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);
  const { isRowVisible, scrollProps, onListLayout, onRowLayout } = useIsRowVisible();

  return (
    <ScreenContainer testID="leaderboard-screen">
      <StackHeader
        title={t('progress.leaderboard.title')}
        actions={
          <HeaderAction
            icon={Info}
            accessibilityLabel={t('progress.rules.title')}
            onPress={() => setIsRulesSheetOpen(true)}
          />
        }
      />
      {user ? (
        <QueryBody query={query} skeleton={<LeaderboardSkeleton />} {...scrollProps}>
          {(leaderboard) => (
            <>
              <LeaderboardHeader standing={leaderboard.standing} />
              {leaderboard.rows.length > 0 ? (
                <LeaderboardList
                  leaderboard={leaderboard}
                  onLayout={onListLayout}
                  onOwnRowLayout={onRowLayout}
                />
              ) : (
                <EmptyNotice
                  isCompact
                  icon={Users}
                  title={t('progress.leaderboard.emptyTitle')}
                  message={t('progress.leaderboard.emptyMessage')}
                  action={{
                    label: t('progress.leaderboard.emptyAction'),
                    onPress: () => navigation.popTo('Tabs', { screen: 'Progress', params: { tab: 'today' } }),
                  }}
                />
              )}
              {leaderboard.rows.length === 1 && (
                <EmptyNotice
                  isCompact
                  icon={Users}
                  title={t('progress.leaderboard.aloneTitle')}
                  message={t('progress.leaderboard.aloneMessage')}
                />
              )}
            </>
          )}
        </QueryBody>
      ) : (
        <ProgressGuestState />
      )}
      {user && query.data && (query.data.standing.rank === null || !isRowVisible) && (
        <StickyFooter>
          <LeaderboardItem
            row={{ ...query.data.standing, displayName: user.displayName }}
            isOwn
            testID="pinned-row"
          />
        </StickyFooter>
      )}
      <LeagueRulesSheet isOpen={isRulesSheetOpen} onClose={() => setIsRulesSheetOpen(false)} />
    </ScreenContainer>
  );
}
