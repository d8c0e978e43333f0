import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import type { Storage } from '../../src/db/storage';
import { environmentOf } from './storage';

/** Node's arguments for running the command line from source. */
export const CLI = ['--import', 'tsx', fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url))];

/** Runs `timecard` as a real process, on the real clock. */
export const runCli = (storage: Storage, ...args: string[]) =>
  new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, [...CLI, ...args], { env: environmentOf(storage) }, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code ?? -1) : 0, stdout, stderr }),
    );
  });
