import { useMemo } from 'react';

import { useFailureDialog } from '@/components';

import { usePreference, type Preference } from '../session/use-preference';
import { arranged, type Shortcut } from './arrangement';

const SHORTCUTS: Preference<Shortcut[]> = { name: 'shortcuts', initial: [] };

/** The employee's shortcuts in their order, and the function that stores a new one. */
export function useShortcuts(): [Shortcut[], (shortcuts: Shortcut[]) => Promise<void>] {
  const [stored, store] = usePreference(SHORTCUTS);
  const showFailure = useFailureDialog();
  return [useMemo(() => arranged(stored), [stored]), (shortcuts) => store(shortcuts).catch(showFailure)];
}
