import { StyleSheet, Text, View } from 'react-native';
import { fontFamilies, getTint, pickSeriesColor, radii, sizes } from '../../theme';

type MonogramProps = { text: string; size?: number; color?: string };

/** The first character of `text` on a tinted disc. */
export function Monogram({ text, size = sizes.logo, color = pickSeriesColor(text) }: MonogramProps) {
  const [initial = ''] = text.trim();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Text allowFontScaling={false} style={[styles.initial, { color, fontSize: size * 0.44 }]}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initial: { fontFamily: fontFamilies.bold },
});
