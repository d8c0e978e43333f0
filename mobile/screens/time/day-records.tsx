import { useNavigation } from '@react-navigation/native';
import {
  elapsedMinutesOf,
  formatDuration,
  minutesBetween,
  type ClockEntry,
  type Day,
} from '@timecard/domain';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, ListRow, RowGroup, Section, Text, type IconName } from '@/components';
import { AbsenceStatusChip } from '@/features/absence/status-chip';
import { reasonIcon, useReasonName } from '@/features/absence/wording';
import type { Shown } from '@/features/queue/item';
import { useTimeBook } from '@/features/time/hooks';
import { useNow } from '@/hooks/use-now';
import { joined } from '@/i18n/joined';
import type { Navigation } from '@/navigation/routes';
import { SPACE, type Tone } from '@/theme';

import { absenceExtent, entryMarks, entryTimes, useVoice } from './wording';

function lookOf(entry: Shown<ClockEntry>, locked: boolean): { icon: IconName; tone: Tone } {
  if (entry.syncState === 'failed') return { icon: 'alert', tone: 'danger' };
  if (entry.syncState === 'local') return { icon: 'unsent', tone: 'neutral' };
  if (locked) return { icon: 'lock', tone: 'neutral' };
  if (entry.outAt === null) return { icon: 'clockIn', tone: 'primary' };
  return { icon: entry.source === 'edited' ? 'edit' : 'clock', tone: 'success' };
}

export function DayEntries({
  entries,
  locked,
}: {
  entries: Shown<ClockEntry>[];
  locked: boolean;
}): ReactNode {
  const voice = useVoice();
  const now = useNow();
  const navigation = useNavigation<Navigation>();
  return (
    <Section title={voice.t('time.day.entries')}>
      <RowGroup>
        {entries.map((entry, index) => {
          const lastOut = entries[index - 1]?.outAt;
          const pause = lastOut ? minutesBetween(lastOut, entry.inAt) : 0;
          return (
            <Fragment key={entry.id}>
              {pause > 0 && (
                <>
                  <Text variant="caption" color="muted" centered style={styles.pause}>
                    {voice.t('time.day.break', { duration: formatDuration(pause) })}
                  </Text>
                  <Divider />
                </>
              )}
              <ListRow
                {...lookOf(entry, locked)}
                title={entryTimes(entry, voice)}
                detail={joined([entryMarks(entry, voice), entry.comment], '\n')}
                trailing={
                  <Text variant="label" color="secondary" numeric>
                    {formatDuration(elapsedMinutesOf(entry, now))}
                  </Text>
                }
                onPress={() => navigation.navigate('Entry', { date: entry.date, entryId: entry.id })}
              />
            </Fragment>
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function DayAbsences({ day }: { day: Day }): ReactNode {
  const voice = useVoice();
  const now = useNow();
  const { absences } = useTimeBook();
  const reasonName = useReasonName();
  const navigation = useNavigation<Navigation>();
  return (
    <Section title={voice.t('time.absence')}>
      <RowGroup>
        {day.absences.map((part) => {
          const absence = absences.find(({ id }) => id === part.absenceId)!;
          const duration = part.minutes ? formatDuration(part.minutes) : '';
          return (
            <ListRow
              key={part.fromAt}
              icon={reasonIcon(absence.reasonCode)}
              title={reasonName(absence.reasonCode)}
              detail={joined([absenceExtent(part, now, voice), duration])}
              trailing={<AbsenceStatusChip absence={absence} />}
              onPress={() => navigation.navigate('AbsenceDetail', { absenceId: absence.id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ pause: { paddingVertical: SPACE.xs } });
