import type { FastifyBaseLogger } from 'fastify';
import Provider, {
  errors,
  interactionPolicy,
  type Configuration,
  type KoaContextWithOIDC,
} from 'oidc-provider';

import type { Services } from '../../services';
import { activeIdentity } from '../identities';
import { pageLanguageOf } from '../pages/language';
import { PAGE_HEADERS } from '../pages/layout';
import { badRequestPage, failurePage, signInExpiredPage } from '../pages/notices';
import { cookieKeyOf, signingKeyOf } from '../secrets';
import {
  AUTHORIZATION_PATH,
  CLIENT_ID,
  isDevelopmentApp,
  redirectUrisOf,
  SCOPES,
  SIGN_IN_PATH,
  webRedirectOf,
  type SiteOptions,
} from '../site';
import { adapterFor, IDLE_SESSION_DAYS } from './adapters';

const MINUTE = 60;
const DAY = 24 * 60 * MINUTE;

const LIFETIMES: Configuration['ttl'] = {
  AccessToken: 15 * MINUTE,
  IdToken: 15 * MINUTE,
  AuthorizationCode: 5 * MINUTE,
  Interaction: 60 * MINUTE,
  Session: MINUTE,
  RefreshToken: IDLE_SESSION_DAYS * DAY,
  Grant: 3650 * DAY,
};

const renderError: Configuration['renderError'] = (ctx, { error_description: detail = '' }, error) => {
  const language = pageLanguageOf(ctx, ctx.query.ui_locales);
  ctx.set(PAGE_HEADERS);
  if (error instanceof errors.SessionNotFound) ctx.body = signInExpiredPage(language);
  else ctx.body = ctx.status >= 500 ? failurePage(language) : badRequestPage(language, detail);
};

/** The only client is our own app, so there is nothing to consent to. */
async function grantEverything({ oidc }: KoaContextWithOIDC): Promise<InstanceType<Provider['Grant']>> {
  const grant = new oidc.provider.Grant({ accountId: oidc.account!.accountId, clientId: CLIENT_ID });
  grant.addOIDCScope(SCOPES.join(' '));
  await grant.save();
  return grant;
}

function loginOnly(): interactionPolicy.Prompt[] {
  const policy = interactionPolicy.base();
  policy.get('consent')!.checks.clear();
  return policy;
}

export async function createProvider(
  services: Services,
  publicUrl: string,
  site: SiteOptions,
  log: FastifyBaseLogger,
): Promise<Provider> {
  const off = { enabled: false };
  const cookie = { sameSite: 'lax', httpOnly: true } as const;
  const provider = new Provider(publicUrl, {
    adapter: (model: string) => adapterFor(services, model),
    clients: [
      {
        client_id: CLIENT_ID,
        token_endpoint_auth_method: 'none',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [webRedirectOf(publicUrl)],
        id_token_signed_response_alg: 'ES256',
        require_auth_time: true,
      },
    ],
    clientAuthMethods: ['none'],
    responseTypes: ['code'],
    pkce: { required: () => true },
    // Tokens are bound to no cookie, so another site gains nothing by calling.
    clientBasedCORS: () => true,
    jwks: { keys: [await signingKeyOf(services.db)] },
    cookies: {
      keys: [await cookieKeyOf(services.db)],
      short: cookie,
      long: { ...cookie, path: AUTHORIZATION_PATH },
    },
    routes: {
      authorization: AUTHORIZATION_PATH,
      token: '/auth/token',
      revocation: '/auth/revoke',
      jwks: '/auth/jwks',
    },
    features: {
      revocation: { enabled: true },
      devInteractions: off,
      pushedAuthorizationRequests: off,
      resourceIndicators: off,
      rpInitiatedLogout: off,
      userinfo: off,
    },
    interactions: { policy: loginOnly(), url: (_ctx, { uid }) => `${SIGN_IN_PATH}/${uid}` },
    loadExistingGrant: grantEverything,
    findAccount: async (_ctx, id) =>
      (await activeIdentity(services, id))?.passwordHash
        ? { accountId: id, claims: () => ({ sub: id }) }
        : undefined,
    extraTokenClaims: ({ oidc: { entities } }) => ({
      authTime: (entities.RefreshToken ?? entities.AuthorizationCode)!.authTime,
    }),
    issueRefreshToken: () => true,
    rotateRefreshToken: true,
    expiresWithSession: () => false,
    ttl: LIFETIMES,
    renderError,
  });

  // The library's own check would refuse a plain app scheme such as timecard://.
  const redirectUris = redirectUrisOf(publicUrl, site);
  provider.Client.prototype.redirectUriAllowed = (uri: string) =>
    redirectUris.includes(uri) || (!!site.allowsDevelopmentApps && isDevelopmentApp(uri));
  // OAuth asks no client_id of a public client that refreshes or revokes, but the library does.
  Object.defineProperty(provider.OIDCContext.prototype, 'body', {
    set(form: object) {
      Object.defineProperty(this, 'body', { value: { client_id: CLIENT_ID, ...form } });
    },
  });
  provider.proxy = true;
  provider.on('server_error', (_ctx, error) => log.error({ err: error }, 'sign-in failed'));
  return provider;
}
