import type { KeyValueStore } from '@/services/key-value-store';

import type { Connection } from '../api/transport';

/** What the session needs of the phone that it runs on. */
export interface Device extends Connection {
  storage: KeyValueStore;
  /** For tokens only. */
  secureStore: KeyValueStore;
  newId: () => string;
}

/** Everything stored belongs to one employee on one server. */
export function storageKeysOf(
  server: string,
  employeeId: string,
): Record<'queue' | 'queries' | 'preferences' | 'tokens', string> {
  // The secure store takes only these characters in a key.
  const owner = `timecard.${server}.${employeeId}`.replace(/[^\w.-]/g, '_');
  return {
    queue: `${owner}.queue`,
    queries: `${owner}.queries`,
    preferences: `${owner}.preferences`,
    tokens: `${owner}.tokens`,
  };
}
