import type { AddressInfo } from 'node:net';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type Provider from 'oidc-provider';

import type { Api, Routes } from '../http/routes';
import { listOf, objectOf, TEXT } from '../http/shapes';
import { servePages } from './pages/serving';
import { PROVIDER_ROUTES } from './provider-routes';
import { answerSignInForm } from './sign-in-form';
import {
  AUTHORIZATION_PATH,
  CLIENT_ID,
  redirectUrisOf,
  SCOPES,
  SIGN_IN_PATH,
  type SiteOptions,
} from './site';

declare module 'fastify' {
  interface FastifyInstance {
    publicUrl: () => string;
  }
}

/** Gives every scope `publicUrl()`. The port of a loopback server is known only once it listens. */
export function decoratePublicUrl(app: FastifyInstance, { publicUrl }: SiteOptions): void {
  let known = publicUrl;
  app.decorate(
    'publicUrl',
    () => (known ??= `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`),
  );
}

const CONFIG = objectOf({
  clientId: TEXT,
  authorizationEndpoint: TEXT,
  redirectUris: listOf(TEXT),
  scopes: listOf(TEXT),
});

export const signInRoutes =
  (site: SiteOptions): Routes =>
  async (api, services) => {
    // Loaded by the first sign-in, so that a node which only takes clock actions stays small.
    let loading: Promise<Provider> | undefined;
    const provider = (): Promise<Provider> =>
      (loading ??= import('./oidc/provider')
        .then(({ createProvider }) => createProvider(services, api.publicUrl(), site, api.log))
        .catch((error: unknown) => {
          loading = undefined;
          throw error;
        }));

    // Addresses and secure cookies follow the configured address, never what a client or proxy claims.
    api.addHook('onRequest', async ({ raw }) => {
      const { protocol, host } = new URL(api.publicUrl());
      raw.headers['x-forwarded-proto'] = protocol.slice(0, -1);
      raw.headers['x-forwarded-host'] = protocol === 'https:' ? host : raw.headers.host;
    });

    api.get(
      '/auth/config',
      { schema: { summary: 'What the app needs to start a sign-in', response: { 200: CONFIG } } },
      () => ({
        clientId: CLIENT_ID,
        authorizationEndpoint: api.publicUrl() + AUTHORIZATION_PATH,
        redirectUris: redirectUrisOf(api.publicUrl(), site),
        scopes: SCOPES,
      }),
    );

    async function handOver(request: FastifyRequest, reply: FastifyReply): Promise<void> {
      const answer = (await provider()).callback();
      reply.hijack();
      await answer(request.raw, reply.raw);
    }

    await api.register(async (scope) => {
      // oidc-provider reads the body itself.
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', (_request, _body, done) => done(null));
      for (const route of PROVIDER_ROUTES) scope.route({ ...route, handler: handOver });
    });

    await api.register(async (scope) => {
      await servePages(scope as Api);
      scope.route({
        method: ['GET', 'POST'],
        url: `${SIGN_IN_PATH}/:uid`,
        handler: async (request, reply) => answerSignInForm(services, await provider(), request, reply),
      });
    });
  };
