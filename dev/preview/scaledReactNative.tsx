// react-native-web reports a fontScale of 1, and ignores allowFontScaling and maxFontSizeMultiplier.
import {
  Text as WebText,
  useWindowDimensions as useWebWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';

export * from 'react-native';

declare const __FONT_SCALE__: number;

export function useWindowDimensions() {
  return { ...useWebWindowDimensions(), fontScale: __FONT_SCALE__ };
}

export function Text({ allowFontScaling = true, maxFontSizeMultiplier, style, ...textProps }: TextProps) {
  const maxScale = allowFontScaling ? (maxFontSizeMultiplier ?? Infinity) : 1;
  const limitStyle = maxScale < __FONT_SCALE__ && ({ textSizeAdjust: `${maxScale * 100}%` } as TextStyle);
  return <WebText {...textProps} style={[style, limitStyle]} />;
}
