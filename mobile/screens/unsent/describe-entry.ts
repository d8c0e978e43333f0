import { formatMoment, formatSpan, type Instant } from '@timecard/domain';

import { entryClose, entryDelete, entryEdit, entryStart } from '@/features/time/queued';

import type { Describer } from './describer';

export const describeEntry: Describer = (item, { t, language, calendar, account, navigation }) => {
  const entry = account.timeBook.get().entries.find(({ id }) => id === item.recordId);
  const timesOf = (from: Instant, to?: Instant | null): string =>
    to ? formatSpan(from, to, calendar, language) : formatMoment(from, calendar, language);
  const detail = entry && timesOf(entry.inAt, entry.outAt);
  const correct =
    entry && ((): void => navigation.navigate('Entry', { date: entry.date, entryId: entry.id }));

  if (entryStart.matches(item)) {
    const { inAt, outAt } = item.input;
    const title = t(outAt ? 'unsent.entryAdded' : 'unsent.clockIn');
    return { icon: outAt ? 'clock' : 'clockIn', title, detail: timesOf(inAt, outAt), correct };
  }
  if (entryClose.matches(item)) {
    return { icon: 'clockOut', title: t('unsent.clockOut'), detail: timesOf(item.input.outAt), correct };
  }
  if (entryEdit.matches(item)) return { icon: 'edit', title: t('unsent.entryChanged'), detail, correct };
  return entryDelete.matches(item) ? { icon: 'bin', title: t('unsent.entryDeleted'), detail } : undefined;
};
