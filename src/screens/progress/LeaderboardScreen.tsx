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
import { useRefreshWhileVisible } from './useRefreshWhileVisible';

export function LeaderboardScreen({ navigation }: RootScreenProps<'Leaderboard'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useGetLeaderboardQuery(undefined, { skip: !user });
  useRefreshWhileVisible(query);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);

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
        <QueryBody query={query} skeleton={<LeaderboardSkeleton />}>
          {(leaderboard) => (
            <>
              <LeaderboardHeader standing={leaderboard.standing} />
              {leaderboard.rows.length > 0 ? (
                <LeaderboardList leaderboard={leaderboard} />
              ) : (
                <EmptyNotice
                  isCompact
                  icon={Users}
                  title={t('progress.leaderboard.emptyTitle')}
                  message={t('progress.leaderboard.emptyMessage')}
                  action={{
                    label: t('progress.leaderboard.emptyAction'),
                    onPress: () => navigation.popTo('Tabs', { screen: 'Progress' }),
                  }}
                />
              )}
            </>
          )}
        </QueryBody>
      ) : (
        <ProgressGuestState />
      )}
      {user && query.data && (
        <StickyFooter>
          <LeaderboardItem
            row={{ ...query.data.standing, displayName: user.displayName }}
            isOwn
            testID="own-row"
          />
        </StickyFooter>
      )}
      <LeagueRulesSheet isOpen={isRulesSheetOpen} onClose={() => setIsRulesSheetOpen(false)} />
    </ScreenContainer>
  );
}
