import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { getTextColor, getTint, radii, spacing, useColors, type ColorName } from '../../theme';
import { AppText } from './AppText';

type TagProps = { label: string; color?: ColorName; icon?: LucideIcon };

/** A small non-interactive label, such as a rank, "Breaking" or "Waiting". */
export function Tag({ label, color = 'textSecondary', icon: Icon }: TagProps) {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: getTint(colors[color]) }]}>
      {Icon && <Icon color={getTextColor(colors, color)} size={12} />}
      <AppText variant="labelSmall" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
