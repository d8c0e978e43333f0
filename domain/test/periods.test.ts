import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  addMinutes,
  approvePeriod,
  balanceOf,
  Calendar,
  completePeriod,
  daysOf,
  isReportDue,
  offsetChangesOf,
  periodAfter,
  periodDetailOf,
  periodOf,
  remarksOn,
  reopenPeriod,
  requestReopening,
  scheduledMinutesOn,
  schedulesInForce,
  startedEntry,
  UNTOUCHED_PERIOD,
} from '../src';
import {
  absence,
  at,
  codeOf,
  entry,
  plan,
  SEED,
  stockholm,
  UNUSUAL_ZONES,
  WEEKDAYS,
  YEAR_END,
} from './support';

const context = (more = {}) => ({
  calendar: stockholm,
  plan: plan(WEEKDAYS),
  now: YEAR_END,
  employeeId: 'me',
  reportDueDays: 3,
  ...more,
});
const shift = (from, to) => entry(at(from), to && at(to));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const september = { ...periodOf('2026-09-01', 'month'), ...UNTOUCHED_PERIOD };

test.each(UNUSUAL_ZONES)('in %s, days add up to their period and periods to all that was worked', (zone) => {
  const calendar = new Calendar(offsetChangesOf(zone));
  const stints = fc.array(fc.tuple(fc.nat(20_000), fc.integer({ min: 1, max: 1600 })), { maxLength: 40 });
  fc.assert(
    fc.property(stints, fc.constantFrom('week', 'month'), (gapsAndLengths, length) => {
      let time = '2026-01-02T00:00:30.000Z';
      const entries = gapsAndLengths.map(([gap, minutes], id) => {
        const inAt = addMinutes(time, gap);
        time = addMinutes(inAt, minutes);
        return startedEntry({ id, inAt, outAt: time }, 'me', calendar);
      });
      let total = 0;
      const last = calendar.dateOf(time);
      for (
        let range = periodOf('2026-01-01', length);
        range.start <= last;
        range = periodAfter(range, length)
      ) {
        const period = periodDetailOf(
          range,
          UNTOUCHED_PERIOD,
          { entries, absences: [] },
          context({ calendar }),
        );
        expect(sum(period.days.map((day) => day.workedMinutes))).toBe(period.totalMinutes);
        total += period.totalMinutes;
      }
      expect(total).toBe(sum(gapsAndLengths.map(([, minutes]) => minutes)));
    }),
    { seed: SEED, numRuns: 25 },
  );
});

describe('expected time', () => {
  const dayWith = (entries, absences, more) =>
    daysOf({ start: '2026-09-14', end: '2026-09-14' }, { entries, absences }, context(more))[0];

  test('is absent without a schedule', () => {
    const day = dayWith([], [], { plan: plan() });
    expect([day.expectedMinutes, balanceOf([day], '2026-09-15')]).toEqual([null, null]);
  });

  test("follows the company's schedules until the employee's own begins", () => {
    const [half, full, own] = [240, 480, 360].map((minutes) => Array(7).fill(minutes));
    const schedules = schedulesInForce(
      [
        { from: '2026-01-01', minutes: full },
        { from: '2026-10-01', minutes: half },
      ],
      [{ from: '2026-09-01', minutes: own }],
    );
    const holidays = [{ date: '2026-12-25', name: 'Christmas Day' }];
    const employee = { employmentStart: '2026-02-01', employmentEnd: '2026-12-30', schedules, holidays };
    const dates = ['2025-12-31', '2026-01-15', '2026-08-31', '2026-10-02', '2026-12-25', '2026-12-31'];
    expect(dates.map((date) => scheduledMinutesOn(date, employee))).toEqual([null, 0, 480, 360, 0, 0]);
  });

  test.each([
    ['a whole day', '09-14', '09-15', {}, 0],
    ['a whole day at 25%', '09-14', '09-15', { partDayPercent: 25 }, 360],
    ['two hours', '09-14 09:00', '09-14 11:00', {}, 360],
    ['two hours at 50%', '09-14 09:00', '09-14 11:00', { partDayPercent: 50 }, 420],
    ['a rejected day', '09-14', '09-15', { status: 'rejected' }, 480],
    ['a draft', '09-14', '09-15', { status: 'draft' }, 480],
  ])('with %s away', (_name, from, to, more, expected) => {
    expect(dayWith([], [absence(at(from), at(to), more)]).expectedMinutes).toBe(expected);
  });

  test('is lowered by parts of a day no further than to the time worked', () => {
    const parts = [absence(at('09-14 06:00'), at('09-14 09:00')), absence(at('09-14 12:00'), at('09-15'))];
    expect(dayWith([shift('09-14 09:00', '09-14 12:00')], parts).expectedMinutes).toBe(180);
  });

  test('is set against worked time up to yesterday', () => {
    const entries = [shift('09-01 08:00', '09-01 17:00'), shift('09-03 08:00', '09-03 10:00')];
    expect(balanceOf(daysOf(september, { entries, absences: [] }, context()), '2026-09-03')).toEqual({
      workedMinutes: 540,
      expectedMinutes: 960,
      differenceMinutes: -420,
    });
  });
});

