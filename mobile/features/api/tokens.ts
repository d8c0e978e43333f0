import type { AuthorizationCode, SignInConfig } from '@/services/sign-in-browser';
import type { AxiosResponse } from 'axios';

import { bodyOf, type Transport } from './transport';

export interface Tokens {
  clientId: string;
  accessToken: string;
  refreshToken: string;
}

const postForm = (transport: Transport, url: string, form: Record<string, string>): Promise<AxiosResponse> =>
  transport({
    method: 'POST',
    url,
    data: new URLSearchParams(form).toString(),
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  });

function tokensOf(reply: AxiosResponse, clientId: string): Tokens {
  const body = bodyOf<{ access_token: string; refresh_token: string }>(reply, 'access_token');
  return { clientId, accessToken: body.access_token, refreshToken: body.refresh_token };
}

export const getSignInConfig = async (transport: Transport): Promise<SignInConfig> =>
  bodyOf(await transport({ url: '/auth/config' }), 'authorizationEndpoint');

export async function exchangeCode(transport: Transport, grant: AuthorizationCode): Promise<Tokens> {
  const reply = await postForm(transport, '/auth/token', {
    grant_type: 'authorization_code',
    client_id: grant.clientId,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  return tokensOf(reply, grant.clientId);
}

/** Null only when the server itself says that the session is over. */
export async function refreshTokens(
  transport: Transport,
  { clientId, refreshToken }: Tokens,
): Promise<Tokens | null> {
  const form = { grant_type: 'refresh_token', client_id: clientId, refresh_token: refreshToken };
  const reply = await postForm(transport, '/auth/token', form);
  return reply.status === 400 && reply.data?.error === 'invalid_grant' ? null : tokensOf(reply, clientId);
}

/** Offline this fails unseen; the phone forgets the tokens either way. */
export function revokeTokens(transport: Transport, { clientId, refreshToken }: Tokens): void {
  postForm(transport, '/auth/revoke', { client_id: clientId, token: refreshToken }).catch(() => undefined);
}
