import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { AppText, Touchable } from '../common';

/** Is positioned absolutely at the top of its parent. */
export function NewClustersPill({ onPress }: { onPress: () => void }) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t('news.newStories')}
      aria-live="polite"
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <ArrowUp color={colors.textOnFill} size={sizes.iconSmall} />
        <AppText weight="semibold" color="textOnFill">
          {t('news.newStories')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
