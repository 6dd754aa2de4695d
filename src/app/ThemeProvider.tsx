import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { useServices } from '../services/useServices';
import { useAppSelector } from '../store/hooks';
import { ColorSchemeContext, colorsByScheme } from '../theme';

/** Applies the theme from Settings to the app, the system bars and native views. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const { appearance } = useServices();
  const theme = useAppSelector((state) => state.appearance.theme);
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  useEffect(() => {
    appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [appearance, theme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: colorsByScheme[colorScheme].background }]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
