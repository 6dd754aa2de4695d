import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { intersectsAny, type Bounds } from '../../domain/chart/bounds';
import type { Scrub } from './useScrub';

type CoverableLabelProps = {
  scrub: Scrub;
  /** Where `style` and `children` draw the label. */
  bounds: Bounds;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A label at a fixed position that is hidden, without a React render, while a crosshair label overlaps it. */
export function CoverableLabel({ scrub: { labelBounds }, bounds, style, children }: CoverableLabelProps) {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: intersectsAny(bounds, labelBounds.get()) ? 0 : 1,
  }));
  return (
    <Animated.View style={[style, visibilityStyle]} testID="coverable-label">
      {children}
    </Animated.View>
  );
}
