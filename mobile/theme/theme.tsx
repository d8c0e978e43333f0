import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** The text is so large for the screen that decoration and columns give way to it. */
  cramped: boolean;
}

// The screen's width in points of text: a 390-point phone reaches it at 150%.
const CRAMPED_WIDTH = 260;

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: LIGHT_COLORS, cramped: false });

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }): ReactNode {
  const phoneScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const isDark = (choice === 'system' ? phoneScheme : choice) === 'dark';
  const cramped = width / fontScale <= CRAMPED_WIDTH;
  const theme = useMemo<Theme>(
    () => ({ scheme: isDark ? 'dark' : 'light', colors: isDark ? DARK_COLORS : LIGHT_COLORS, cramped }),
    [isDark, cramped],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for a style sheet, which is built for both themes at once so that no tap waits for it. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(build(LIGHT_COLORS)),
    dark: StyleSheet.create(build(DARK_COLORS)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
