import { addDays, periodOf } from '@timecard/domain';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { World } from './world';

const ACTIONS = Number(process.env.SIMULATION_ACTIONS ?? 1500);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const ACTIONS_PER_WORLD = 500;
const SEEDS = Array.from(
  { length: Math.ceil(ACTIONS / ACTIONS_PER_WORLD) },
  (_, index) => FIRST_SEED + index,
);

const newTally = () => new Proxy({}, { get: (counts, name) => counts[name] ?? 0 });
const tally = newTally();

afterEach(() => vi.useRealTimers());
afterAll(() => console.table({ ...tally }));

async function simulate(options) {
  const world = await World.start(options);
  while (world.confirmed < ACTIONS_PER_WORLD) await world.step();
  options.tally.confirmed += world.confirmed;

  const shownFailed = [];
  await world.visitEveryPhone((phone) => {
    const { queue } = phone.account;
    expect(queue.items.get().filter((item) => !queue.isStuck(item))).toEqual([]);
    shownFailed.push(...queue.items.get().map((item) => ({ phone, item })));
  });
  await world.network.releaseStragglers();
  const feed = await world.wholeFeed();
  return { world, feed, faults: world.ledger.judge(feed, shownFailed, options.tally) };
}

/** The entries that the feed leaves standing, oldest first. */
function announcedEntries(feed, employeeId) {
  const lines = feed.filter((line) => line.type === 'entry' && line.employeeId === employeeId);
  return [...new Map(lines.map((line) => [line.recordId, line])).values()]
    .filter(({ action }) => action !== 'deleted')
    .map(({ record }) => record)
    .sort((a, b) => a.inAt.localeCompare(b.inAt));
}

test.each(SEEDS)(
  'with seed %i, every confirmed action is stored once, visibly failed or discarded',
  async (seed) => {
    const { world, feed, faults } = await simulate({ seed, tally });
    expect(faults).toEqual([]);
    expect(tally.serverFaults).toBe(0);
    expect(feed.filter(({ type, record }) => type === 'expense' && !record.receiptImageId)).toEqual([]);

    for (const { id } of world.staff) {
      const stored = await world.server.db
        .selectFrom('clockEntries')
        .selectAll()
        .where('employeeId', '=', id)
        .orderBy('inAt')
        .execute();
      expect(stored).toEqual(announcedEntries(feed, id));
    }
    await world.visitEveryPhone(async (phone, user) => {
      for (const date of [world.today, addDays(world.today, -7)]) {
        const { days, totalMinutes } = world.reportOn(phone, date);
        const url = `/hr/employees/${user.id}/periods/${periodOf(date, 'week').start}`;
        expect((await world.server.hr.get(url)).body).toMatchObject({ days, totalMinutes });
      }
    });
  },
);

test('without idempotency keys, the simulation finds actions doubled or falsely failed', async () => {
  const { faults } = await simulate({ seed: 1, tally: newTally(), dropsKeys: true });
  const kinds = new Set(faults.map((fault) => fault.split(':')[0]));
  expect([...kinds]).toEqual(expect.arrayContaining(['doubled', 'stored but shown as failed']));
});
