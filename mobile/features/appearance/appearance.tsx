import type { Language } from '@timecard/domain';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { setLanguage, WordsProvider } from '@/i18n';
import { setHostAppearance } from '@/services/host-appearance';
import type { KeyValueStore } from '@/services/key-value-store';
import { phoneLanguage } from '@/services/phone-language';
import { StoredValue } from '@/services/stored-value';
import { ThemeProvider, type ThemeChoice } from '@/theme';

/** It belongs to the phone, not to an employee, since the sign-in screen needs it too. */
export interface Appearance {
  language: Language | 'system';
  theme: ThemeChoice;
}

const FORMAT = { version: 1, empty: { language: 'system', theme: 'system' } } as const;

const AppearanceContext = createContext<StoredValue<Appearance> | null>(null);

export function useAppearance(): [Appearance, (change: Partial<Appearance>) => Promise<void>] {
  const stored = useContext(AppearanceContext)!;
  const appearance = useSyncExternalStore(stored.subscribe, stored.get);
  return [appearance, (change) => stored.change((before) => ({ ...before, ...change }))];
}

export function AppearanceProvider({
  storage,
  children,
}: {
  storage: KeyValueStore;
  children: ReactNode;
}): ReactNode {
  const [stored] = useState(() => new StoredValue<Appearance>(storage, 'timecard.appearance', FORMAT));
  const { theme, language: choice } = useSyncExternalStore(stored.subscribe, stored.get);

  // If it can't be read, the app follows the phone.
  useEffect(() => void stored.load().catch(() => undefined), [stored]);

  useLayoutEffect(() => {
    const language = choice === 'system' ? phoneLanguage() : choice;
    setLanguage(language);
    setHostAppearance({ theme, language });
  }, [choice, theme]);

  return (
    <AppearanceContext value={stored}>
      <ThemeProvider choice={theme}>
        <WordsProvider>{children}</WordsProvider>
      </ThemeProvider>
    </AppearanceContext>
  );
}
