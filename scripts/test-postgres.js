// Runs the server's tests on a throwaway PostgreSQL. Arguments go to Vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgres } from './postgres.js';
import { announce, ROOT } from './run.js';

announce('Testing the server on PostgreSQL');
const postgres = await startPostgres();
// Ctrl-C ends Vitest; this script stays to clean up.
process.on('SIGINT', () => {});
const vitest = spawn(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', '--project', 'server', ...process.argv.slice(2)],
  {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  },
);
const [code] = await once(vitest, 'exit');
await postgres.remove();
process.exitCode = code ?? 1;
