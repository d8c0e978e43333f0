import type { AbsenceReason } from '@timecard/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { DateField, RowGroup, SwitchField, TypedTimeField, type FormHandle } from '@/components';
import { isOpenEnded, type AbsenceValues } from '@/features/absence/form-values';
import { useCalendar } from '@/features/settings/hooks';
import { useT } from '@/i18n';

interface Props {
  form: Pick<FormHandle<AbsenceValues>, 'values' | 'formik'>;
  reason: AbsenceReason | undefined;
}

/** From and to, as whole days or with times. */
export function SpanFields({ form: { values, formik }, reason }: Props): ReactNode {
  const t = useT();
  const calendar = useCalendar();
  const { wholeDays, from, to } = values;
  const hasEnd = !isOpenEnded(values, reason);
  const min = from.date || undefined;

  const keepEndAfter = useEffectEvent((firstDay: string) => {
    if (formik.dirty && to.date < firstDay)
      void formik.setFieldValue('to', { date: firstDay, time: to.time });
  });
  useEffect(() => keepEndAfter(from.date), [from.date]);

  return (
    <RowGroup>
      <SwitchField name="wholeDays" icon="sun" label={t('absence.form.wholeDays')} />
      {wholeDays ? (
        <DateField name="from.date" label={t('absence.form.firstDay')} />
      ) : (
        <TypedTimeField name="from" label={t('absence.form.from')} calendar={calendar} />
      )}
      {reason?.requiresDates === false && (
        <SwitchField
          name="openEnded"
          icon="history"
          label={t('absence.detail.noEnd')}
          hint={t('absence.form.openHint')}
        />
      )}
      {hasEnd &&
        (wholeDays ? (
          <DateField name="to.date" icon="calendarCheck" label={t('absence.form.lastDay')} min={min} />
        ) : (
          <TypedTimeField
            name="to"
            icon="calendarCheck"
            label={t('absence.form.to')}
            placeholder={t('absence.form.endOfDay')}
            calendar={calendar}
            min={min}
            optional
          />
        ))}
    </RowGroup>
  );
}
