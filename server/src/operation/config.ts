import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import type { AppOptions } from '../app';
import { checkedPublicUrl, isLoopback } from '../auth/site';
import { storageOf, type Storage } from '../db/storage';

const DEFAULT_PORT = 8080;
const LOG_LEVELS = ['error', 'warn', 'info', 'silent'];
const MAX_WORKERS = 64;

export interface ServerConfig extends AppOptions {
  host: string;
  port: number;
  workers: number;
  storage: Storage;
}

/** The command line's options, which outweigh the environment. */
export interface ServeFlags {
  host?: string;
  port?: string;
  workers?: string;
  url?: string;
}

function wholeNumber(name: string, typed: string | undefined, min: number, max: number): number | undefined {
  if (!typed) return undefined;
  if (/^\d+$/.test(typed) && Number(typed) >= min && Number(typed) <= max) return Number(typed);
  throw new Error(`${name} must be a whole number from ${min} to ${max}, not "${typed}".`);
}

function checkedRedirect(uri: string): string {
  const url = URL.canParse(uri) ? new URL(uri) : undefined;
  if (url && !url.hash && (url.protocol !== 'http:' || isLoopback(url.hostname))) return uri;
  throw new Error(`TIMECARD_REDIRECT_URIS takes https or app addresses such as myapp://auth, not "${uri}".`);
}

/** The web build sits in the package's dist/, whether this runs from the bundle or from source. */
function packagedWebDir(folder: string = import.meta.dirname): string {
  const isPackageRoot = ['dist/server', 'server/src'].some((child) => existsSync(join(folder, child)));
  return isPackageRoot || folder === dirname(folder)
    ? join(folder, 'dist', 'app')
    : packagedWebDir(dirname(folder));
}

function webDirOf({ TIMECARD_WEB_DIR: chosen }: NodeJS.ProcessEnv): string | undefined {
  const folder = chosen ? resolve(chosen) : packagedWebDir();
  if (existsSync(join(folder, 'index.html'))) return folder;
  if (chosen) throw new Error(`TIMECARD_WEB_DIR must hold a web build, but ${folder} has no index.html.`);
  return undefined;
}

/** Reads every setting, and refuses a wrong one before anything is opened. */
export function configOf(env: NodeJS.ProcessEnv, flags: ServeFlags): ServerConfig {
  const host = flags.host || env.TIMECARD_HOST || '127.0.0.1';
  const typedUrl = flags.url || env.TIMECARD_PUBLIC_URL;
  const publicUrl = typedUrl ? checkedPublicUrl(typedUrl) : undefined;
  if (!isLoopback(host) && !publicUrl?.startsWith('https:')) {
    throw new Error(
      `To listen on ${host}, set TIMECARD_PUBLIC_URL to the https address of the proxy in front.`,
    );
  }
  if (env.DATABASE_URL && !/^postgres(ql)?:\/\//.test(env.DATABASE_URL)) {
    throw new Error('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  const level = env.TIMECARD_LOG_LEVEL?.toLowerCase() || 'info';
  if (!LOG_LEVELS.includes(level))
    throw new Error(`TIMECARD_LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`);

  return {
    host,
    port: wholeNumber('The port', flags.port ?? env.TIMECARD_PORT, 0, 65535) ?? DEFAULT_PORT,
    workers: wholeNumber('The number of workers', flags.workers ?? env.TIMECARD_WORKERS, 1, MAX_WORKERS) ?? 1,
    storage: storageOf(env),
    publicUrl,
    extraRedirectUris: (env.TIMECARD_REDIRECT_URIS ?? '')
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(checkedRedirect),
    rateLimit: wholeNumber('TIMECARD_RATE_LIMIT', env.TIMECARD_RATE_LIMIT, 1, Number.MAX_SAFE_INTEGER),
    webDir: webDirOf(env),
    log: { level },
  };
}
