import { test as base, expect } from '@playwright/test';

import { appOn } from './app';
import { createCompany } from './company';
import { startServer } from './server';
import { shiftClock } from './shift-clock.js';

export { expect };

export const test = base.extend({
  /** Where both clocks start: a Monday morning in Stockholm. They run on from there. */
  now: ['2026-09-14T08:00:00+02:00', { option: true }],
  periodLength: ['month', { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  clock: async ({ context, server, now }, provide) => {
    async function setPhone(time) {
      const offsetMs = Date.parse(time) - Date.now();
      await context.addInitScript(shiftClock, offsetMs);
      for (const page of context.pages()) {
        await page.evaluate(shiftClock, offsetMs);
        // As when the phone is taken out of a pocket.
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      }
    }
    async function set(time) {
      await server.shiftClock(Date.parse(time) - Date.now());
      await setPhone(time);
    }
    await set(now);
    await provide({ set, setPhone });
  },

  // It takes `clock` so that the company is made at the test's time.
  company: async ({ server, periodLength, clock: _clock }, provide) =>
    provide(await createCompany(server, periodLength)),
  hr: ({ company }, provide) => provide(company.hr),
  employee: async ({ company }, provide) => provide(await company.addEmployee()),

  app: async ({ page, server, employee }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await provide(appOn(page, server.url, employee));
    expect(crashes).toEqual([]);
  },
});
