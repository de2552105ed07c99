import { DefaultTheme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as PaperTheme } from 'react-native-paper';

export function paperTheme(colors, isDark) {
  return {
    ...PaperTheme,
    dark: isDark,
    colors: {
      ...PaperTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      error: colors.badge,
      onError: colors.onBadge,
    },
  };
}

export function navigationTheme(colors, isDark) {
  return {
    ...NavigationTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.quiet,
      notification: colors.badge,
    },
  };
}
