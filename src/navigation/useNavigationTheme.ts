import { DarkTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppColorScheme, useColors } from '../theme';

export function useNavigationTheme(): Theme {
  const colorScheme = useAppColorScheme();
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DarkTheme.fonts,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colorScheme, colors],
  );
}
