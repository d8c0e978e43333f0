#!/usr/bin/env node
import { getSystemErrorMap } from 'node:util';

import { Command, CommanderError, InvalidArgumentError } from 'commander';

import manifest from '../../../package.json' with { type: 'json' };
import { COMMANDS } from './commands';

const FAILED = 1;
const MISUSED = 2;

const program = new Command('timecard')
  .description('Clocking, time reports, absence, expenses and payslips: the server, and the tools for HR.')
  .version(manifest.version)
  .enablePositionalOptions()
  .showHelpAfterError('Add --help to see how the command is used.')
  .addHelpText(
    'after',
    `
Storage is the PostgreSQL database in DATABASE_URL, or else a SQLite file in
TIMECARD_DATA_DIR (by default ~/.timecard).
The exit code is 0 when done, ${FAILED} when refused or failed, and ${MISUSED} for wrong usage.

Example:
  timecard demo`,
  )
  .exitOverride();
for (const addCommands of COMMANDS) addCommands(program);

// A reader such as `head` may stop listening.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') process.exit();
  throw error;
});

/** `staff.csv: no such file or directory`, where Node's own message would name its system call. */
function messageOf({ errno = 0, path, message }: NodeJS.ErrnoException): string {
  const [, cause] = getSystemErrorMap().get(errno) ?? [];
  return cause && path ? `${path}: ${cause}` : message;
}

program.parseAsync().catch((error: Error) => {
  const isMisuse = error instanceof CommanderError;
  // Commander has already printed what it found itself.
  if (!isMisuse || error instanceof InvalidArgumentError) console.error(`error: ${messageOf(error)}`);
  process.exitCode = isMisuse ? error.exitCode && MISUSED : FAILED;
});
