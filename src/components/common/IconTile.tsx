import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { getTextColor, getTint, radii, useColors, type ColorName } from '../../theme';

type IconTileProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** An icon on a tinted rounded square. */
export function IconTile({ icon: Icon, color = 'accent', size = 36 }: IconTileProps) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: getTint(colors[color]) }]}>
      <Icon color={getTextColor(colors, color)} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
