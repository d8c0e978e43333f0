import { useCallback, useSyncExternalStore } from 'react';

import { useAccount } from './context';

/** A choice of one employee's that is kept on the phone until they sign out. */
export interface Preference<Value> {
  /** Stored, so it never changes. */
  name: string;
  initial: Value;
}

export function usePreference<Value>({
  name,
  initial,
}: Preference<Value>): [Value, (value: Value) => Promise<void>] {
  const { preferences } = useAccount();
  const stored = useSyncExternalStore(
    preferences.subscribe,
    () => preferences.get()[name] as Value | undefined,
  );
  const store = useCallback(
    (value: Value) => preferences.change((all) => ({ ...all, [name]: value })),
    [preferences, name],
  );
  return [stored ?? initial, store];
}
