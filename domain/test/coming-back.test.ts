import { expect, test } from 'vitest';

import {
  awaitsRealEnd,
  dayNumberOf,
  endAfterLastDay,
  endWithoutAsking,
  likelyLastDayOf,
  shiftToResume,
} from '../src';
import { absence, at, entry, stockholm } from './support';

const away = absence(at('09-29 11:00'));

test("days are counted by the company's midnights, also across a clock change", () => {
  expect(dayNumberOf(away, stockholm, at('09-29 23:59'))).toBe(1);
  expect(dayNumberOf(away, stockholm, at('09-30 00:00'))).toBe(2);
  expect(dayNumberOf(absence(at('10-24 23:00')), stockholm, at('10-26 00:30'))).toBe(3);
});

test('only the first day ends it unasked, and never before its start', () => {
  expect(endWithoutAsking(away, stockholm, at('09-29 14:00'))).toBe(at('09-29 14:00'));
  expect(endWithoutAsking(away, stockholm, at('09-29 10:58'))).toBe(away.fromAt);
  expect(endWithoutAsking(away, stockholm, at('09-30 00:01'))).toBeUndefined();
  expect(
    endWithoutAsking({ ...away, clockedInAt: at('09-29 13:00') }, stockholm, at('09-29 18:00')),
  ).toBeUndefined();
});

test('the day offered is the one before the clock-in, however late the answer comes', () => {
  expect(likelyLastDayOf(away, stockholm, at('10-05 08:00'))).toBe('2026-10-04');
  expect(likelyLastDayOf({ ...away, clockedInAt: at('10-02 08:00') }, stockholm, at('10-09'))).toBe(
    '2026-10-01',
  );
  expect(likelyLastDayOf({ ...away, clockedInAt: at('09-29 13:00') }, stockholm, at('10-09'))).toBe(
    '2026-09-29',
  );
});

test('a last day reaches to its midnight, or to the clock-in on that day', () => {
  const back = { ...away, clockedInAt: at('10-02 13:00') };
  expect(endAfterLastDay(back, '2026-10-01', stockholm)).toBe(at('10-02'));
  expect(endAfterLastDay(back, '2026-10-02', stockholm)).toBe(at('10-02 13:00'));
});

test('a shift of 16 hours that the report ended awaits its real end, until corrected or confirmed', () => {
  const now = at('09-29 12:00');
  const forgotten = entry(at('09-28 19:00'), away.fromAt);
  expect(awaitsRealEnd(forgotten, [away], now)).toBe(true);
  expect(awaitsRealEnd({ ...forgotten, lengthConfirmed: true }, [away], now)).toBe(false);
  expect(awaitsRealEnd({ ...forgotten, outAt: at('09-28 23:00') }, [away], now)).toBe(false);
  expect(awaitsRealEnd(entry(at('09-28 19:01'), away.fromAt), [away], now)).toBe(false);
});

test('a shift can be resumed for an hour, unless there has been work since', () => {
  const shift = entry(at('09-29 08:00'), away.fromAt);
  expect(shiftToResume(away, [shift], at('09-29 12:00'))).toBe(shift);
  expect(shiftToResume(away, [shift], at('09-29 12:01'))).toBeUndefined();
  expect(shiftToResume(away, [shift, entry(at('09-29 11:10'))], at('09-29 11:20'))).toBeUndefined();
  expect(
    shiftToResume(away, [entry(at('09-29 08:00'), at('09-29 10:59'))], at('09-29 11:01')),
  ).toBeUndefined();
});
