import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const ROOT = join(import.meta.dirname, '../..');
const CLOCK = new URL('server-clock.js', import.meta.url).href;
const TIMECARD = ['--import', 'tsx', '--import', CLOCK, 'server/src/cli/main.ts'];

function addressOf(child) {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`The server ended with code ${code} before it listened.`)));
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening on (http:[^\s"]+)/.exec(line);
      if (address) resolve(address[1]);
      if (/"level":(50|"error")/.test(line)) console.error(line);
    });
  });
}

/**
 * The real server on a free loopback port, with storage of its own and a clock that can be set.
 * With `demoAt` it is the demo, whose sample data leads up to that time.
 */
export async function startServer({ demoAt }: { demoAt?: string } = {}) {
  const webDir = process.env.TIMECARD_WEB_DIR ?? join(ROOT, 'dist/app');
  if (!existsSync(join(webDir, 'index.html')))
    throw new Error(`No web build in ${webDir}. Run "npm run build".`);
  const folder = mkdtempSync(join(tmpdir(), 'timecard-e2e-'));
  // No setting of the machine's may point a test at real data.
  const inherited = Object.entries(process.env).filter(([name]) => !/^(TIMECARD_|DATABASE_URL$)/.test(name));
  const env: NodeJS.ProcessEnv = {
    ...Object.fromEntries(inherited),
    TIMECARD_DATA_DIR: folder,
    TIMECARD_WEB_DIR: webDir,
  };
  // The demo makes a temporary folder of its own, which then goes with this one.
  const demoEnv = demoAt && {
    TMPDIR: folder,
    TIMECARD_LOG_LEVEL: 'info',
    E2E_CLOCK_OFFSET_MS: String(Date.parse(demoAt) - Date.now()),
  };

  const child = spawn(process.execPath, [...TIMECARD, demoAt ? 'demo' : 'serve', '--port', '0'], {
    cwd: ROOT,
    env: { ...env, ...demoEnv },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  return {
    url: await addressOf(child),
    /** For files that a command is to read. */
    folder,
    async shiftClock(clockOffsetMs) {
      env.E2E_CLOCK_OFFSET_MS = String(clockOffsetMs);
      child.send({ clockOffsetMs });
      await once(child, 'message');
    },
    /** Runs a `timecard` command on the same storage, and returns what it printed. */
    async cli(...args) {
      return (await promisify(execFile)(process.execPath, [...TIMECARD, ...args], { cwd: ROOT, env })).stdout;
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
