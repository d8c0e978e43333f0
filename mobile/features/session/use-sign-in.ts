import { useEffect, useRef } from 'react';

import { currentLanguage } from '@/i18n';
import { askForAuthorization, type SignInConfig } from '@/services/sign-in-browser';

import { getSignInConfig } from '../api/tokens';
import { useSession } from './context';

/**
 * Returns the function that signs in, or while signed in signs the same person in again.
 * It resolves to false if the sign-in page was closed, and must be called straight from a tap.
 */
export function useSignIn(): () => Promise<boolean> {
  const session = useSession();
  const config = useRef<SignInConfig>(undefined);

  // Read ahead of the tap, since a browser opens a popup only straight after one.
  useEffect(() => {
    getSignInConfig(session.transport).then(
      (read) => (config.current = read),
      () => undefined,
    );
  }, [session]);

  return async () => {
    config.current ??= await getSignInConfig(session.transport);
    const code = await askForAuthorization(config.current, currentLanguage());
    if (code) await session.signIn(code);
    return code !== null;
  };
}
