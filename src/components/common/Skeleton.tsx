import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, durationsMs, radii, sizes, spacing } from '../../theme';

type SkeletonProps = { width?: DimensionValue; height: number; radius?: number };

/** One placeholder block. Put blocks in a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height, radius = radii.card }: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Pulses its blocks together and announces them once as loading. */
export function SkeletonGroup({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: durationsMs.skeletonPulse }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      aria-busy
      accessibilityLabel={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** List rows that fade towards the bottom. Put them in a `SkeletonGroup`. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.pill} />
          <View style={styles.texts}>
            <Skeleton width="70%" height={12} />
            <Skeleton width="45%" height={10} />
          </View>
          <Skeleton width={64} height={12} />
          <Skeleton width={sizes.changeBadgeWidth} height={sizes.changeBadgeHeight} radius={radii.badge} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceRaised },
  group: { gap: spacing.md },
  row: {
    height: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, gap: spacing.sm },
});
