import {
  absenceEndsBeforeStart,
  earliest,
  endAfterLastDay,
  formatAbsenceTimes,
  likelyLastDayOf,
  REQUIRED,
  type AbsenceRequest,
  type CalendarDate,
  type Instant,
} from '@timecard/domain';
import type { ReactNode } from 'react';

import { DateField, FormSheet, RowGroup, SwitchField, useForm } from '@/components';
import { useAccount } from '@/features/session/context';
import { useCalendar } from '@/features/settings/hooks';
import { useToday } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';

import { OpenAbsenceRow } from './open-absence-row';
import { useEndAbsence } from './use-end-absence';

interface Answer {
  lastDay: CalendarDate;
  restOfToday: boolean;
}

interface Props {
  absence: AbsenceRequest;
  onClose: () => void;
  /** Goes on to report a new absence, so this one ends by now at the latest. */
  onNext?: () => void;
}

export function LastDaySheet({ absence, onClose, onNext }: Props): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const today = useToday();
  const { now } = useAccount();
  const { endAt } = useEndAbsence(absence, onNext);
  const firstDay = calendar.dateOf(absence.fromAt);

  const endOf = ({ lastDay, restOfToday }: Answer): Instant => {
    const end = endAfterLastDay(absence, lastDay, calendar);
    return restOfToday || lastDay !== today ? end : earliest(end, now());
  };
  const form = useForm<Answer>({
    initialValues: { lastDay: likelyLastDayOf(absence, calendar, now()), restOfToday: !onNext },
    validate: ({ lastDay }) => {
      if (lastDay > today) return { lastDay: t('absence.lastDay.notYet') };
      const fault = lastDay === '' ? REQUIRED : absenceEndsBeforeStart().words;
      return { lastDay: lastDay < firstDay ? fault[language] : undefined };
    },
    fieldNames: { toAt: 'lastDay' },
    onSubmit: async (answer) => {
      await endAt(endOf(answer));
      if (!onNext) onClose();
    },
  });

  const { lastDay } = form.values;
  const toAt = firstDay <= lastDay && lastDay <= today ? endOf(form.values) : undefined;
  const times = toAt && formatAbsenceTimes({ ...absence, toAt }, calendar, language);
  const mayLastAllDay = !onNext && lastDay === today && endAfterLastDay(absence, today, calendar) > now();
  return (
    <FormSheet
      form={form}
      title={t(onNext ? 'absence.lastDay.first' : 'absence.lastDay.title')}
      submitLabel={t('absence.lastDay.confirm')}
      onClose={onClose}
    >
      <RowGroup>
        <OpenAbsenceRow absence={absence} />
        <DateField
          name="lastDay"
          label={t('absence.lastDay.label')}
          min={firstDay}
          max={today}
          hint={times && t('absence.lastDay.outcome', { times })}
        />
        {mayLastAllDay && (
          <SwitchField name="restOfToday" icon="clock" label={t('absence.lastDay.restOfToday')} />
        )}
      </RowGroup>
    </FormSheet>
  );
}
