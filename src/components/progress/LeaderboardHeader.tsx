import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeagueStanding } from '../../api/generated';
import { getAdjacentLeague } from '../../domain/leagues';
import { joinDetails } from '../../i18n/text';
import { spacing } from '../../theme';
import { AppText, useIsNarrowLayout } from '../common';
import { LeagueEmblem } from './LeagueEmblem';
import { useRemainingTime } from './useRemainingTime';

const EMBLEM_SLOTS = [
  { offset: -2, size: 38, opacity: 0.45 },
  { offset: -1, size: 46, opacity: 0.7 },
  { offset: 0, size: 82, opacity: 1 },
  { offset: 1, size: 46, opacity: 0.7 },
  { offset: 2, size: 38, opacity: 0.45 },
];

export function LeaderboardHeader({ standing: { league, weekEndsAt } }: { standing: LeagueStanding }) {
  const { t } = useTranslation();
  const remainingTime = useRemainingTime(weekEndsAt);
  const isNarrow = useIsNarrowLayout();
  const nextLeague = getAdjacentLeague(league, 1);
  const promotionText = nextLeague
    ? t('progress.leaderboard.promotion', { league: t(`progress.league.${nextLeague}`) })
    : t('progress.leaderboard.topLeague');
  const endText = remainingTime && t('progress.standing.endsIn', { duration: remainingTime });
  return (
    <View style={styles.header}>
      <View style={styles.emblems}>
        {EMBLEM_SLOTS.map(({ offset, size, opacity }) => {
          const slotLeague = getAdjacentLeague(league, offset);
          return (
            <View key={offset} style={{ width: size, opacity }}>
              {slotLeague && <LeagueEmblem league={slotLeague} size={size} />}
            </View>
          );
        })}
      </View>
      <AppText variant="title" role="heading" align="center">
        {t(`progress.league.${league}`)}
      </AppText>
      <AppText color="textTertiary" align="center">
        {isNarrow
          ? [endText, promotionText].filter(Boolean).join('\n')
          : joinDetails([promotionText, endText])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2 },
  emblems: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
