import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  addDays,
  Calendar,
  datesIn,
  endDateOf,
  formatDuration,
  formatPeriod,
  instantOfTyped,
  isoWeekOf,
  offsetChangesOf,
  periodAfter,
  periodBefore,
  periodOf,
  toInstant,
  typedOf,
  weekdayOf,
} from '../src';
import { codeOf, SEED, stockholm, UNUSUAL_ZONES } from './support';

const isoOf = (zoned) => toInstant(zoned.epochMilliseconds);

describe.each(UNUSUAL_ZONES)('in %s the calendar agrees with Temporal', (zone) => {
  const changes = offsetChangesOf(zone);
  const calendar = new Calendar(changes);
  const recent = changes.map(({ from }) => Date.parse(from)).filter((ms) => ms > 1.2e12 && ms < 2.1e12);
  const nearAChange = fc
    .tuple(fc.constantFrom(1.8e12, ...recent), fc.integer({ min: -1500, max: 1500 }))
    .map(([ms, minutes]) => ms + minutes * 60_000);
  const moments = fc.oneof(nearAChange, nearAChange, fc.integer({ min: 1.2e12, max: 2.1e12 }));

  test('on the date, the time and the start of the day', () => {
    fc.assert(
      fc.property(moments, (ms) => {
        const zoned = Temporal.Instant.fromEpochMilliseconds(ms).toZonedDateTimeISO(zone);
        const date = zoned.toPlainDate().toString();
        expect(calendar.dateOf(toInstant(ms))).toBe(date);
        expect(calendar.timeOf(toInstant(ms))).toBe(zoned.toPlainTime().toString().slice(0, 5));
        expect(calendar.startOfDay(date)).toBe(isoOf(zoned.startOfDay()));
        expect(Date.parse(calendar.withOffset(toInstant(ms)))).toBe(ms);
      }),
      { seed: SEED, numRuns: 150 },
    );
  });

  test('on which instants a typed time can mean', () => {
    fc.assert(
      fc.property(nearAChange, fc.integer({ min: -120, max: 120 }), (ms, minutes) => {
        const zoned = Temporal.Instant.fromEpochMilliseconds(ms).toZonedDateTimeISO(zone);
        const wall = zoned.toPlainDateTime().add({ minutes });
        const meant = ['earlier', 'later']
          .map((disambiguation) => wall.toZonedDateTime(zone, { disambiguation }))
          .filter((candidate) => candidate.toPlainDateTime().equals(wall));
        const [date, time] = wall.toString().split('T');
        expect(calendar.instantsAt(date, time.slice(0, 5))).toEqual([...new Set(meant.map(isoOf))]);
        expect(instantOfTyped(typedOf(toInstant(ms), calendar), calendar)).toBe(toInstant(ms));
      }),
      { seed: SEED, numRuns: 150 },
    );
  });
});

test('weeks, months and weekdays agree with Temporal, and periods leave no gap or overlap', () => {
  const dates = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('2000-01-01', days));
  fc.assert(
    fc.property(dates, fc.constantFrom('week', 'month'), (date, length) => {
      const plain = Temporal.PlainDate.from(date);
      const period = periodOf(date, length);
      expect([isoWeekOf(date), weekdayOf(date) + 1]).toEqual([plain.weekOfYear, plain.dayOfWeek]);
      expect(datesIn(period)).toHaveLength(length === 'week' ? 7 : plain.daysInMonth);
      expect(datesIn(period).indexOf(date) + 1).toBe(length === 'week' ? plain.dayOfWeek : plain.day);
      expect(periodAfter(period, length).start).toBe(addDays(period.end, 1));
      expect(periodBefore(period, length).end).toBe(addDays(period.start, -1));
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('31 December 2026 is in week 53, from 28 December to 3 January', () => {
  expect(periodOf('2026-12-31', 'week')).toEqual({ start: '2026-12-28', end: '2027-01-03' });
  expect(formatPeriod(periodOf('2026-12-31', 'week'), 'en')).toBe('Week 53, 28 Dec – 3 Jan');
  expect(formatPeriod(periodOf('2026-05-10', 'month'), 'sv')).toBe('Maj 2026');
});

describe('the phone', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
    vi.unstubAllGlobals();
  });

  test.each(['America/Chicago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'])(
    'in %s, with no Intl, gets the same answers',
    (zone) => {
      const table = offsetChangesOf('Europe/Stockholm');
      vi.stubEnv('TZ', zone);
      vi.stubGlobal('Intl', undefined);
      expect(new Date('2026-06-01T00:00Z').getTimezoneOffset()).not.toBe(0);

      const calendar = new Calendar(table);
      expect(calendar.dateOf('2026-05-31T22:30:00.000Z')).toBe('2026-06-01');
      expect(calendar.timeOf('2026-05-31T22:30:00.000Z')).toBe('00:30');
      expect(calendar.endOfDay('2026-10-25')).toBe('2026-10-25T23:00:00.000Z');
      expect(periodOf('2026-06-01', 'week')).toEqual({ start: '2026-06-01', end: '2026-06-07' });
    },
  );
});

describe('a typed time', () => {
  test('that the clocks skip is refused', () => {
    expect(codeOf(() => instantOfTyped({ date: '2026-03-29', time: '02:30' }, stockholm))).toBe(
      'time_skipped',
    );
  });

  test('that the clocks repeat needs a choice', () => {
    const typed = { date: '2026-10-25', time: '02:30' };
    expect(codeOf(() => instantOfTyped(typed, stockholm))).toBe('time_repeated');
    expect(instantOfTyped({ ...typed, occurrence: 'first' }, stockholm)).toBe('2026-10-25T00:30:00.000Z');
    expect(instantOfTyped({ ...typed, occurrence: 'second' }, stockholm)).toBe('2026-10-25T01:30:00.000Z');
  });

  test('that ends before its start means the next day', () => {
    expect(endDateOf({ date: '2026-09-30', time: '22:00' }, '06:00')).toBe('2026-10-01');
    expect(endDateOf({ date: '2026-09-30', time: '08:00' }, '08:00')).toBe('2026-09-30');
  });
});

test.each([
  [570, '9 h 30 min'],
  [480, '8 h'],
  [0, '0 min'],
  [-75, '−1 h 15 min'],
])('%i minutes read as %s', (minutes, text) => expect(formatDuration(minutes)).toBe(text));
