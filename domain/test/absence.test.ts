import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  absenceEndedByClockIn,
  addMinutes,
  attempt,
  countedEndOf,
  countedSpansOf,
  createAbsence,
  daysOf,
  decideAbsence,
  editAbsence,
  endAbsence,
  formatAbsenceTimes,
  isCounted,
  isOpenAbsence,
  minutesBetween,
  openAbsenceOf,
  Refusal,
  withClockIns,
  withdrawAbsence,
} from '../src';
import { absence, at, codeOf, entry, plan, SEED, stockholm, WEEKDAYS } from './support';

const context = (now, absences = []) => ({
  employeeId: 'me',
  employmentStart: '2026-01-01',
  calendar: stockholm,
  now,
  absences,
  absenceReasons: [
    { code: 'sick', label: 'Sick', requiresDates: false, allowsPartDay: true },
    {
      code: 'holiday',
      label: 'Holiday',
      translations: { sv: 'Semester' },
      requiresDates: true,
      allowsPartDay: false,
    },
  ],
  retiredAbsenceReasons: [{ code: 'study', label: 'Study', requiresDates: true, allowsPartDay: false }],
});
const request = (input, now, absences) =>
  createAbsence({ id: 'new', reasonCode: 'sick', ...input }, context(now, absences));
const holiday = (from, to, more) => absence(at(from), at(to), { reasonCode: 'holiday', ...more });
const days = (start, end, records, now) =>
  daysOf(
    { start: `2026-${start}`, end: `2026-${end}` },
    { entries: [], ...records },
    { calendar: stockholm, plan: plan(WEEKDAYS), now },
  );

describe('a request', () => {
  const now = at('06-01 09:00');

  test('with only a reason is pending from now with no end', () => {
    expect(request({}, now)).toMatchObject({ status: 'pending', fromAt: now, toAt: null, receivedAt: now });
  });

  test.each([
    [{ reasonCode: 'other' }, 'unknown_reason'],
    [{ reasonCode: 'study', toAt: at('06-02') }, 'unknown_reason'],
    [{ reasonCode: 'holiday' }, 'end_required'],
    [{ fromAt: at('06-02') }, 'end_required'],
    [{ toAt: at('06-01 08:00') }, 'end_before_start'],
    [{ reasonCode: 'holiday', toAt: at('06-02'), partDayPercent: 50 }, 'part_day_not_allowed'],
    [{ fromAt: '2025-12-01T00:00:00Z' }, 'before_employment'],
  ])('%j is refused as %s', (input, code) => expect(codeOf(() => request(input, now))).toBe(code));

  test('that overlaps another is refused by name, and one that touches it is not', () => {
    const booked = holiday('06-03', '06-06');
    expect(
      attempt(() => request({ fromAt: at('06-04'), toAt: at('06-07') }, now, [booked])).toBody('sv'),
    ).toEqual({
      code: 'absence_overlaps',
      message: 'Detta överlappar en annan frånvaro: Semester, 3–5 jun.',
      refId: booked.id,
    });
    expect(request({ fromAt: at('06-06'), toAt: at('06-07') }, now, [booked]).status).toBe('pending');
  });

  test('is not blocked by a rejected, withdrawn or draft one for the same dates', () => {
    const earlier = ['rejected', 'withdrawn', 'draft'].map((status) => holiday('08-10', '08-12', { status }));
    expect(request({ fromAt: at('08-10'), toAt: at('08-12') }, now, earlier).status).toBe('pending');
  });

  test('as a draft is judged for overlap only when it is submitted', () => {
    const booked = [holiday('06-03', '06-06')];
    const draft = request({ fromAt: at('06-04'), toAt: at('06-05'), status: 'draft' }, now, booked);
    expect(draft.receivedAt).toBeNull();
    expect(codeOf(() => editAbsence(draft, { status: 'pending' }, context(now, booked)))).toBe(
      'absence_overlaps',
    );
  });

  test('cannot be changed once withdrawn or decided, nor decided once edited', () => {
    const pending = request({}, now);
    const approved = decideAbsence(pending, { status: 'approved', note: '', version: 1 }, now);
    expect(codeOf(() => editAbsence(withdrawAbsence(pending), {}, context(now)))).toBe(
      'absence_not_editable',
    );
    expect(codeOf(() => withdrawAbsence(approved))).toBe('absence_not_editable');
    const edited = editAbsence(pending, { comment: 'Fever' }, context(now));
    expect(codeOf(() => decideAbsence(edited, { status: 'approved', note: '', version: 1 }, now))).toBe(
      'absence_changed',
    );
  });

  test.each(['03-29', '10-25'])('for the whole of %s is one day', (day) => {
    const whole = absence(at(day), stockholm.endOfDay(`2026-${day}`));
    const touched = days('03-01', '10-31', { absences: [whole] }, now).filter(
      (one) => one.absences.length > 0,
    );
    expect(touched).toMatchObject([{ date: `2026-${day}`, absences: [{ wholeDay: true }] }]);
  });

  test.each([
    ['06-03', '06-06', '3–5 Jun'],
    ['09-29 11:00', '10-02', '29 Sep 11:00 – 1 Oct'],
    ['09-29 11:00', '09-30', '29 Sep 11:00–24:00'],
    ['09-14 09:00', '09-14 11:00', '14 Sep 09:00–11:00'],
    ['09-29 11:00', null, 'from 29 Sep 11:00'],
  ])('from %s to %s reads as %s', (from, to, text) => {
    expect(formatAbsenceTimes({ fromAt: at(from), toAt: to && at(to) }, stockholm, 'en')).toBe(text);
  });
});

