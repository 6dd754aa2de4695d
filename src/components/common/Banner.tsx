import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { useIsNarrowLayout } from './useIsNarrowLayout';

type BannerProps = {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  color?: 'accent' | 'negative' | 'positive';
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Banner({ icon: Icon, title, message, action, color = 'accent', style, testID }: BannerProps) {
  const isActionBelow = useIsNarrowLayout();
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]} testID={testID}>
      <Icon color={colors[color]} size={18} />
      <View style={[styles.content, !isActionBelow && styles.row]}>
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          {title !== undefined && (
            <AppText variant="bodySmall" weight="semibold" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="bodySmall" color={color}>
            {message}
          </AppText>
        </View>
        {action && (
          <TextButton
            {...action}
            color={color}
            style={isActionBelow ? styles.actionBelow : styles.actionBeside}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: spacing.md },
  actionBeside: { flexShrink: 0, maxWidth: '45%' },
  // The touch target overlaps the text's padding, which keeps the banner short.
  actionBelow: { alignSelf: 'flex-end', justifyContent: 'flex-end', marginTop: -spacing.xl },
});
