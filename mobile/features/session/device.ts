import type { KeyValueStore } from '@/services/key-value-store';
import type { ReceiptFiles } from '@/services/receipt-files';

import type { Connection } from '../api/transport';

/** What the session needs of the phone that it runs on. */
export interface Device extends Connection {
  storage: KeyValueStore;
  /** For tokens only. */
  secureStore: KeyValueStore;
  receiptFolder: (name: string) => ReceiptFiles;
  newId: () => string;
}

/** Everything stored belongs to one employee on one server. */
export function storageKeysOf(
  server: string,
  employeeId: string,
): Record<'queue' | 'receipts' | 'queries' | 'preferences' | 'tokens', string> {
  // The secure store takes only these characters in a key.
  const owner = `timecard.${server}.${employeeId}`.replace(/[^\w.-]/g, '_');
  return {
    queue: `${owner}.queue`,
    receipts: `${owner}.receipts`,
    queries: `${owner}.queries`,
    preferences: `${owner}.preferences`,
    tokens: `${owner}.tokens`,
  };
}