describe('completing', () => {
  const worked = shift('09-14 08:00', '09-14 16:00');
  const complete = (entries, minutes, period = september) =>
    completePeriod(period, minutes, context({ entries }));

  test('is blocked by an open shift of the period, but not by one in the next', () => {
    expect(() => complete([shift('09-30 22:00')])).toThrow('Clock out first');
    expect(complete([worked, shift('10-01 08:00')], 480).status).toBe('complete');
  });

  test('needs the total that was confirmed, and a period that has begun', () => {
    expect(codeOf(() => complete([worked], 479))).toBe('total_changed');
    expect(codeOf(() => complete([], 0, { ...september, ...periodOf('2027-01-01', 'month') }))).toBe(
      'period_not_started',
    );
  });

  test('leads on to a request, a reopening, completing again and approval', () => {
    const asked = requestReopening(complete([worked]), 'Forgot a day', YEAR_END);
    expect(codeOf(() => complete([], 0, { ...september, ...asked }))).toBe('period_locked');
    const reopened = reopenPeriod(asked, 'Go ahead');
    expect(reopened).toMatchObject({ status: 'reopened', note: 'Go ahead', reopenRequestedAt: null });
    expect(codeOf(() => approvePeriod(reopened, ''))).toBe('period_not_complete');
    expect(approvePeriod(complete([worked], 480, { ...september, ...reopened }), '').status).toBe('approved');
  });

  test.each([
    ['on its last day', '2026-09-30', '2026-01-01', false, false],
    ['the day after', '2026-10-01', '2026-01-01', false, true],
    ['before the account existed', '2026-11-01', '2026-10-01', false, false],
    ['before the account existed, with entries', '2026-11-01', '2026-10-01', true, true],
  ])('is due or not %s', (_name, today, accountCreatedOn, hasEntries, due) => {
    expect(isReportDue(september, { today, accountCreatedOn, hasEntries })).toBe(due);
  });
});

describe('remarks', () => {
  function remarks(entries, absences, more) {
    const week = periodDetailOf(
      periodOf('2026-09-14', 'week'),
      UNTOUCHED_PERIOD,
      { entries, absences },
      context(more),
    );
    return remarksOn(week, { entries, absences }, context(more));
  }

  test('point out each thing worth a second look, by day', () => {
    const entries = [shift('09-13 14:00', '09-13 22:00'), shift('09-14 06:00', '09-14 23:00')];
    const open = absence(at('09-16 07:00'));
    expect(remarks(entries, [open], { now: at('09-17 12:00') })).toEqual([
      { kind: 'shortRest', date: '2026-09-14', minutes: 480 },
      { kind: 'longShift', date: '2026-09-14', minutes: 1020 },
      { kind: 'emptyDay', date: '2026-09-15' },
      { kind: 'openAbsence', date: '2026-09-16', absenceId: open.id },
      { kind: 'daysToCome', date: '2026-09-18', days: 3 },
    ]);
  });

  test("take neither lunch nor a night worker's break for too little rest", () => {
    const entries = [
      shift('09-14 08:00', '09-14 12:00'),
      shift('09-14 13:00', '09-14 17:00'),
      shift('09-15 22:00', '09-16 02:00'),
      shift('09-16 02:30', '09-16 06:00'),
      shift('09-16 22:00', '09-17 06:00'),
    ];
    expect(remarks(entries, [], { plan: plan() })).toEqual([]);
  });
});
