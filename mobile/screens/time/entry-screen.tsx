import { formatMoment, isLockedStatus, type ClockEntry } from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { EmptyState, FieldRow, Notice, QueryState, RowGroup, Screen } from '@/components';
import type { Shown } from '@/features/queue/item';
import { ZoneNote } from '@/features/settings/zone-note';
import { useReport, useTimeBook } from '@/features/time/hooks';
import { useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

import { EntryForm } from './entry-form';
import { EntryHistory } from './entry-history';
import { EntryLength } from './entry-length';
import type { EntrySubject } from './use-entry-form';
import { useRouteDate } from './use-route-date';
import { useVoice } from './wording';

function LockedEntry({ entry }: { entry: Shown<ClockEntry> | undefined }): ReactNode {
  const { t, language, calendar } = useVoice();
  return (
    <>
      <Notice tone="neutral" icon="lock" title={t('time.lock.day')} message={t('time.lock.dayAdvice')} />
      {entry && (
        <>
          <RowGroup>
            <FieldRow icon="clockIn" label={t('time.entry.start')}>
              {formatMoment(entry.inAt, calendar, language)}
            </FieldRow>
            {entry.outAt && (
              <FieldRow icon="clockOut" label={t('time.entry.end')}>
                {formatMoment(entry.outAt, calendar, language)}
              </FieldRow>
            )}
            {entry.comment !== '' && (
              <FieldRow icon="comment" label={t('time.entry.comment')}>
                {entry.comment}
              </FieldRow>
            )}
          </RowGroup>
          <EntryLength values={entry} />
          <ZoneNote />
          <EntryHistory entry={entry} />
        </>
      )}
    </>
  );
}

/** A new entry, or one to change. In a locked period it can only be read, unless it was refused. */
export function EntryScreen({ route }: RouteProps<'Entry'>): ReactNode {
  const t = useT();
  const { entryId, forgotten, date: asked } = route.params ?? {};
  const entry = useTimeBook().entries.find(({ id }) => id === entryId);
  const date = useRouteDate(entry?.date ?? asked);
  const report = useReport(date);
  const locked = report.data !== undefined && isLockedStatus(report.data.status);
  const isKnown = entryId === undefined ? report.data !== undefined : entry !== undefined;

  // Once open, the form stays: a lock or a deletion from elsewhere must not take what was typed.
  const [subject, setSubject] = useState<EntrySubject>();
  if (subject) return <EntryForm {...subject} />;
  if (isKnown && (!locked || entry?.syncState === 'failed')) {
    setSubject({ date, entry, forgotten: forgotten === 'yes' });
    return null;
  }

  return (
    <Screen title={t('time.entry.view')}>
      <QueryState query={report}>
        {() =>
          isKnown ? (
            <LockedEntry entry={entry} />
          ) : (
            <EmptyState
              icon="bin"
              tone="neutral"
              title={t('time.entry.gone')}
              message={t('time.entry.goneAdvice')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