describe('an open absence', () => {
  const open = absence(at('09-29 11:00'));

  test('is the only one, is not blocked by later leave, and is blocked by leave under way', () => {
    expect(codeOf(() => request({}, open.fromAt, [open]))).toBe('absence_overlaps');
    expect(request({}, at('09-29 11:00'), [holiday('10-05', '10-10')]).toAt).toBeNull();
    expect(codeOf(() => request({}, at('10-05'), [holiday('10-05', '10-10')]))).toBe('absence_overlaps');
  });

  test('ends at an In on the same day, unless it is for part of each day', () => {
    const back = entry(at('09-29 14:00'));
    expect(absenceEndedByClockIn(open, back, stockholm).toAt).toBe(back.inAt);
    expect(absenceEndedByClockIn({ ...open, partDayPercent: 50 }, back, stockholm)).toBeUndefined();
    expect(absenceEndedByClockIn(open, entry(at('09-30 08:00')), stockholm)).toBeUndefined();
  });

  test('for a sick child counts the same before and after the last day is given', () => {
    const entries = [entry(at('09-29 08:00'), at('09-29 11:00')), entry(at('10-02 08:00'))];
    const now = at('10-05 12:00');
    const asked = withClockIns(
      open,
      entries.map(({ inAt }) => inAt),
    );
    const answered = endAbsence(
      { ...asked, status: 'approved' },
      stockholm.endOfDay('2026-10-01'),
      context(now),
    );
    expect([asked.clockedInAt, answered.status, answered.version]).toEqual([
      at('10-02 08:00'),
      'approved',
      1,
    ]);

    for (const one of [asked, answered]) {
      const counted = days('09-29', '10-02', { entries, absences: [one] }, now);
      expect(counted.map((day) => day.expectedMinutes)).toEqual([180, 0, 0, 480]);
      expect(counted.map((day) => day.absences.length)).toEqual([1, 1, 1, 0]);
    }
  });

  test('that runs across booked leave stays one record, and the leave keeps its days', () => {
    const booked = holiday('10-01', '10-02');
    const now = at('10-05 08:00');
    const renamed = editAbsence(open, { comment: 'Flu' }, context(now, [open, booked]));
    const ended = endAbsence(renamed, at('10-03'), context(now));
    const counted = days('09-30', '10-02', { absences: [ended, booked] }, now);
    expect(counted.map((day) => day.absences.map((part) => part.absenceId))).toEqual([
      [open.id],
      [booked.id],
      [open.id],
    ]);
  });

  test('ends no later than tonight', () => {
    const now = context(at('09-30 12:00'));
    expect(endAbsence(open, at('10-01'), now).toAt).toBe(at('10-01'));
    expect(codeOf(() => endAbsence(open, at('10-02'), now))).toBe('time_in_future');
  });
});

