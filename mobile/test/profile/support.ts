import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { pass } from '../support/app';
import { press } from '../support/fields';
import { phone } from '../support/phone';

export async function openProfile(row?: string) {
  fireEvent.press(screen.getByRole('tab', { name: /My profile/ }));
  await pass(100);
  if (row) await press(new RegExp(`^${row}`));
}

/** All that the app has stored on the phone, as text. */
export async function storedOnPhone() {
  return JSON.stringify([await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), [...phone.keychain]]);
}
