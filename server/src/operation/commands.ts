import cluster from 'node:cluster';

import type { Command } from 'commander';

import { addCommand } from '../cli/define';
import { withServices } from '../cli/session';
import type { Database } from '../db/database';
import type { ServeFlags } from './config';

const SETTINGS = `
Settings in the environment:
  TIMECARD_PUBLIC_URL     the https address that employees use
  TIMECARD_HOST, TIMECARD_PORT, TIMECARD_WORKERS   as the options above
  TIMECARD_RATE_LIMIT     requests a minute for each account
  TIMECARD_REDIRECT_URIS  more addresses that a sign-in may return to
  TIMECARD_WEB_DIR        another web build to serve under /app/
  TIMECARD_LOG_LEVEL      error, warn, info or silent`;

async function serve(flags: ServeFlags): Promise<void> {
  const config = (await import('./config')).configOf(process.env, flags);
  if (config.workers > 1 && cluster.isPrimary)
    return (await import('./workers')).superviseWorkers(config.workers);

  let db: Database | undefined;
  try {
    const { openDatabase } = await import('../db/storage');
    const { createServices } = await import('../services');
    const { runServer } = await import('./server');
    db = await openDatabase(config.storage);
    await runServer(createServices(db), config);
  } catch (error) {
    await db?.destroy();
    // The line to its supervisor would keep a failed worker alive.
    cluster.worker?.disconnect();
    throw error;
  }
}

export function operationCommands(program: Command): void {
  addCommand(program, {
    usage: 'serve',
    description: 'Run the service. It creates no accounts',
    example: 'serve --url https://time.example.com --workers 4',
  })
    .option('--port <number>', 'the port to listen on (default: 8080)')
    .option('--host <address>', 'the address to listen on (default: 127.0.0.1)')
    .option('--url <address>', 'the https address that employees use')
    .option('--workers <number>', 'how many processes share the load (default: 1)')
    .addHelpText('after', SETTINGS)
    .action(serve);

  addCommand(program, {
    usage: 'backup <file>',
    description: 'Save everything to one new file. The server can keep running',
    example: 'backup timecard-2026-09-14.sqlite',
  }).action((file: string) =>
    withServices(async ({ db }) => {
      await (await import('./backup')).backUp(db, file);
      console.log(`Saved ${file}.`);
    }),
  );

  addCommand(program, {
    usage: 'restore <file>',
    description: 'Fill empty storage, SQLite or PostgreSQL, from a backup of either',
    example: 'restore timecard-2026-09-14.sqlite',
  }).action((file: string) =>
    withServices(async ({ db }) => {
      await (await import('./backup')).restore(db, file);
      console.log(`Restored ${file}.`);
    }),
  );
}
