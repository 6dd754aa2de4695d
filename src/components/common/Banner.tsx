import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getTextColor, getTint, radii, sizes, spacing, typography, useColors } from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { useFontScale } from './useFontScale';

const ICON_SIZE = 18;
const MIN_TEXT_WIDTH = 132;
const VERTICAL_PADDING = (sizes.touchTarget - typography.bodySmall.lineHeight) / 2;

type BannerProps = {
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  color?: 'accent' | 'negative' | 'positive' | 'blue';
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** The action sits beside the text, and below it only when it would leave the text less than `MIN_TEXT_WIDTH`. */
export function Banner({ icon: Icon, title, message, action, color = 'accent', style, testID }: BannerProps) {
  const colors = useColors();
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]} testID={testID}>
      <View style={[styles.icon, title !== undefined && styles.centeredIcon]}>
        <Icon color={getTextColor(colors, color)} size={ICON_SIZE} />
      </View>
      <View style={styles.content}>
        <View accessible role="alert" aria-live="polite" style={[styles.texts, { flexBasis: minTextWidth }]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  icon: { height: sizes.touchTarget, justifyContent: 'center' },
  centeredIcon: { alignSelf: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: VERTICAL_PADDING,
  },
  texts: { flexGrow: 1, gap: 2 },
  // The touch target overlaps the padding, which keeps the banner short.
  action: { marginVertical: -VERTICAL_PADDING },
});
