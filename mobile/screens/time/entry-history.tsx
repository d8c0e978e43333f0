import {
  formatMoment,
  formatSpan,
  Refusal,
  type ClockEntry,
  type EntryChange,
  type Instant,
} from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { ListRow, Notice, QueryState, RowGroup, Sheet, type IconName } from '@/components';
import type { Shown } from '@/features/queue/item';
import { useEntryHistory } from '@/features/time/hooks';
import { useT } from '@/i18n';
import { joined } from '@/i18n/joined';

import { useVoice, type Voice } from './wording';

const ICONS: Record<EntryChange['kind'], IconName> = {
  in: 'clockIn',
  out: 'clockOut',
  add: 'add',
  edit: 'edit',
  delete: 'bin',
};

function whatChanged({ kind, before, after }: EntryChange, { t, language, calendar }: Voice): string {
  const none = t('time.history.none');
  const moment = (instant: Instant | null): string =>
    instant === null ? none : formatMoment(instant, calendar, language);
  const quoted = (comment: string): string => (comment ? t('time.history.quoted', { comment }) : none);
  if (!before || !after) {
    const { inAt, outAt, comment } = (after ?? before)!;
    const times = outAt === null ? moment(inAt) : formatSpan(inAt, outAt, calendar, language);
    return joined([times, comment && quoted(comment)], '\n');
  }
  const line = (field: string, old: string, current: string): string | false =>
    old !== current && `${field}: ${old} → ${current}`;
  const lines = [
    line(t('time.entry.start'), moment(before.inAt), moment(after.inAt)),
    kind === 'out'
      ? moment(after.outAt)
      : line(t('time.entry.end'), moment(before.outAt), moment(after.outAt)),
    line(t('time.entry.comment'), quoted(before.comment), quoted(after.comment)),
  ];
  return joined(lines, '\n') || t('time.history.confirmed');
}

function Changes({ entry }: { entry: Shown<ClockEntry> }): ReactNode {
  const voice = useVoice();
  const { t, language, calendar } = voice;
  const history = useEntryHistory(entry.id);
  const isUnsent = entry.syncState !== 'synced';
  const neverArrived = isUnsent && history.error instanceof Refusal && history.error.code === 'not_found';
  const rowOf = (change: EntryChange, index: number): ReactNode => {
    const author = t(`time.history.by.${change.by}`, { moment: formatMoment(change.at, calendar, language) });
    return (
      <ListRow
        key={index}
        icon={ICONS[change.kind]}
        title={t(`time.history.kind.${change.kind}`)}
        detail={`${whatChanged(change, voice)}\n${author}`}
      />
    );
  };
  return (
    <>
      {isUnsent && <Notice icon="unsent" tone="neutral" message={t('time.history.unsent')} />}
      {!neverArrived && (
        <QueryState query={history}>{(changes) => <RowGroup>{changes.map(rowOf)}</RowGroup>}</QueryState>
      )}
    </>
  );
}

/** A row that opens all that has been done to the entry, oldest first. */
export function EntryHistory({ entry }: { entry: Shown<ClockEntry> }): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow icon="history" title={t('time.history.title')} onPress={() => setOpen(true)} />
      </RowGroup>
      {isOpen && (
        <Sheet title={t('time.history.title')} onClose={() => setOpen(false)}>
          <Changes entry={entry} />
        </Sheet>
      )}
    </>
  );
}