test('after any run of actions, each absent moment counts once and an open absence can be ended', () => {
  const step = fc.record({
    kind: fc.constantFrom(
      'report',
      'book',
      'draft',
      'return',
      'clockIn',
      'move',
      'reopen',
      'submit',
      'withdraw',
      'decide',
    ),
    wait: fc.nat(40),
    target: fc.nat(),
    start: fc.integer({ min: -72, max: 72 }),
    hours: fc.nat(72),
    status: fc.constantFrom('approved', 'rejected', 'registered'),
  });
  const inHours = (instant, hours) => addMinutes(instant, hours * 60);

  fc.assert(
    fc.property(fc.array(step, { minLength: 5, maxLength: 30, size: 'max' }), (steps) => {
      let now = at('10-15');
      const stored = new Map();
      const inAts = [];
      const all = () => [...stored.values()].map((one) => withClockIns(one, inAts));

      for (const [id, { kind, wait, target, start, hours, status }] of steps.entries()) {
        now = inHours(now, wait);
        const rules = context(now, all());
        const [chosen, open] = [rules.absences[target % stored.size], openAbsenceOf(rules.absences)];
        const times = { fromAt: inHours(now, start), toAt: inHours(now, start + hours) };
        if (kind === 'clockIn') inAts.push(now);
        const result = attempt(
          {
            report: () => createAbsence({ id, reasonCode: 'sick' }, rules),
            book: () => createAbsence({ id, reasonCode: 'sick', ...times }, rules),
            draft: () => createAbsence({ id, reasonCode: 'sick', ...times, status: 'draft' }, rules),
            return: () => open && endAbsence(open, now, rules),
            clockIn: () => open && absenceEndedByClockIn(open, entry(now), stockholm),
            move: () => chosen && editAbsence(chosen, times, rules),
            reopen: () => chosen && editAbsence(chosen, { toAt: null }, rules),
            submit: () => chosen && editAbsence(chosen, { status: 'pending' }, rules),
            withdraw: () => chosen && withdrawAbsence(chosen),
            decide: () => chosen && decideAbsence(chosen, { status, note: '' }, now),
          }[kind],
        );
        if (result && !(result instanceof Refusal)) stored.set(result.id, { ...result, clockedInAt: null });

        const stillOpen = all().filter(isOpenAbsence);
        expect(stillOpen.length).toBeLessThanOrEqual(1);
        for (const one of stillOpen) expect(endAbsence(one, now, rules).toAt).toBe(now);
      }

      // Every time here is a whole hour, so the hours that some absence covers can simply be collected.
      const absentHours = new Set();
      for (const one of all().filter(isCounted)) {
        const end = countedEndOf(one, stockholm, now);
        for (let hour = one.fromAt; hour < end; hour = inHours(hour, 1)) absentHours.add(hour);
      }
      const spans = countedSpansOf(all(), stockholm, now);
      spans.slice(1).forEach((span, index) => expect(span.fromAt >= spans[index].toAt).toBe(true));
      const parts = days('10-01', '12-31', { absences: all() }, now).flatMap((day) => day.absences);
      expect(parts.reduce((total, part) => total + minutesBetween(part.fromAt, part.toAt), 0)).toBe(
        absentHours.size * 60,
      );
    }),
    { seed: SEED, numRuns: 300 },
  );
});
