import type { Calendar } from '../calendar/calendar';
import { labelIn, type Language } from '../language';
import { Refusal } from '../refusal';
import { formatAbsenceTimes, type AbsenceReason, type AbsenceRequest } from './absence';

export function absenceClash(
  other: AbsenceRequest,
  reason: AbsenceReason | undefined,
  calendar: Calendar,
): Refusal {
  const named = (language: Language): string =>
    `${reason ? labelIn(reason, language) : other.reasonCode}, ${formatAbsenceTimes(other, calendar, language)}`;
  return new Refusal(
    'absence_overlaps',
    {
      en: `This overlaps another absence: ${named('en')}.`,
      sv: `Detta överlappar en annan frånvaro: ${named('sv')}.`,
    },
    { refId: other.id },
  );
}

export const unknownReason = (): Refusal =>
  new Refusal(
    'unknown_reason',
    {
      en: "This reason is not on your employer's list. Choose another.",
      sv: 'Orsaken finns inte på arbetsgivarens lista. Välj en annan.',
    },
    { field: 'reasonCode' },
  );

export const endRequired = (): Refusal =>
  new Refusal(
    'end_required',
    { en: 'This absence needs an end date.', sv: 'Den här frånvaron behöver ett slutdatum.' },
    { field: 'toAt' },
  );

export const absenceEndsBeforeStart = (): Refusal =>
  new Refusal(
    'end_before_start',
    { en: 'The end cannot be before the start.', sv: 'Slutet kan inte vara före starten.' },
    { field: 'toAt' },
  );

export const partDayNotAllowed = (): Refusal =>
  new Refusal(
    'part_day_not_allowed',
    { en: 'This reason is always 100%.', sv: 'Den här orsaken gäller alltid 100 %.' },
    { field: 'partDayPercent' },
  );

export const absenceNotEditable = (): Refusal =>
  new Refusal('absence_not_editable', {
    en: 'Only a draft or a pending request can be changed or withdrawn.',
    sv: 'Bara utkast och väntande ansökningar kan ändras eller återkallas.',
  });

export const absenceNotOpen = (): Refusal =>
  new Refusal('absence_not_open', {
    en: 'This absence has already ended, or is no longer in force.',
    sv: 'Frånvaron är redan avslutad eller gäller inte längre.',
  });

export const absenceNotPending = ({ status }: AbsenceRequest): Refusal =>
  new Refusal('absence_not_pending', {
    en: `Only a pending request can be decided, and this one is ${status}.`,
    sv: `Bara väntande ansökningar kan avgöras, och den här har status ${status}.`,
  });

export const absenceChanged = (): Refusal =>
  new Refusal('absence_changed', {
    en: 'The employee has edited this request since it was read. Read it again, then decide.',
    sv: 'Medarbetaren har ändrat ansökan sedan den lästes. Läs den igen och besluta sedan.',
  });
