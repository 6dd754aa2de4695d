import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, getTint, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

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
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]} testID={testID}>
      <Icon color={colors[color]} size={18} />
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
      {action && <TextButton {...action} color={color} style={styles.action} />}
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
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { maxWidth: '42%' },
});
