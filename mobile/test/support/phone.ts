import { createHash, randomBytes, randomFillSync, randomUUID } from 'node:crypto';

/** The native modules that the session rests on, with what a test may set or look at. */
export const phone = {
  keychain: new Map(),
  networkListeners: new Set(),
  /** The employee who signs in on the company's page, or null to close it. */
  signsInAs: null,
  signInUrls: [],
  reset() {
    this.keychain.clear();
    this.signInUrls = [];
    this.locales = [{ languageCode: 'en' }];
    // `answer` is what the person says when asked for permission, and `fixAfterMs` how slow the GPS is.
    this.location = { status: 'undetermined', answer: 'granted', fixAfterMs: 500, reads: 0 };
  },
};

export const secureStoreModule = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const networkModule = {
  addNetworkStateListener(listener) {
    phone.networkListeners.add(listener);
    return { remove: () => phone.networkListeners.delete(listener) };
  },
};

export const browserModule = {
  async openAuthSessionAsync(url, redirect) {
    phone.signInUrls.push(url);
    if (phone.signsInAs === null) return { type: 'cancel' };
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${redirect}?code=${phone.signsInAs}&state=${state}` };
  },
};

export const cryptoModule = {
  randomUUID,
  getRandomBytes: randomBytes,
  getRandomValues: randomFillSync,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
};

export const locationModule = {
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: async () => ({ status: phone.location.status }),
  requestForegroundPermissionsAsync: async () => ({ status: (phone.location.status = phone.location.answer) }),
  async getCurrentPositionAsync() {
    phone.location.reads++;
    await new Promise((resolve) => setTimeout(resolve, phone.location.fixAfterMs));
    return { coords: { latitude: 59.33, longitude: 18.07 } };
  },
};
