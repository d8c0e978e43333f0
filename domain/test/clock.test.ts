import { describe, expect, test } from 'vitest';

import {
  attempt,
  clockActionSchema,
  closeEntry,
  editEntry,
  entryEditSchema,
  hoursOf,
  isLongShift,
  needsLengthCheck,
  parse,
  presentOf,
  removeEntry,
  startEntry,
  totalMinutesOf,
  workedMinutesOf,
} from '../src';
import { at, codeOf, entry, stockholm, YEAR_END } from './support';

const context = (entries = [], more = {}) => ({
  employeeId: 'me',
  employmentStart: '2026-01-01',
  calendar: stockholm,
  now: YEAR_END,
  entries,
  isLocked: () => false,
  ...more,
});
const add = (inAt, outAt, ...rest) => startEntry({ id: 'new', inAt, outAt }, context(...rest));

describe('the length of a shift', () => {
  test.each([
    ['03-28 22:00', '03-29 06:00', 420, '2026-03-28'],
    ['10-24 22:00', '10-25 06:00', 540, '2026-10-24'],
    ['09-14 21:00', '09-15 07:15', 615, '2026-09-14'],
    ['02-16 07:00', '02-17 09:30', 1590, '2026-02-16'],
  ])('from %s to %s is %i minutes, on %s', (from, to, minutes, date) => {
    const shift = add(at(from), at(to));
    expect([workedMinutesOf(shift), shift.date]).toEqual([minutes, date]);
  });

  test('from 07:00 in Stockholm to 17:00 in Helsinki is 540 minutes, shown to 16:00', () => {
    const shift = add('2026-09-14T07:00:00+02:00', '2026-09-14T17:00:00+03:00');
    expect([workedMinutesOf(shift), stockholm.timeOf(shift.outAt)]).toEqual([540, '16:00']);
  });

  test('is taken between the minutes shown, and the exact instants are kept', () => {
    const shift = add('2026-09-14T06:00:59.900Z', '2026-09-14T06:10:00.100Z');
    expect([workedMinutesOf(shift), shift.inAt]).toEqual([10, '2026-09-14T06:00:59.900Z']);
  });

  test('three days of 08:00–15:40 are 23.00 hours', () => {
    const days = ['14', '15', '16'].map((day) => entry(at(`09-${day} 08:00`), at(`09-${day} 15:40`)));
    expect(hoursOf(totalMinutesOf(days))).toBe(23);
  });

  test('earns an offer from 16 hours, and past 24 a prompt until it is confirmed', () => {
    const open = entry(at('02-16 07:00'));
    expect([isLongShift(open, at('02-16 22:59')), isLongShift(open, at('02-16 23:00'))]).toEqual([
      false,
      true,
    ]);
    expect(needsLengthCheck(open, at('02-17 07:00'))).toBe(false);
    const closed = closeEntry({ outAt: at('02-17 09:30') }, context([open]));
    expect(needsLengthCheck(closed, YEAR_END)).toBe(true);
    const confirmed = editEntry(closed.id, { lengthConfirmed: true }, context([closed]));
    expect([needsLengthCheck(confirmed, YEAR_END), confirmed.source]).toEqual([false, 'app']);
  });
});

describe('entries', () => {
  const morning = entry(at('09-14 08:00'), at('09-14 12:00'));

  test('may touch, also within the minute shown', () => {
    expect(totalMinutesOf([morning, add(at('09-14 12:00'), at('09-14 16:30'), [morning])])).toBe(510);
    const late = { ...morning, outAt: '2026-09-14T10:00:40.000Z' };
    expect(add(at('09-14 12:00'), at('09-14 16:30'), [late]).id).toBe('new');
  });

  test('may not overlap, and the refusal names the clash', () => {
    const day = entry(at('09-14 08:00'), at('09-14 16:00'));
    expect(attempt(() => add(at('09-14 15:00'), at('09-14 18:00'), [day])).toBody('en')).toEqual({
      code: 'entry_overlaps',
      message: 'This overlaps your entry 14 Sep 08:00–16:00.',
      refId: day.id,
    });
  });

  test('allow one to be open, which reaches to the present', () => {
    const open = entry(at('09-14 13:00'));
    expect(codeOf(() => add(at('09-14 14:00'), null, [open]))).toBe('already_clocked_in');
    expect(codeOf(() => add(at('09-15 08:00'), at('09-15 09:00'), [open]))).toBe('entry_overlaps');
    expect(codeOf(() => add(at('09-14 07:00'), null, [morning]))).toBe('entry_overlaps');
    expect(add(at('09-14 08:00'), at('09-14 13:00'), [open]).source).toBe('edited');
  });

  test('lie within the employment, and at most 5 minutes ahead', () => {
    const now = { now: at('09-14 08:00') };
    expect(add(at('09-14 08:05'), null, [], now).outAt).toBeNull();
    expect(codeOf(() => add(at('09-14 08:06'), null, [], now))).toBe('time_in_future');
    expect(codeOf(() => add(at('09-14 07:00'), at('09-14 08:06'), [], now))).toBe('time_in_future');
    expect(codeOf(() => add('2025-12-31T22:59:00Z', at('01-01 06:00')))).toBe('before_employment');
    expect(codeOf(() => add(at('09-14 08:00'), at('09-14 08:00')))).toBe('end_not_after_start');
  });

  test('are closed only while open', () => {
    const out = { outAt: at('09-14 17:00') };
    expect(codeOf(() => closeEntry(out, context([morning])))).toBe('not_clocked_in');
    expect(codeOf(() => closeEntry({ ...out, id: morning.id }, context([morning])))).toBe(
      'already_clocked_out',
    );
    expect(codeOf(() => closeEntry({ ...out, id: 'other' }, context([morning])))).toBe('not_found');
  });
});

