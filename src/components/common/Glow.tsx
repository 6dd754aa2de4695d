import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { fillColors } from '../../theme';

type GlowProps = { color?: string; opacity?: number; centerX?: string; centerY?: string; radius?: string };

/** A radial wash that fills its parent, behind later siblings. Positions are percentages of the parent. */
export function Glow({
  color = fillColors.accent,
  opacity = 0.14,
  centerX = '0%',
  centerY = '0%',
  radius = '100%',
}: GlowProps) {
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={centerX} cy={centerY} fx={centerX} fy={centerY} r={radius}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
