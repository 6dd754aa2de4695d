import StarOff from 'lucide-react-native/icons/star-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../common';

const REMOVAL_DISTANCE = 96;

type SwipeToRemoveProps = {
  isEnabled: boolean;
  onRemove: () => void;
  /** Receives whether a swipe is under way, during which the row must not take a press. */
  children: (isSwiping: boolean) => ReactNode;
};

export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps) {
  const { t } = useTranslation();
  const [isSwiping, setIsSwiping] = useState(false);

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
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onRemove}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: spacing.screen },
  visibleBackdrop: { backgroundColor: colors.negative },
  label: { alignItems: 'center', gap: 2 },
});
