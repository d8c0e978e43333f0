import AsyncStorage from '@react-native-async-storage/async-storage';
import { toInstant } from '@timecard/domain';
import { getRandomValues } from 'expo-crypto';
import { v7 as uuidV7 } from 'uuid';

import { currentLanguage } from '@/i18n';
import { receiptFolder } from '@/services/receipt-folder';
import { secureStore } from '@/services/secure-store';
import { serverAddress } from '@/services/server-address';

import type { Device } from './device';

export const thisPhone = (): Device => ({
  server: serverAddress(),
  storage: AsyncStorage,
  secureStore,
  receiptFolder,
  // Ids in time order keep the server's indexes quick however much history they hold.
  newId: () => uuidV7({ random: getRandomValues(new Uint8Array(16)) }),
  language: currentLanguage,
  now: () => toInstant(Date.now()),
});
