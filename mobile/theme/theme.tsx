import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT: Theme = { scheme: 'light', colors: LIGHT_COLORS };
const DARK: Theme = { scheme: 'dark', colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT);

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }): ReactNode {
  const phoneScheme = useColorScheme();
  const scheme = choice === 'system' ? phoneScheme : choice;
  return <ThemeContext value={scheme === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for a style sheet, which is built once for each theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Theme['scheme'], Sheet>> = {};
  const sheetFor = ({ scheme, colors }: Theme): Sheet =>
    (sheets[scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
