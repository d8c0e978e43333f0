import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { startServer } from '../support/harness';
import { temporaryFolder } from '../support/storage';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';

async function visitor() {
  const folder = temporaryFolder();
  const webDir = join(folder, 'app');
  mkdirSync(webDir);
  writeFileSync(join(folder, 'outside.txt'), 'private');
  writeFileSync(join(webDir, 'index.html'), '<title>Timecard</title>');
  writeFileSync(join(webDir, BUNDLE), 'start();');
  writeFileSync(join(webDir, `${BUNDLE}.br`), brotliCompressSync('start();'));
  return (await startServer({ webDir })).client();
}

test('every address in the app gives its page, which is checked anew on each visit', async () => {
  const { get } = await visitor();
  expect((await get('/')).headers.location).toBe('/app/');
  for (const path of ['/app/', '/app/auth?code=1.2', '/app/time/2026-09-14']) {
    const { body, headers } = await get(path, { 'accept-encoding': 'gzip, br' });
    expect(body).toBe('<title>Timecard</title>');
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
    expect(headers).not.toHaveProperty('cross-origin-opener-policy');
  }
});

test('a bundle is sent compressed and kept for good', async () => {
  const { get } = await visitor();
  const { raw, headers } = await get(`/app/${BUNDLE}`, { 'accept-encoding': 'gzip, br' });
  expect(brotliDecompressSync(raw).toString()).toBe('start();');
  expect(headers['cache-control']).toContain('immutable');
  expect((await get(`/app/${BUNDLE}`)).body).toBe('start();');
});

test.each([
  [`/app/old-${BUNDLE}`, 404],
  ['/app/..%2Foutside.txt', 403],
  ['/app/..%2Fabsent.txt', 403],
  ['/app/a%00.js', 400],
])('%s answers %i, which is not kept', async (path, status) => {
  const answer = await (await visitor()).get(path);
  expect(answer.status).toBe(status);
  expect(answer.headers['cache-control'] ?? '').not.toContain('immutable');
});
