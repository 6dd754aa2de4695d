import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Celebration } from '../../api/generated';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useIsForeground } from '../../store/hooks';
import { celebrationShown } from '../../store/progress/shownProgressSlice';
import { useNextCelebration } from '../../store/progress/useNextCelebration';
import { createStyles, radii, sizes, spacing, withOpacity } from '../../theme';
import { AppText, Glow, useIsOverlayOpen, useToastHeight } from '../common';
import { AchievementEmblem } from './AchievementEmblem';
import { HexEmblem } from './HexEmblem';

const VISIBLE_MS = 2800;
const EMBLEM_SIZE = 38;
// Clears the tab bar and a sticky footer.
const BOTTOM_OFFSET = sizes.button + spacing.xxxl + spacing.xs;

function describeCelebration(celebration: Celebration, t: TFunction) {
  switch (celebration.kind) {
    case 'task':
      return {
        emblem: <HexEmblem icon={Check} color="discipline" size={EMBLEM_SIZE} />,
        title: t(`progress.taskGoal.${celebration.taskType}`, { count: celebration.target }),
        reward: t('progress.xpGain', { xp: celebration.xp }),
      };
    case 'level':
      return {
        emblem: <HexEmblem icon={ChevronsUp} color="gold" size={EMBLEM_SIZE} />,
        title: t('progress.level', { level: celebration.level }),
      };
    case 'achievement':
      return {
        emblem: <AchievementEmblem code={celebration.code} size={EMBLEM_SIZE} />,
        title: t(`progress.achievementName.${celebration.code}`),
      };
  }
}

/** Shows the signed-in user's celebrations one at a time, above any screen. They wait while a sheet is open. */
export function CelebrationHost() {
  const celebration = useNextCelebration();
  const isForeground = useIsForeground();
  const isOverlayOpen = useIsOverlayOpen();
  return celebration && isForeground && !isOverlayOpen ? (
    <CelebrationBanner key={celebration.id} celebration={celebration} />
  ) : null;
}

function CelebrationBanner({ celebration }: { celebration: Celebration }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const toastHeight = useToastHeight();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const { emblem, title, reward } = describeCelebration(celebration, t);
  const caption = t(`progress.celebration.${celebration.kind}`);
  const announcement = [caption, title, reward].filter(Boolean).join(', ');

  useEffect(() => {
    haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(announcement);
    const timer = setTimeout(() => dispatch(celebrationShown(celebration.id)), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [announcement, celebration.id, dispatch, haptics]);

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.banner, { bottom: bottom + BOTTOM_OFFSET + toastHeight }]}
      testID="celebration"
    >
      <Glow opacity={0.2} />
      <Animated.View entering={ZoomIn.springify()}>{emblem}</Animated.View>
      <View style={styles.texts}>
        <AppText variant="labelSmall" color="accent">
          {caption}
        </AppText>
        <AppText weight="semibold">{title}</AppText>
      </View>
      {reward && (
        <AppText weight="semibold" color="accent" isNumeric>
          {reward}
        </AppText>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: withOpacity(colors.accent, 0.4),
    borderRadius: radii.card,
    backgroundColor: colors.surfaceFloating,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
}));
