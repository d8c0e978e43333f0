/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories can't use imports */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { disk } from './file-system';
import { phone } from './phone';

process.env.EXPO_PUBLIC_SERVER_URL = 'https://timecard.example';

require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => require('./phone').secureStoreModule);
jest.mock('expo-file-system', () => require('./file-system').fileSystemModule);
jest.mock('expo-network', () => require('./phone').networkModule);
jest.mock('expo-web-browser', () => require('./phone').browserModule);
jest.mock('expo-crypto', () => require('./phone').cryptoModule);
jest.mock('expo-location', () => require('./phone').locationModule);
jest.mock('expo-localization', () => ({ getLocales: () => require('./phone').phone.locales }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-linking', () => ({ createURL: (path, { scheme }) => `${scheme}://${path}` }));

// Waiting runs on fake time, so this costs nothing unless a test fails.
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  await AsyncStorage.clear();
  phone.reset();
  disk.clear();
});

afterEach(() => jest.useRealTimers());
