import type { Language } from '@timecard/domain';
import { AuthRequest, Prompt } from 'expo-auth-session';

import { signInRedirect } from './sign-in-redirect';

export interface SignInConfig {
  clientId: string;
  authorizationEndpoint: string;
  scopes: string[];
}

export interface AuthorizationCode {
  clientId: string;
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Opens the company's sign-in page. Null if the person closes it without signing in. */
export async function askForAuthorization(
  { clientId, authorizationEndpoint, scopes }: SignInConfig,
  language: Language,
): Promise<AuthorizationCode | null> {
  const redirectUri = signInRedirect();
  // Credentials are asked for every time: the phone may be shared, and the browser outlives a sign-out.
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes,
    prompt: Prompt.Login,
    extraParams: { max_age: '0', ui_locales: language },
  });
  const result = await request.promptAsync({ authorizationEndpoint }, { preferEphemeralSession: true });
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  return { clientId, code: result.params.code!, codeVerifier: request.codeVerifier!, redirectUri };
}
