import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

/** Skia's Canvas has its own React tree without this context, so its children take colors as props. */
export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useAppColorScheme()];
}

/** Returns a hook for the current theme's styles. `buildStyles` runs once for each theme in use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme) =>
    (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(colorsByScheme[scheme])));
  return function useStyles() {
    return getStyles(useAppColorScheme());
  };
}
