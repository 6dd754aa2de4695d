import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createStyles, durationsMs, radii, sizes, spacing } from '../../theme';

type SkeletonProps = { width?: DimensionValue; height: number; radius?: number };

/** One placeholder block. Put blocks in a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height, radius = radii.card }: SkeletonProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Pulses its blocks together and announces them once as loading. */
export function SkeletonGroup({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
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

/** A screen's main figure, between its label and its caption. */
export function SkeletonHeadline() {
  return (
    <View style={layoutStyles.headline}>
      <Skeleton width={84} height={12} />
      <Skeleton width={184} height={32} radius={radii.badge} />
      <Skeleton width={212} height={14} />
    </View>
  );
}

const FIGURE_COUNT = 3;

/** A row of three `StatCell`s. */
export function SkeletonFigures() {
  return (
    <View style={layoutStyles.figures}>
      {Array.from({ length: FIGURE_COUNT }, (_, index) => (
        <View key={index} style={layoutStyles.figure}>
          <Skeleton width="70%" height={12} />
          <Skeleton width="55%" height={16} />
        </View>
      ))}
    </View>
  );
}

const ROW_TRAILING_BLOCKS = {
  quote: () => (
    <>
      <Skeleton width={64} height={12} />
      <Skeleton width={sizes.changeBadgeWidth} height={sizes.changeBadgeHeight} radius={radii.badge} />
    </>
  ),
  values: () => (
    <View style={layoutStyles.values}>
      <Skeleton width={72} height={12} />
      <Skeleton width={48} height={10} />
    </View>
  ),
  value: () => <Skeleton width={56} height={12} />,
  switch: () => <Skeleton width={48} height={28} radius={radii.pill} />,
};

type SkeletonRowsProps = {
  rowCount?: number;
  /** What ends each row: a price and its change badge, two lines of figures, one figure, or a switch. */
  shape?: keyof typeof ROW_TRAILING_BLOCKS;
};

/** List rows that fade towards the bottom. Put them in a `SkeletonGroup`. */
export function SkeletonRows({ rowCount = 6, shape = 'quote' }: SkeletonRowsProps) {
  const styles = useStyles();
  const TrailingBlocks = ROW_TRAILING_BLOCKS[shape];
  return (
    <View>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.pill} />
          <View style={styles.texts}>
            <Skeleton width="70%" height={12} />
            <Skeleton width="45%" height={10} />
          </View>
          <TrailingBlocks />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  block: { backgroundColor: colors.skeleton },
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
}));

const layoutStyles = StyleSheet.create({
  headline: { gap: spacing.sm },
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: { flex: 1, gap: spacing.sm },
  values: { alignItems: 'flex-end', gap: spacing.sm },
});
