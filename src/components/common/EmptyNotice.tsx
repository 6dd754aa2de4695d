import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { getTextColor, getTint, radii, spacing, useColors, withOpacity, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

type EmptyNoticeProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  color?: ColorName;
  /** A smaller form with a secondary button, for one section of a screen. */
  isCompact?: boolean;
};

export function EmptyNotice({
  icon: Icon,
  title,
  message,
  action,
  color = 'accent',
  isCompact = false,
}: EmptyNoticeProps) {
  const colors = useColors();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View
        style={[
          styles.halo,
          !isCompact && { backgroundColor: withOpacity(colors[color], 0.06) },
          isCompact && styles.compactHalo,
        ]}
      >
        <View
          style={[styles.disc, isCompact && styles.compactDisc, { backgroundColor: getTint(colors[color]) }]}
        >
          <Icon color={getTextColor(colors, color)} size={isCompact ? 22 : 34} strokeWidth={1.8} />
        </View>
      </View>
      <AppText variant={isCompact ? 'heading' : 'title'} role="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} variant={isCompact ? 'secondary' : 'primary'} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xxxl,
  },
  compactContainer: { paddingVertical: spacing.xl },
  halo: { marginBottom: spacing.md, padding: spacing.xl, borderRadius: radii.pill },
  compactHalo: { marginBottom: spacing.xs, padding: 0 },
  disc: { padding: spacing.xl, borderRadius: radii.pill },
  compactDisc: { padding: spacing.md },
  text: { maxWidth: '100%' },
  message: { width: '100%', maxWidth: 280 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
});
