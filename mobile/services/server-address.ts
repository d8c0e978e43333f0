/** The employer's server, fixed when the app is built. A release build takes only https. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (!(__DEV__ ? /^https?:\/\/./ : /^https:\/\/./).test(address)) {
    throw new Error("EXPO_PUBLIC_SERVER_URL must be the server's https address when the app is built.");
  }
  return address.replace(/\/+$/, '');
}
