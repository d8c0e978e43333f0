import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { announce, ROOT, run } from './run.js';

const NOT_SOURCE = /^(\..*|node_modules|test|dist|android|ios)$/;

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

/** Builds `dist/<name>` unless it was last built from these very sources. */
function buildIfStale(name, sources, build) {
  const files = [...sources, 'domain/src', 'package.json', 'package-lock.json', 'scripts/bundles.js'];
  const digest = createHash('sha256');
  for (const file of files.flatMap((source) => filesUnder(join(ROOT, source)))) {
    digest.update(file).update(readFileSync(file));
  }
  const fingerprint = digest.digest('hex');
  const output = join(ROOT, 'dist', name);
  const stamp = join(ROOT, '.cache', `${name}.built`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  rmSync(stamp, { force: true });
  build(output);
  mkdirSync(join(ROOT, '.cache'), { recursive: true });
  writeFileSync(stamp, fingerprint);
}

// Standard output is left to `npm pack`, whose callers read the tarball's name there.
const TO_STDERR = ['ignore', 2, 2];

function exportApp(...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  run('npx', ['expo', 'export', ...args], { cwd: join(ROOT, 'mobile'), env, stdio: TO_STDERR });
}

/** Exports the iOS and Android bundles, and returns their folder. */
export function exportPhones() {
  announce('Exporting the iOS and Android bundles');
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // With source maps, the debug tables move out of the bytecode, as they do in a release build.
  const options = ['--source-maps', '--output-dir', '../dist/phones', ...bytecode];
  exportApp('--platform', 'ios', '--platform', 'android', ...options);
  return join(ROOT, 'dist/phones');
}

function precompress(folder) {
  for (const file of filesUnder(folder).filter((path) => /\.(js|css|html|json|svg|ttf)$/.test(path))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

export function buildBundles() {
  buildIfStale('server', ['server/src', 'server/tsdown.config.ts'], () => {
    announce('Building the server');
    run('npx', ['tsdown'], { cwd: join(ROOT, 'server'), stdio: TO_STDERR });
  });
  buildIfStale('app', ['mobile'], (output) => {
    announce('Building the app for the browser');
    exportApp('--platform', 'web', '--output-dir', '../dist/app');
    precompress(output);
  });
}
