import { extname } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Routes } from '../http/routes';

// react-native-web writes its styles inline. Receipts and payslips are shown from blob: and data: addresses.
const CONTENT_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  ...['img', 'media', 'font', 'connect'].map((kind) => `${kind}-src 'self' blob: data:`),
  ...['frame', 'object', 'worker'].map((kind) => `${kind}-src 'self' blob:`),
  "base-uri 'self'",
  "frame-ancestors 'self'",
].join('; ');

// No Cross-Origin-Opener-Policy: it would cut the sign-in window off from the app that opened it.
const HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  vary: 'accept-encoding',
};

const NAMED_BY_CONTENT = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

async function addHeaders({ url }: FastifyRequest, reply: FastifyReply): Promise<void> {
  const isLasting = reply.statusCode < 400 && NAMED_BY_CONTENT.test(url.split('?')[0]!);
  void reply.headers({
    ...HEADERS,
    'cache-control': isLasting ? 'public, max-age=31536000, immutable' : 'no-cache',
  });
}

/** Serves the app's web build under /app/. It is one page, which answers for every address that is no file. */
export const webAppRoutes =
  (folder: string): Routes =>
  async (api) => {
    await api.register(fastifyStatic, {
      root: folder,
      serve: false,
      preCompressed: true,
      cacheControl: false,
    });
    for (const url of ['/', '/app']) api.get(url, (_request, reply) => reply.redirect('/app/'));

    api.get<{ Params: { '*': string } }>(
      '/app/*',
      { onSend: addHeaders },
      ({ params: { '*': path } }, reply) => reply.sendFile(extname(path) ? path : 'index.html'),
    );
  };
