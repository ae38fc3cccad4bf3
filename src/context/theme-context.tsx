import type { Appearance } from '@landau/domain';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/constants/colors';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-context';

interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: THEME_COLORS.light };
const DARK_THEME: Theme = { scheme: 'dark', colors: THEME_COLORS.dark };

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

export function ThemeProvider({ appearance, children }: PropsWithChildren<{ appearance: Appearance }>) {
  const { systemUi } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'auto' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useLayoutEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);

  useLayoutEffect(() => {
    systemUi.setBackgroundColor(theme.colors.background);
  }, [systemUi, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
