import type { ThemeChoice } from '@/theme';

/** Tells the browser the app's theme and language, for its controls and for screen readers. */
export function setHostAppearance({ theme, language }: { theme: ThemeChoice; language: string }): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
