import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../theme';
import { EMBLEM_CORE_COLOR, emblemColors, type EmblemColorName } from '../../theme/emblemColors';

// Paths are in a 100 × 100 box centered on the origin.
const HEXAGON_PATH = 'M0 -46 L40 -23 L40 23 L0 46 L-40 23 L-40 -23 Z';
const FEATHER_PATHS = [
  'M30 -16 L50 -30 L47 -8 L30 2 Z',
  'M30 6 L47 -3.5 L43 13 L30 20 Z',
  'M27 25 L42 18 L35 32 L14 37 Z',
];
const CORE_SCALE = 0.72;
const WINGED_BODY_SCALE = 0.82;

type HexEmblemProps = {
  icon: LucideIcon;
  color: EmblemColorName | 'locked';
  size: number;
  /** Feathers on each side, from 0 to 3. */
  featherCount?: number;
};

/** A decorative hexagonal medal; the caller supplies its text. */
export function HexEmblem({ icon: Icon, color, size, featherCount = 0 }: HexEmblemProps) {
  const colors = useColors();
  const gradientId = useId();
  const isLocked = color === 'locked';
  const [highlight, shade] = isLocked ? [colors.controlTrack, colors.border] : emblemColors[color];
  const rimPaint = `url(#${gradientId})`;
  const bodyScale = featherCount > 0 ? WINGED_BODY_SCALE : 1;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={1} stopColor={shade} />
          </LinearGradient>
        </Defs>
        {FEATHER_PATHS.slice(0, featherCount).map((path) => (
          <G key={path} fill={rimPaint}>
            <Path d={path} />
            <Path d={path} transform="scale(-1 1)" />
          </G>
        ))}
        <G transform={`scale(${bodyScale})`}>
          <Path d={HEXAGON_PATH} fill={rimPaint} stroke={rimPaint} strokeWidth={5} strokeLinejoin="round" />
          <Path
            d={HEXAGON_PATH}
            transform={`scale(${CORE_SCALE})`}
            fill={isLocked ? colors.background : EMBLEM_CORE_COLOR}
            fillOpacity={0.76}
          />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon color={isLocked ? colors.textTertiary : highlight} size={size * bodyScale * 0.38} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
