import { maybeCompleteAuthSession } from 'expo-web-browser';

// The sign-in popup ends on the app's own page, which hands the code to the window that opened it.
maybeCompleteAuthSession();

export const signInRedirect = (): string => `${window.location.origin}/app/auth`;
