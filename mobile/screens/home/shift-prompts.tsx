import { useNavigation } from '@react-navigation/native';
import {
  awaitsRealEnd,
  elapsedMinutesOf,
  formatDuration,
  formatMoment,
  formatSpan,
  isLockedStatus,
  isLongShift,
  isWithin,
  needsLengthCheck,
  type CalendarDate,
  type ClockEntry,
} from '@timecard/domain';
import type { ReactNode } from 'react';

import { Notice, useFailureDialog, type Action } from '@/components';
import { useAccount } from '@/features/session/context';
import { usePreference, type Preference } from '@/features/session/use-preference';
import { useCalendar } from '@/features/settings/hooks';
import { changeEntry } from '@/features/time/clock-actions';
import { useTimeBook } from '@/features/time/hooks';
import { useNow } from '@/hooks/use-now';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

/** The offer to end a forgotten shift, and the question about one of over a day. */
function LongShift({ entry }: { entry: ClockEntry }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const now = useNow();
  const account = useAccount();
  const navigation = useNavigation<Navigation>();
  const showFailure = useFailureDialog();
  const { id, date, inAt, outAt } = entry;
  const duration = formatDuration(elapsedMinutesOf(entry, now));

  const correct: Action = {
    label: t(outAt ? 'home.correctShift' : 'home.setEnd'),
    onPress: () => navigation.navigate('Entry', { date, entryId: id, forgotten: 'yes' }),
  };
  if (outAt === null && !needsLengthCheck(entry, now)) {
    return (
      <Notice
        tone="warning"
        icon="clock"
        title={t('home.forgot')}
        message={t('home.forgotDetail', { duration })}
        actions={[correct]}
      />
    );
  }
  const confirm: Action = {
    label: t('home.confirmShift'),
    onPress: () => void changeEntry(account, id, { lengthConfirmed: true }).catch(showFailure),
  };
  return (
    <Notice
      tone="warning"
      announce={outAt !== null}
      title={t(outAt ? 'home.tooLong' : 'home.forgot')}
      message={
        outAt
          ? t(needsLengthCheck(entry, now) ? 'home.tooLongDetail' : 'absence.report.endedLongShift', {
              span: formatSpan(inAt, outAt, calendar, language),
              duration,
            })
          : t('home.tooLongOpen', { moment: formatMoment(inAt, calendar, language) })
      }
      actions={[correct, confirm]}
    />
  );
}

/** For every such shift, or only those of the day `on`. */
export function LongShiftPrompts({ on }: { on?: CalendarDate }): ReactNode {
  const now = useNow();
  const { entries, absences, periods } = useTimeBook();
  const isLocked = ({ date }: ClockEntry): boolean =>
    periods.some((period) => isWithin(date, period) && isLockedStatus(period.status));
  const isInDoubt = (entry: ClockEntry): boolean =>
    entry.outAt === null
      ? isLongShift(entry, now)
      : needsLengthCheck(entry, now) || awaitsRealEnd(entry, absences, now);
  return entries
    .filter((entry) => (on === undefined || entry.date === on) && isInDoubt(entry))
    .filter((entry) => entry.syncState !== 'failed' && !isLocked(entry))
    .map((entry) => <LongShift key={entry.id} entry={entry} />);
}

export function RefusedClockIn(): ReactNode {
  const t = useT();
  const navigation = useNavigation<Navigation>();
  const refusal = useTimeBook().openEntry?.refusal;
  if (!refusal) return null;
  const show = { label: t('unsent.show'), onPress: () => navigation.navigate('Unsent') };
  return <Notice tone="danger" title={t('home.refused')} message={refusal.message} actions={[show]} />;
}

const SEEN_SKEWS: Preference<string[]> = { name: 'seenClockSkews', initial: [] };

/** Tells of the latest entry that the server marked because the phone's clock was off. */
export function WrongClockNotice(): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const navigation = useNavigation<Navigation>();
  const showFailure = useFailureDialog();
  const [seen, storeSeen] = usePreference(SEEN_SKEWS);
  const marked = useTimeBook().entries.filter(({ clockSkewMinutes }) => clockSkewMinutes !== null);
  const entry = marked.filter(({ id }) => !seen.includes(id)).at(-1);
  if (!entry?.clockSkewMinutes) return null;

  const duration = formatDuration(Math.abs(entry.clockSkewMinutes));
  return (
    <Notice
      tone="warning"
      announce
      title={t(entry.clockSkewMinutes > 0 ? 'home.clockAhead' : 'home.clockBehind', { duration })}
      message={t('home.clockWrongDetail', { moment: formatMoment(entry.inAt, calendar, language) })}
      actions={[
        {
          label: t('home.checkShift'),
          onPress: () => navigation.navigate('Entry', { date: entry.date, entryId: entry.id }),
        },
        {
          label: t('common.ok'),
          onPress: () => void storeSeen(marked.map(({ id }) => id)).catch(showFailure),
        },
      ]}
    />
  );
}
