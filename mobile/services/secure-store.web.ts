import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './key-value-store';

/** A browser has no keychain, so the tokens rest in the origin's own storage. */
export const secureStore: KeyValueStore = AsyncStorage;
