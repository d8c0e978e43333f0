import type { FastifySchema } from 'fastify';

import { INTEGER, noted, objectOf, oneOf, optional, record, TEXT } from '../http/shapes';
import { AUTHORIZATION_PATH, CLIENT_ID } from './site';

const FORM = 'application/x-www-form-urlencoded';
const CLIENT = oneOf([CLIENT_ID]);
const OAUTH_ERROR = record('OAuthError', { error: TEXT, error_description: optional(TEXT) });

const AUTHORIZE: FastifySchema = {
  summary: 'Start a sign-in: OAuth authorization code with PKCE',
  unchecked: {
    querystring: objectOf({
      client_id: CLIENT,
      response_type: oneOf(['code']),
      redirect_uri: noted(TEXT, 'One of the redirectUris of /auth/config.'),
      scope: oneOf(['openid']),
      code_challenge: TEXT,
      code_challenge_method: oneOf(['S256']),
      state: optional(TEXT),
      login_hint: optional(TEXT),
      ui_locales: optional(TEXT),
    }),
    response: {
      303: { description: 'To the sign-in page, and from there to redirect_uri with a code.', type: 'null' },
    },
  },
};

const TOKEN: FastifySchema = {
  summary: 'Exchange a code or a refresh token for tokens',
  consumes: [FORM],
  unchecked: {
    body: objectOf({
      client_id: optional(CLIENT),
      grant_type: oneOf(['authorization_code', 'refresh_token']),
      code: optional(TEXT),
      code_verifier: optional(TEXT),
      redirect_uri: optional(TEXT),
      refresh_token: optional(TEXT),
    }),
    response: {
      200: record('Tokens', {
        access_token: TEXT,
        token_type: oneOf(['Bearer']),
        expires_in: noted(INTEGER, 'Seconds.'),
        refresh_token: noted(TEXT, 'Use it for the next refresh, in place of the last one.'),
        id_token: TEXT,
        scope: TEXT,
      }),
      '4xx': OAUTH_ERROR,
    },
  },
};

const REVOKE: FastifySchema = {
  summary: 'Sign out by revoking a refresh token',
  consumes: [FORM],
  unchecked: {
    body: objectOf({ client_id: optional(CLIENT), token: TEXT }),
    response: { 200: { description: 'The token no longer works.', type: 'null' }, '4xx': OAUTH_ERROR },
  },
};

/** The routes that oidc-provider answers. */
export const PROVIDER_ROUTES: { method: 'GET' | 'POST'; url: string; schema?: FastifySchema }[] = [
  { method: 'GET', url: AUTHORIZATION_PATH, schema: AUTHORIZE },
  { method: 'GET', url: `${AUTHORIZATION_PATH}/:uid` },
  { method: 'POST', url: '/auth/token', schema: TOKEN },
  { method: 'POST', url: '/auth/revoke', schema: REVOKE },
  { method: 'GET', url: '/auth/jwks' },
  { method: 'GET', url: '/.well-known/openid-configuration' },
];
