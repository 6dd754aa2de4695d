import { StyleSheet, Text, View } from 'react-native';
import { toUpperCaseIn } from '../../i18n/text';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import {
  fontFamilies,
  getTextColor,
  getTint,
  pickSeriesColorName,
  radii,
  sizes,
  useColors,
  type ColorName,
} from '../../theme';

type MonogramProps = { text: string; size?: number; color?: ColorName };

/** The first character of `text` on a tinted disc. */
export function Monogram({ text, size = sizes.logo, color = pickSeriesColorName(text) }: MonogramProps) {
  const colors = useColors();
  const language = useAppLanguage();
  const [initial = ''] = text.trim();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: getTint(colors[color]) }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color: getTextColor(colors, color), fontSize: size * 0.44 }]}
      >
        {toUpperCaseIn(initial, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initial: { fontFamily: fontFamilies.bold },
});
