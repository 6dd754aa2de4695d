import StarOff from 'lucide-react-native/icons/star-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyles, sizes, spacing, useColors } from '../../theme';
import { AppText } from '../common';

const REMOVAL_DISTANCE = 96;

type SwipeToRemoveProps = {
  isEnabled: boolean;
  onRemove: () => void;
  /** Receives whether the latest touch became a swipe, in which case its release is not a press. */
  children: (isSwipeTouch: boolean) => ReactNode;
};

export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSwiping, setIsSwiping] = useState(false);
  // Reset by the next touch: onSwipeableClose can precede the release, and is not called for a canceled swipe.
  const [isSwipeTouch, setIsSwipeTouch] = useState(false);

  function handleTouchStart() {
    setIsSwipeTouch(false);
    return false;
  }

  function handleSwipeStart() {
    setIsSwiping(true);
    setIsSwipeTouch(true);
  }

  const renderBackdrop = () => (
    <View aria-hidden style={[styles.backdrop, isSwiping && styles.visibleBackdrop]}>
      {isSwiping && (
        <View style={styles.label}>
          <StarOff color={colors.textOnFill} size={sizes.icon} />
          <AppText variant="labelSmall" color="textOnFill">
            {t('common.remove')}
          </AppText>
        </View>
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      enabled={isEnabled}
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      renderRightActions={renderBackdrop}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onRemove}
    >
      <View onStartShouldSetResponderCapture={handleTouchStart}>{children(isSwipeTouch)}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: spacing.screen },
  visibleBackdrop: { backgroundColor: colors.negative },
  label: { alignItems: 'center', gap: 2 },
}));
