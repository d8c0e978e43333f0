import {
  instantOfTyped,
  startOfMinute,
  typedOf,
  type AbsenceEdit,
  type AbsenceReason,
  type AbsenceRequest,
  type Calendar,
  type CalendarDate,
  type Instant,
  type TypedTime,
} from '@timecard/domain';

export interface AbsenceValues {
  reasonCode: string;
  wholeDays: boolean;
  from: TypedTime;
  /** Without a time, it reaches to the end of its day. */
  to: TypedTime;
  openEnded: boolean;
  partDayPercent: string;
  comment: string;
}

export const blankValues = (today: CalendarDate): AbsenceValues => ({
  reasonCode: '',
  wholeDays: true,
  from: { date: today, time: '' },
  to: { date: today, time: '' },
  openEnded: false,
  partDayPercent: '100',
  comment: '',
});

export function valuesOf(absence: AbsenceRequest, calendar: Calendar, today: CalendarDate): AbsenceValues {
  const { reasonCode, fromAt, toAt, partDayPercent, comment } = absence;
  const to =
    toAt === null || calendar.isStartOfDay(toAt)
      ? { date: toAt ? calendar.lastDayBefore(toAt) : today, time: '' }
      : typedOf(toAt, calendar);
  return {
    reasonCode,
    wholeDays: calendar.isStartOfDay(fromAt) && to.time === '',
    from: typedOf(fromAt, calendar),
    to,
    openEnded: toAt === null,
    partDayPercent: String(partDayPercent),
    comment,
  };
}

export const isOpenEnded = ({ openEnded }: AbsenceValues, reason: AbsenceReason | undefined): boolean =>
  openEnded && !reason?.requiresDates;

function startOf({ from, wholeDays }: AbsenceValues, calendar: Calendar): Instant | undefined {
  if (from.date === '') return undefined;
  if (wholeDays) return calendar.startOfDay(from.date);
  return from.time === '' ? undefined : instantOfTyped(from, calendar);
}

function endOf({ to, wholeDays }: AbsenceValues, calendar: Calendar): Instant | undefined {
  if (to.date === '') return undefined;
  return wholeDays || to.time === '' ? calendar.endOfDay(to.date) : instantOfTyped(to, calendar);
}

type Request = Pick<AbsenceRequest, 'reasonCode' | 'partDayPercent' | 'comment'> &
  Pick<AbsenceEdit, 'fromAt' | 'toAt'>;

/** Leaves out a time that is missing, and ignores the fields that the reason hides. */
export const requestOf = (
  values: AbsenceValues,
  reason: AbsenceReason | undefined,
  calendar: Calendar,
): Request => ({
  reasonCode: values.reasonCode,
  fromAt: startOf(values, calendar),
  toAt: isOpenEnded(values, reason) ? null : endOf(values, calendar),
  partDayPercent: reason?.allowsPartDay
    ? Number(values.partDayPercent.replace('%', '').replace(',', '.'))
    : 100,
  comment: values.comment.trim(),
});

/** Only what differs. The form shows no seconds, so sending an untouched time would move it. */
export function changesOf(request: Request, before: AbsenceRequest): AbsenceEdit {
  const shown = {
    ...before,
    fromAt: startOfMinute(before.fromAt),
    toAt: before.toAt && startOfMinute(before.toAt),
  };
  return Object.fromEntries(
    Object.entries(request).filter(([field, value]) => value !== shown[field as keyof Request]),
  );
}
