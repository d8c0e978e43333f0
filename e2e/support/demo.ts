import { accessTokenOf, apiClient } from './api';
import { test as base } from './fixtures';
import { startServer } from './server';

const NOW = '2026-09-24T14:20:00+02:00';
const SAM = { email: 'sam@example.com', password: 'sample-password' };

/** Runs on the demo, as its employee with a history, on a Thursday afternoon. A worker's tests share it. */
export const test = base.extend({
  now: NOW,

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServer({ demoAt: NOW });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  employee: ({ server, clock: _clock }, provide) =>
    provide({ ...SAM, api: apiClient(server.url, () => accessTokenOf(server.url, SAM)) }),
});