describe('an edit', () => {
  test('of only the end leaves a start in the repeated hour unmoved', () => {
    const night = entry('2026-10-25T02:30:00+02:00', at('10-25 07:00'));
    const edited = editEntry(night.id, { outAt: at('10-25 06:00') }, context([night]));
    expect([edited.inAt, workedMinutesOf(edited)]).toEqual([night.inAt, 270]);
  });

  test('is checked as a whole', () => {
    const day = entry(at('09-14 08:00'), at('09-14 12:00'));
    expect(codeOf(() => editEntry(day.id, { inAt: at('09-14 13:00') }, context([day])))).toBe(
      'end_not_after_start',
    );
  });

  test('neither leaves nor enters a locked period, where nothing is added or deleted either', () => {
    const [august, september] = ['08-31', '09-01'].map((day) =>
      entry(at(`${day} 08:00`), at(`${day} 09:00`)),
    );
    const locked = context([august, september], { isLocked: (date) => date < '2026-09-01' });
    const codes = [
      () => editEntry(august.id, { inAt: at('09-02 08:00'), outAt: at('09-02 09:00') }, locked),
      () => editEntry(september.id, { inAt: at('08-31 23:00') }, locked),
      () => startEntry({ id: 'new', inAt: at('08-30 08:00'), outAt: at('08-30 09:00') }, locked),
      () => removeEntry(august.id, locked),
    ].map(codeOf);
    expect(new Set(codes)).toEqual(new Set(['period_locked']));
  });
});

describe("the phone's clock", () => {
  const server = at('09-14 08:00');

  test('judges the future, and marks the entry when over 5 minutes off', () => {
    expect(
      add(at('09-14 08:05'), null, [], presentOf(server, at('09-14 08:05'))).clockSkewMinutes,
    ).toBeNull();
    expect(add(at('09-14 09:00'), null, [], presentOf(server, at('09-14 09:00'))).clockSkewMinutes).toBe(60);
  });

  test('is refused with the cause when over a day off', () => {
    expect(() => presentOf(server, at('09-12 08:00'))).toThrow("Your phone's clock is 48 h behind");
  });
});

describe('input', () => {
  test.each([
    [{}, 'Send inAt, outAt or both.'],
    [[], 'Must be a JSON object.'],
    [{ inAt: '2026-02-31T08:00:00Z' }, 'inAt: Must be a real time'],
    [{ inAt: '2026-13-01T08:00:00Z' }, 'inAt: Must be a real time'],
    [{ inAt: '2026-09-14T08:00:00' }, 'inAt: Must be a real time'],
    [{ inAt: 1789365600000 }, 'inAt: Must be text.'],
    [{ inAt: YEAR_END, lat: '59' }, 'lat: Must be a number.'],
    [{ inAt: YEAR_END, lat: Infinity, lng: 0 }, 'lat: Must be at most 90.'],
    [{ inAt: YEAR_END, lat: 59 }, 'A position needs both lat and lng.'],
    [{ inAt: YEAR_END, comment: 'a\0' }, 'comment: Contains a character'],
    [{ inAt: YEAR_END, comment: '\ud83d' }, 'comment: Contains a character'],
    [{ inAt: YEAR_END, comment: 'x'.repeat(2001) }, 'comment: Use at most 2000 characters.'],
  ])('%j is refused with its cause', (input, cause) => {
    expect(() => parse(clockActionSchema, input)).toThrow(cause);
  });

  test('keeps only the fields that are named, and an edit must name one', () => {
    const input = { inAt: YEAR_END, comment: '🙂', employeeId: 'other', constructor: 1 };
    expect(parse(clockActionSchema, input)).toStrictEqual({ inAt: YEAR_END, comment: '🙂' });
    expect(codeOf(() => parse(entryEditSchema, { outat: YEAR_END }))).toBe('invalid_input');
  });
});
