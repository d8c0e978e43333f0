import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addMinutes, formatSpan, startEntry, suggestedEnd, suggestedTimes } from '../src';
import { absence, at, entry, plan, SEED, stockholm, WEEKDAYS, YEAR_END } from './support';

const shift = (from, to) => entry(at(from), to && at(to));
const contextOf = ({ minutes, now = YEAR_END }) => ({ calendar: stockholm, plan: plan(minutes), now });

function timesFor(day, entries, { absences = [], ...options } = {}) {
  const times = suggestedTimes(`2026-${day}`, { entries, absences }, contextOf(options));
  return times && formatSpan(times.inAt, times.outAt, stockholm, 'en');
}

describe('a new entry', () => {
  const splitDay = [shift('09-14 07:30', '09-14 12:00'), shift('09-14 12:45', '09-14 16:15')];

  test('is a day from 08:00 where nothing is known', () => {
    expect(timesFor('09-15', [])).toBe('15 Sep 08:00–16:00');
    expect(timesFor('09-15', [], { minutes: [0, 360, 0, 0, 0, 0, 0] })).toBe('15 Sep 08:00–14:00');
  });

  test('repeats the shifts of the last day worked, one after the other', () => {
    expect(timesFor('09-16', splitDay)).toBe('16 Sep 07:30–12:00');
    expect(timesFor('09-16', [...splitDay, shift('09-16 07:40', '09-16 12:05')])).toBe('16 Sep 12:45–16:15');
    expect(timesFor('09-16', [...splitDay, shift('09-16 12:30', '09-16 16:00')])).toBe('16 Sep 07:30–12:00');
  });

  test('repeats a night shift, but not a forgotten clock-out', () => {
    expect(timesFor('09-16', [shift('09-14 22:00', '09-15 06:00')])).toBe('16 Sep 22:00 – 17 Sep 06:00');
    expect(timesFor('09-16', [shift('09-14 07:00', '09-15 09:30')])).toBe('16 Sep 08:00–16:00');
  });

  test('follows the last entry with what is left of the target', () => {
    const morning = [shift('09-15 08:00', '09-15 11:00')];
    expect(timesFor('09-15', morning, { minutes: WEEKDAYS })).toBe('15 Sep 11:00–16:00');
    expect(timesFor('09-15', morning)).toBe('15 Sep 11:00–12:00');
  });

  test('stops at the present and at time off', () => {
    expect(timesFor('09-15', [], { now: at('09-15 10:20') })).toBe('15 Sep 08:00–10:20');
    expect(timesFor('09-15', [], { now: at('09-15 06:30') })).toBe('15 Sep 05:30–06:30');
    const absences = [absence(at('09-15 11:00'), at('09-17'))];
    expect(timesFor('09-15', [], { absences, minutes: WEEKDAYS })).toBe('15 Sep 08:00–11:00');
  });

  test('goes before an open shift, and nowhere on a day that it covers', () => {
    expect(timesFor('09-15', [shift('09-15 09:00')])).toBe('15 Sep 08:00–09:00');
    expect(timesFor('09-15', [shift('09-14 09:00')])).toBeUndefined();
  });

  test('is always one that the rules accept, on the day asked for', () => {
    const stretches = fc.array(fc.tuple(fc.nat(900), fc.integer({ min: 1, max: 1100 })), { maxLength: 6 });
    const days = fc.constantFrom(['03-27', '03-29'], ['10-23', '10-25'], ['09-14', '09-15']);
    const property = fc.property(stretches, days, fc.nat(2000), (lengths, [first, day], minutesIn) => {
      let from = at(first);
      const entries = lengths.map(([gap, length]) =>
        entry(addMinutes(from, gap + 0.25), (from = addMinutes(from, gap + length + 0.25))),
      );
      const context = contextOf({ minutes: WEEKDAYS, now: addMinutes(at(day), minutesIn) });
      const times = suggestedTimes(`2026-${day}`, { entries, absences: [] }, context);
      fc.pre(times !== undefined);
      const rules = { ...context, ...context.plan, employeeId: 'me', entries, isLocked: () => false };
      expect(startEntry({ id: 'new', ...times }, rules).date).toBe(`2026-${day}`);
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});

describe('the end of a forgotten shift', () => {
  const endOf = (entries, options = {}) =>
    suggestedEnd(entries.at(-1), { entries, absences: options.absences ?? [] }, contextOf(options));

  test('is where the target of the day was met', () => {
    const minutes = [450, 0, 0, 0, 0, 0, 0];
    expect(endOf([shift('02-16 07:00', '02-17 09:30')], { minutes })).toBe(at('02-16 14:30'));
    expect(endOf([shift('02-16 07:00', '02-16 11:00'), shift('02-16 12:00')], { minutes })).toBe(
      at('02-16 15:30'),
    );
  });

  test('follows the last shift where there is no target, and else is eight hours on', () => {
    expect(endOf([shift('02-13 21:00', '02-14 07:00'), shift('02-16 21:00')])).toBe(at('02-17 07:00'));
    expect(endOf([shift('02-16 07:00')])).toBe(at('02-16 15:00'));
  });

  test('is never later than the present', () => {
    expect(endOf([shift('02-16 07:00')], { now: at('02-16 09:10') })).toBe(at('02-16 09:10'));
  });
});
