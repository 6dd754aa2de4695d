import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeagueResult } from '../../api/generated';
import { useAcknowledgeLeagueResultMutation } from '../../store/api/progressApi';
import { useServices } from '../../services/useServices';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { leagueResultShown } from '../../store/progress/shownProgressSlice';
import { spacing } from '../../theme';
import { AppText, Button, Sheet } from '../common';
import { EmblemShowcase, SHOWCASE_EMBLEM_SIZE } from './EmblemShowcase';
import { LeagueEmblem } from './LeagueEmblem';

/** Opens by itself while its screen is focused, until the user has closed it once. */
export function LeagueResultSheet({ result }: { result: LeagueResult }) {
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormatters();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [acknowledgeResult] = useAcknowledgeLeagueResultMutation();
  const { groupId, league, nextLeague, movement, rank, weekXp } = result;
  const isShown = useAppSelector((state) => state.shownProgress.resultGroupId === groupId);
  const isOpen = useIsFocused() && !isShown;
  const isPromotion = movement === 'up';

  useEffect(() => {
    if (isShown) void acknowledgeResult(groupId);
  }, [acknowledgeResult, groupId, isShown]);

  useEffect(() => {
    if (isOpen && isPromotion) haptics.trigger('success');
  }, [haptics, isOpen, isPromotion]);

  const closeSheet = () => dispatch(leagueResultShown(groupId));

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t('progress.result.title')}>
      <EmblemShowcase isCelebrated={isPromotion}>
        <LeagueEmblem league={nextLeague} size={SHOWCASE_EMBLEM_SIZE} />
      </EmblemShowcase>
      <AppText variant="title" align="center">
        {t(`progress.result.${movement}`, { league: t(`progress.league.${nextLeague}`) })}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('progress.result.summary', {
          rank: formatOrdinal(rank),
          league: t(`progress.league.${league}`),
          xp: formatNumber(weekXp),
        })}
      </AppText>
      <Button label={t('progress.result.continue')} onPress={closeSheet} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md } });
