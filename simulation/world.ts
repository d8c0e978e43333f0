import { addDays, periodDetailOf, periodOf, Refusal, UNTOUCHED_PERIOD } from '@timecard/domain';
import { vi } from 'vitest';

import { markComplete } from '@/features/time/report-actions';
import { ConnectionNeeded } from '@/services/connection-needed';

import { setFirstPassword } from '../server/src/auth/invitations';
import { listen } from '../server/test/support/accounts';
import { PASSWORD } from '../server/test/support/browser';
import { NOW, startCompany } from '../server/test/support/harness';
import { DEED_WEIGHTS, DEEDS } from './deeds';
import { diceOf } from './dice';
import { Ledger } from './ledger';
import { Network } from './network';
import { Phone } from './phone';
import { Turns } from './turns';

/** False if the app met a fault that the simulation caused. Any other error is a finding. */
async function succeeds(work) {
  try {
    await work;
    return true;
  } catch (error) {
    const isCaused = ['killed', 'storage failed', 'CancelledError'].includes(error.message);
    if (isCaused || error instanceof Refusal || error instanceof ConnectionNeeded) return false;
    throw error;
  }
}

/** One company on the real server: an employee with two phones, two who share one, and HR. */
export class World {
  ledger = new Ledger();
  confirmed = 0;

  static async start({ seed, tally, dropsKeys = false }) {
    const dice = diceOf(seed);
    vi.useFakeTimers({ now: new Date(NOW), toFake: ['Date', 'setTimeout', 'clearTimeout'] });
    const jitter = diceOf(seed);
    vi.spyOn(Math, 'random').mockImplementation(() => jitter.between(0, 999) / 1000);
    const server = await startCompany({ settings: { periodLength: 'week' }, rateLimit: 1e9 });
    await server.hr.patch('/hr/settings', { locationOnClock: 'optional' });
    const staff = [
      server.employee,
      await server.addEmployee(server.company),
      await server.addEmployee(server.company),
    ];
    for (const employee of staff) await setFirstPassword(server.db, employee, PASSWORD);

    const turns = new Turns();
    const network = new Network({ app: server.app, turns, dice, tally, dropsKeys });
    const world = Object.assign(new World(), {
      dice,
      tally,
      server,
      staff,
      turns,
      network,
      url: await listen(server),
    });
    world.phones = [[staff[0]], [staff[0]], staff.slice(1)].map((users) => new Phone(world, users));
    return world;
  }

  get today() {
    return this.server.company.calendar.dateOf(new Date().toISOString());
  }

  /** Most of the wait is skipped; the last second runs, with the retries that fall due in it. */
  async passTime() {
    vi.setSystemTime(Date.now() + this.dice.between(1, 60 * 60_000));
    this.server.setNow(new Date(Date.now() + 1000).toISOString());
    await vi.advanceTimersByTimeAsync(1000);
  }

  async step() {
    const { dice, turns } = this;
    const phone = dice.oneOf(this.phones);
    await turns.take(() => this.passTime());
    if (dice.chance(15)) phone.signal = dice.weighted({ good: 3, poor: 5, none: 2, portal: 1 });
    if (dice.chance(10)) phone.disk = dice.weighted({ sound: 8, full: 1, failing: 2 });
    if (dice.chance(10)) phone.stepsToLive = dice.between(0, 25);
    if (dice.chance(12)) await turns.take(() => this.actAsHr());
    if (dice.chance(5)) await this.network.releaseStragglers();
    await succeeds(this.use(phone));
    // Now and then the next step begins while requests are still under way.
    if (dice.chance(80)) await turns.untilQuiet();
  }

  async use(phone) {
    const { dice } = this;
    if (!phone.isRunning || phone.session.get().status === 'unreadable') await phone.launch();
    if (phone.session.get().status === 'signedOut' && phone.signal === 'good')
      await phone.signIn(dice.oneOf(phone.users));
    if (phone.account && dice.chance(40)) await succeeds(phone.comeToFront());
    // The screens stay closed until the settings are there.
    if (!phone.account?.queries.getQueryData(['settings'])) return;
    if (phone.users.length > 1 && dice.chance(4)) return phone.whileAlive(() => phone.session.signOut());
    if (dice.chance(2)) return this.completeWeek(phone);
    await this.act(phone, DEEDS[dice.weighted(DEED_WEIGHTS)]);
  }

  async act(phone, propose) {
    const { account } = phone;
    const proposal = propose({ account, book: account.timeBook.get(), now: account.now(), dice: this.dice });
    if (!proposal) return;
    const { run, deeds, replaces = [], carriesOn } = proposal;
    phone.madeIds = [];
    const isConfirmed = await succeeds(phone.whileAlive(run));

    if (isConfirmed) this.ledger.giveUp(replaces, phone, carriesOn ? 'corrected' : 'discarded');
    else if (!phone.isRunning) this.ledger.giveUp(replaces, phone, 'unconfirmed');
    for (const deed of deeds) {
      const owned = { recordId: phone.madeIds[0], employeeId: account.employeeId, ...deed };
      this.ledger.note(owned, phone, isConfirmed ? 'confirmed' : 'unconfirmed');
    }
    if (isConfirmed) this.confirmed += deeds.length;
  }

  /** The report as the phone's Time tab shows it. */
  reportOn({ account }, date) {
    const plan = account.queries.getQueryData(['settings']);
    const context = { ...plan, plan, calendar: this.server.company.calendar, now: account.now() };
    return periodDetailOf(periodOf(date, 'week'), UNTOUCHED_PERIOD, account.timeBook.get().counted, context);
  }

  completeWeek(phone) {
    const report = this.reportOn(phone, addDays(this.today, this.dice.chance(85) ? -7 : 0));
    return phone.whileAlive(() => markComplete(phone.account, report));
  }

  async actAsHr() {
    const { dice, server, tally } = this;
    const person = `/hr/employees/${dice.oneOf(this.staff).id}`;
    const week = periodOf(addDays(this.today, dice.oneOf([0, -7])), 'week').start;
    const pending = dice.oneOf((await server.hr.get('/hr/absences/pending')).body.items);
    const url = {
      decide: pending && `/hr/absences/${pending.id}/${dice.oneOf(['approve', 'reject', 'register'])}`,
      approve: `${person}/periods/${week}/approve`,
      reopen: `${person}/periods/${week}/reopen`,
      endSessions: `${person}/end-sessions`,
    }[dice.weighted({ decide: 8, approve: 4, reopen: 14, endSessions: 1 })];
    if (url && (await server.hr.post(url, { note: 'From HR' })).status < 300) tally.hrActions++;
  }

  /** Ends the faults, lets everyone open their phones once more, and calls `look` on each. */
  async visitEveryPhone(look) {
    for (const phone of this.phones) {
      phone.kill();
      Object.assign(phone, { signal: 'good', disk: 'sound', stepsToLive: Infinity });
      for (const user of phone.users) {
        await phone.launch();
        await phone.session.signOut();
        await phone.signIn(user);
        await phone.comeToFront();
        await this.turns.untilQuiet();
        await look(phone, user);
        phone.kill();
      }
    }
  }

  async wholeFeed() {
    const lines = [];
    for (let page = { hasMore: true }; page.hasMore; lines.push(...page.items)) {
      page = (await this.server.hr.get(`/hr/changes${page.nextCursor ? `?cursor=${page.nextCursor}` : ''}`))
        .body;
    }
    return lines;
  }
}
