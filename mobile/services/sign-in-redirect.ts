import { makeRedirectUri } from 'expo-auth-session';

/** `timecard://auth` in a build, and Expo Go's own address there. */
export const signInRedirect = (): string => makeRedirectUri({ scheme: 'timecard', path: 'auth' });
