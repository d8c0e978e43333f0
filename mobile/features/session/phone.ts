import AsyncStorage from '@react-native-async-storage/async-storage';
import { toInstant } from '@timecard/domain';
import { randomUUID } from 'expo-crypto';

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
  newId: randomUUID,
  language: currentLanguage,
  now: () => toInstant(Date.now()),
});
