import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {createContext, useContext, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {darkPalette, lightPalette, type Palette} from '../theme/palettes';

interface AppTheme {
  isDark: boolean;
  colors: Palette;
  navigationTheme: Theme;
}

function buildAppTheme(colors: Palette, baseTheme: Theme): AppTheme {
  return {
    isDark: baseTheme.dark,
    colors,
    navigationTheme: {
      ...baseTheme,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.badge,
      },
    },
  };
}

const appThemes = {
  light: buildAppTheme(lightPalette, DefaultTheme),
  dark: buildAppTheme(darkPalette, DarkTheme),
};

const AppThemeContext = createContext(appThemes.light);

export function AppThemeProvider({children}: {children: ReactNode}): ReactNode {
  const theme = useColorScheme() === 'dark' ? appThemes.dark : appThemes.light;
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
