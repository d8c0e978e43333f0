import type { Calendar } from '../calendar/calendar';
import type { CalendarDate } from '../calendar/dates';
import { formatDate, formatMoment, formatSpan } from '../calendar/format';
import type { Instant } from '../calendar/instants';
import { Refusal } from '../refusal';
import type { ClockEntry } from './entry';

/** The codes that mean another entry stands in the way. */
export const ENTRY_CLASH_CODES: readonly string[] = ['already_clocked_in', 'entry_overlaps'];

export function entryClash(other: ClockEntry, calendar: Calendar): Refusal {
  const { id: refId, inAt, outAt } = other;
  if (outAt === null) {
    return new Refusal(
      'entry_overlaps',
      {
        en: `This overlaps your open shift from ${formatMoment(inAt, calendar, 'en')}.`,
        sv: `Detta överlappar ditt pågående pass från ${formatMoment(inAt, calendar, 'sv')}.`,
      },
      { refId },
    );
  }
  return new Refusal(
    'entry_overlaps',
    {
      en: `This overlaps your entry ${formatSpan(inAt, outAt, calendar, 'en')}.`,
      sv: `Detta överlappar ditt pass ${formatSpan(inAt, outAt, calendar, 'sv')}.`,
    },
    { refId },
  );
}

export const alreadyClockedIn = (open: ClockEntry, calendar: Calendar): Refusal =>
  new Refusal(
    'already_clocked_in',
    {
      en: `You are already clocked in, since ${formatMoment(open.inAt, calendar, 'en')}.`,
      sv: `Du är redan instämplad sedan ${formatMoment(open.inAt, calendar, 'sv')}.`,
    },
    { refId: open.id },
  );

export const notClockedIn = (): Refusal =>
  new Refusal('not_clocked_in', { en: 'You are not clocked in.', sv: 'Du är inte instämplad.' });

export const alreadyClockedOut = (refId: string, outAt: Instant, calendar: Calendar): Refusal =>
  new Refusal(
    'already_clocked_out',
    {
      en: `This shift was already closed at ${formatMoment(outAt, calendar, 'en')}.`,
      sv: `Passet avslutades redan ${formatMoment(outAt, calendar, 'sv')}.`,
    },
    { refId },
  );

export const endNotAfterStart = (inAt: Instant, calendar: Calendar): Refusal =>
  new Refusal(
    'end_not_after_start',
    {
      en: `The end must be after the start, ${formatMoment(inAt, calendar, 'en')}.`,
      sv: `Slutet måste vara efter starten, ${formatMoment(inAt, calendar, 'sv')}.`,
    },
    { field: 'outAt' },
  );

export const timeInFuture = (field: string, instant: Instant, calendar: Calendar): Refusal =>
  new Refusal(
    'time_in_future',
    {
      en: `${formatMoment(instant, calendar, 'en')} is in the future.`,
      sv: `${formatMoment(instant, calendar, 'sv')} ligger i framtiden.`,
    },
    { field },
  );

export const beforeEmployment = (field: string, employmentStart: CalendarDate): Refusal =>
  new Refusal(
    'before_employment',
    {
      en: `This is before your employment began, on ${formatDate(employmentStart, 'en')}.`,
      sv: `Detta är innan din anställning började, den ${formatDate(employmentStart, 'sv')}.`,
    },
    { field },
  );

export const dayLocked = (date: CalendarDate): Refusal =>
  new Refusal('period_locked', {
    en: `The time report for ${formatDate(date, 'en')} is locked. Ask HR to reopen it.`,
    sv: `Tidrapporten för den ${formatDate(date, 'sv')} är låst. Be HR låsa upp den.`,
  });
