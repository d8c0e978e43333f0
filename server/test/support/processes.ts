import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import type { Storage } from '../../src/db/storage';
import { CLI } from './cli';
import { environmentOf } from './storage';

/** Waits for something that another process does. */
export const eventually = <Result>(check: () => Result) =>
  vi.waitFor(check, { timeout: 50_000, interval: 25 });

/** Runs a `timecard` command that serves, until the test ends. */
export async function startProcess(storage: Storage, args = ['serve', '--port', '0'], env = {}) {
  const child = spawn(process.execPath, [...CLI, ...args], { env: { ...environmentOf(storage), ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => code);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited);
  onTestFinished(async () => void (await stop('SIGKILL')));

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const found = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (found) resolve(found[0]);
    });
    void exited.then(() => reject(new Error(`timecard ${args[0]} ended: ${output}`)));
  });
  return { url, stop, output: () => output };
}

/** JSON over real HTTP, as a phone or an HR system sends it. */
export function httpClient(url: string, secret: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData),
      headers: {
        authorization: `Bearer ${secret}`,
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown, headers = {}) => send('POST', path, body, headers),
  };
}
