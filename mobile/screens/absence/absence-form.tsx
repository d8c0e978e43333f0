import { useNavigation } from '@react-navigation/native';
import {
  absenceEndsBeforeStart,
  labelIn,
  newAbsenceSchema,
  reasonNamed,
  REQUIRED,
  type AbsenceReason,
  type AbsenceRequest,
  type CalendarDate,
} from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import {
  Button,
  ChoiceField,
  FormScreen,
  Notice,
  RowGroup,
  showToast,
  TextField,
  useForm,
} from '@/components';
import { changeAbsence, requestAbsence } from '@/features/absence/absence-actions';
import {
  blankValues,
  changesOf,
  isOpenEnded,
  requestOf,
  valuesOf,
  type AbsenceValues,
} from '@/features/absence/form-values';
import { reasonIcon } from '@/features/absence/wording';
import type { Shown } from '@/features/queue/item';
import { useAccount } from '@/features/session/context';
import { useCalendar, useSettings } from '@/features/settings/hooks';
import { ZoneNote } from '@/features/settings/zone-note';
import { useToday } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

import { SpanFields } from './span-fields';

/** A new request begins on `date`, or else today. */
export function AbsenceForm({
  absence,
  date,
}: {
  absence?: Shown<AbsenceRequest>;
  date?: CalendarDate;
}): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const settings = useSettings();
  const today = useToday();
  const account = useAccount();
  const navigation = useNavigation<Navigation>();
  const [initialValues] = useState(absence ? valuesOf(absence, calendar, today) : blankValues(date ?? today));
  const isUnsubmitted = !absence || absence.status === 'draft';

  const reasonOf = ({ reasonCode }: AbsenceValues): AbsenceReason | undefined =>
    reasonNamed(reasonCode, settings);

  const dateFault = (date: CalendarDate, notBefore: CalendarDate = date): string | undefined => {
    if (date === '') return REQUIRED[language];
    // The day before the first would end at the very instant of the start, which the rule lets through.
    return date < notBefore ? absenceEndsBeforeStart().words[language] : undefined;
  };
  const dateFaults = (values: AbsenceValues): Record<string, string | undefined> => {
    const { from, to, wholeDays } = values;
    return {
      [wholeDays ? 'from.date' : 'from']: dateFault(from.date),
      [wholeDays ? 'to.date' : 'to']: isOpenEnded(values, reasonOf(values))
        ? undefined
        : dateFault(to.date, from.date),
    };
  };

  const save = async (values: AbsenceValues, intent: 'draft' | undefined): Promise<void> => {
    const request = requestOf(values, reasonOf(values), calendar);
    const status = intent ?? 'pending';
    if (absence) {
      const edit = { ...changesOf(request, absence), ...(isUnsubmitted && ({ status } as const)) };
      if (Object.keys(edit).length > 0 || absence.refusal) await changeAbsence(account, absence.id, edit);
    } else {
      const absenceId = await requestAbsence(account, { ...request, fromAt: request.fromAt!, status });
      if (status === 'pending') return navigation.replace('AbsenceDetail', { absenceId });
    }
    if (status === 'draft') showToast(t('absence.form.draftSaved'));
    navigation.goBack();
  };

  const form = useForm<AbsenceValues, 'draft'>({
    initialValues,
    schema: newAbsenceSchema,
    toInput: (values) => requestOf(values, reasonOf(values), calendar),
    validate: dateFaults,
    fieldNames: { fromAt: 'from', toAt: 'to' },
    onSubmit: save,
  });

  const reason = reasonOf(form.values);
  const ownRetired = settings.retiredAbsenceReasons.filter(({ code }) => code === absence?.reasonCode);
  const options = [...settings.absenceReasons, ...ownRetired].map((option) => ({
    value: option.code,
    label: labelIn(option, language),
  }));
  return (
    <FormScreen
      form={form}
      title={t(absence ? 'absence.form.editTitle' : 'absence.newRequest')}
      submitLabel={t(isUnsubmitted ? 'absence.form.submit' : 'common.save')}
      footer={
        isUnsubmitted && (
          <Button
            variant="plain"
            size="small"
            label={t('common.saveDraft')}
            onPress={() => form.submit('draft')}
          />
        )
      }
    >
      {absence?.refusal && form.formik.submitCount === 0 && (
        <Notice tone="danger" message={absence.refusal.message} />
      )}
      <RowGroup>
        <ChoiceField
          name="reasonCode"
          icon={reasonIcon(form.values.reasonCode)}
          label={t('absence.form.reason')}
          options={options}
        />
      </RowGroup>
      <SpanFields form={form} reason={reason} />
      <RowGroup>
        {reason?.allowsPartDay && (
          <TextField
            name="partDayPercent"
            icon="percent"
            label={t('absence.form.percent')}
            hint={t('absence.form.percentHint')}
            inputMode="numeric"
            suffix="%"
          />
        )}
        <TextField
          name="comment"
          icon="comment"
          label={t('absence.form.comment')}
          placeholder={t('common.form.optional')}
          hint={t('absence.form.commentHint')}
          multiline
        />
      </RowGroup>
      <ZoneNote />
    </FormScreen>
  );
}
