import type { Calendar } from '../calendar/calendar';
import { isWithin, type DateRange } from '../calendar/dates';
import { formatDuration, formatMoment } from '../calendar/format';
import type { Instant } from '../calendar/instants';
import { openEntryOf, totalMinutesOf, type ClockEntry } from '../clock/entry';
import { Refusal } from '../refusal';
import { isLockedStatus, UNTOUCHED_PERIOD, type PeriodState } from './period';

interface CompletionContext {
  calendar: Calendar;
  now: Instant;
  /** At least the period's entries and the open one. */
  entries: readonly ClockEntry[];
}

/** Locks a period. `confirmedMinutes` is the total that the employee was shown. */
export function completePeriod(
  period: DateRange & PeriodState,
  confirmedMinutes: number | undefined,
  { calendar, now, entries }: CompletionContext,
): PeriodState {
  if (isLockedStatus(period.status)) {
    throw new Refusal('period_locked', {
      en: 'This time report is already complete.',
      sv: 'Tidrapporten är redan klarmarkerad.',
    });
  }
  if (period.start > calendar.dateOf(now)) {
    throw new Refusal('period_not_started', {
      en: 'This period has not begun yet.',
      sv: 'Perioden har inte börjat än.',
    });
  }
  // A shift that began after the period belongs to a later report, and is no obstacle.
  const open = openEntryOf(entries);
  if (open && open.date <= period.end) {
    throw new Refusal(
      'entry_open',
      {
        en: `Clock out first. Your shift from ${formatMoment(open.inAt, calendar, 'en')} is still open.`,
        sv: `Stämpla ut först. Ditt pass från ${formatMoment(open.inAt, calendar, 'sv')} pågår fortfarande.`,
      },
      { refId: open.id },
    );
  }
  const total = totalMinutesOf(entries.filter((entry) => isWithin(entry.date, period)));
  if (confirmedMinutes !== undefined && confirmedMinutes !== total) {
    throw new Refusal('total_changed', {
      en: `The total is now ${formatDuration(total)}, not the ${formatDuration(confirmedMinutes)} you confirmed. Check the report again.`,
      sv: `Summan är nu ${formatDuration(total)}, inte ${formatDuration(confirmedMinutes)} som du bekräftade. Kontrollera rapporten igen.`,
    });
  }
  return { ...UNTOUCHED_PERIOD, status: 'complete', completedAt: now };
}

function checkCompleted({ status }: PeriodState): void {
  if (isLockedStatus(status)) return;
  throw new Refusal('period_not_complete', {
    en: 'This time report has not been marked complete.',
    sv: 'Tidrapporten är inte klarmarkerad.',
  });
}

export function approvePeriod(period: PeriodState, note: string): PeriodState {
  checkCompleted(period);
  return { ...UNTOUCHED_PERIOD, status: 'approved', completedAt: period.completedAt, note };
}

export function reopenPeriod(period: PeriodState, note: string): PeriodState {
  checkCompleted(period);
  return { ...UNTOUCHED_PERIOD, status: 'reopened', note };
}

export function requestReopening(period: PeriodState, reopenRequestNote: string, now: Instant): PeriodState {
  checkCompleted(period);
  const { status, completedAt, note } = period;
  return { status, completedAt, note, reopenRequestedAt: now, reopenRequestNote };
}
