import {
  elapsedMinutesOf,
  formatDuration,
  formatMoment,
  formatSpan,
  needsLengthCheck,
  type ClockEntry,
} from '@timecard/domain';
import type { ReactNode } from 'react';

import {
  Button,
  DateField,
  FormScreen,
  Notice,
  RowGroup,
  TextField,
  TypedTimeField,
  useDialog,
} from '@/components';
import { useAccount } from '@/features/session/context';
import { useSettings } from '@/features/settings/hooks';
import { ZoneNote } from '@/features/settings/zone-note';
import { changeEntry, dropEntry } from '@/features/time/clock-actions';
import { endDayOf } from '@/features/time/entry-fields';
import { useReport, useTimeBook, useToday } from '@/features/time/hooks';
import { useNow } from '@/hooks/use-now';

import { EntryHistory } from './entry-history';
import { EntryLength } from './entry-length';
import { useEntryForm, type EntrySubject } from './use-entry-form';
import { useRouteDate } from './use-route-date';
import { useVoice, type Voice } from './wording';

const spanOf = ({ inAt, outAt }: ClockEntry, { calendar, language }: Voice): string =>
  outAt === null ? formatMoment(inAt, calendar, language) : formatSpan(inAt, outAt, calendar, language);

export function EntryForm(subject: EntrySubject): ReactNode {
  const voice = useVoice();
  const { t, language, calendar } = voice;
  const account = useAccount();
  const ask = useDialog();
  const now = useNow();
  const today = useToday();
  const { employmentStart } = useSettings();
  const { form, values, objection, leaveAfter } = useEntryForm(subject);
  const fields = form.values;
  const entry = useTimeBook().entries.find(({ id }) => id === subject.entry?.id);
  // The day that is chosen may lie in a period whose entries and lock the phone has not read.
  useReport(useRouteDate(fields.date));

  const mayStayOpen = subject.entry?.outAt === null || fields.date === today;
  const isWhole = values && (values.outAt !== null || mayStayOpen);

  const remove = async (doomed: ClockEntry): Promise<void> => {
    const confirmed = await ask({
      tone: 'danger',
      icon: 'bin',
      title: t('time.entry.deleteTitle'),
      message: t('time.entry.deleteMessage', { span: spanOf(doomed, voice) }),
      confirm: t('common.delete'),
    });
    if (confirmed) leaveAfter(dropEntry(account, doomed.id), t('time.entry.deleted'));
  };

  const keepLength = entry?.outAt && !entry.refusal && needsLengthCheck(entry, now) && (
    <Button
      variant="plain"
      label={t('time.entry.confirmLength', { duration: formatDuration(elapsedMinutesOf(entry, now)) })}
      onPress={() =>
        leaveAfter(changeEntry(account, entry.id, { lengthConfirmed: true }), t('time.entry.saved'))
      }
    />
  );

  return (
    <FormScreen
      form={form}
      title={t(subject.entry ? 'time.entry.edit' : 'time.entry.new')}
      footer={keepLength}
    >
      {entry?.refusal && (
        <Notice tone="danger" title={entry.refusal.message} message={t('time.entry.refusedAdvice')} />
      )}
      {subject.forgotten && subject.entry && (
        <Notice
          icon="clock"
          title={t('time.entry.suggested')}
          message={t(subject.entry.outAt ? 'time.entry.suggestedClosed' : 'time.entry.suggestedOpen', {
            span: spanOf(subject.entry, voice),
          })}
        />
      )}
      <RowGroup>
        <DateField name="date" label={t('time.entry.date')} min={employmentStart} max={today} />
        <TypedTimeField
          name="start"
          label={t('time.entry.start')}
          icon="clockIn"
          calendar={calendar}
          dateFor={() => fields.date}
        />
        <TypedTimeField
          name="end"
          label={t('time.entry.end')}
          icon="clockOut"
          calendar={calendar}
          dateFor={(time) => endDayOf(fields, time)}
          optional={mayStayOpen}
          placeholder={mayStayOpen ? t('time.entry.noEnd') : undefined}
        />
        {fields.endDate !== '' ? (
          <DateField name="endDate" label={t('time.entry.endDate')} min={fields.date} max={today} optional />
        ) : (
          fields.end.time !== '' &&
          fields.date < today && (
            <Button
              variant="plain"
              size="small"
              label={t('time.entry.otherEndDate')}
              onPress={() => void form.formik.setFieldValue('endDate', endDayOf(fields, fields.end.time))}
            />
          )
        )}
      </RowGroup>
      {isWhole && objection && objection.words[language] !== entry?.refusal?.message && (
        <Notice tone="danger" message={objection.words[language]} announce />
      )}
      {isWhole && (values.outAt === null || values.outAt >= values.inAt) && <EntryLength values={values} />}
      <ZoneNote />
      <RowGroup>
        <TextField
          name="comment"
          label={t('time.entry.comment')}
          placeholder={t('common.form.optional')}
          icon="comment"
          multiline
        />
      </RowGroup>
      {entry && <EntryHistory entry={entry} />}
      {entry && (
        <Button
          variant="tinted"
          tone="danger"
          icon="bin"
          label={t('time.entry.delete')}
          onPress={() => remove(entry)}
        />
      )}
    </FormScreen>
  );
}
