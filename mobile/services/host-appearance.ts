import { Appearance } from 'react-native';

import type { ThemeChoice } from '@/theme';

/** Tells the platform the app's theme, so that its pickers and keyboard match. */
export function setHostAppearance({ theme }: { theme: ThemeChoice; language: string }): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
