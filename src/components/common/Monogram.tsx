import { StyleSheet, Text, View } from 'react-native';
import { toUpperCaseIn } from '../../i18n/text';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import { fontFamilies, getTint, pickSeriesColor, radii, sizes } from '../../theme';

type MonogramProps = { text: string; size?: number; color?: string };

/** The first character of `text` on a tinted disc. */
export function Monogram({ text, size = sizes.logo, color = pickSeriesColor(text) }: MonogramProps) {
  const language = useAppLanguage();
  const [initial = ''] = text.trim();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Text allowFontScaling={false} style={[styles.initial, { color, fontSize: size * 0.44 }]}>
        {toUpperCaseIn(initial, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initial: { fontFamily: fontFamilies.bold },
});
