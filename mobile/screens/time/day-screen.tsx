import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  formatDuration,
  formatWeekday,
  isLockedStatus,
  isoWeekOf,
  needsLengthCheck,
  remarksOn,
  type CalendarDate,
  type Day,
} from '@timecard/domain';
import type { ReactNode } from 'react';

import { Button, Card, EmptyState, Notice, ProgressBar, QueryState, Screen, Text } from '@/components';
import { ZoneNote } from '@/features/settings/zone-note';
import { useDayContext, useReport, useTimeBook, useToday, type Report } from '@/features/time/hooks';
import { useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import type { Navigation, RouteProps } from '@/navigation/routes';

import { LongShiftPrompts } from '../home/shift-prompts';
import { AskToReopen } from './ask-to-reopen';
import { DayAbsences, DayEntries } from './day-records';
import { dayKind, remarksToCheck } from './day-view';
import { differenceFigure, Figures, Total } from './figures';
import { RefusedEntries } from './refused-entries';
import { useRouteDate } from './use-route-date';
import { dayTitle, remarkText, useVoice } from './wording';

function DayTotals({ day, isOver }: { day: Day; isOver: boolean }): ReactNode {
  const t = useT();
  const { workedMinutes, expectedMinutes } = day;
  return (
    <Card>
      <Total label={t('time.worked')} minutes={workedMinutes} />
      {expectedMinutes ? (
        <ProgressBar value={workedMinutes} target={expectedMinutes} label={t('home.progress')} />
      ) : null}
      {expectedMinutes !== null && (
        <Figures
          paired
          figures={[
            { label: t('time.expected'), value: formatDuration(expectedMinutes) },
            ...(isOver ? [differenceFigure(t('time.difference'), workedMinutes - expectedMinutes)] : []),
          ]}
        />
      )}
      <ZoneNote />
    </Card>
  );
}

function DayBody({ report, date }: { report: Report; date: CalendarDate }): ReactNode {
  const { t, language, calendar } = useVoice();
  const navigation = useNavigation<Navigation>();
  const context = useDayContext();
  const today = useToday();
  const { counted } = useTimeBook();
  const day = report.days.find((candidate) => candidate.date === date)!;
  const entries = report.entries.filter((entry) => entry.date === date);
  const locked = isLockedStatus(report.status);
  const isOngoing = entries.some(({ outAt }) => outAt === null);
  const [dayStart, dayEnd] = [calendar.startOfDay(date), calendar.endOfDay(date)];
  const carried = counted.entries.find(
    ({ inAt, outAt }) => inAt < dayStart && outAt !== null && dayStart < outAt && outAt <= dayEnd,
  );
  // An empty day and a shift of over a day have fuller words of their own.
  const saidElsewhere = [
    'emptyDay',
    entries.some((entry) => needsLengthCheck(entry, context.now)) && 'longShift',
  ];
  const remarks = remarksToCheck(locked ? [] : remarksOn(report, counted, context), date, today).filter(
    ({ kind }) => !saidElsewhere.includes(kind),
  );
  const requestAbsence = {
    label: t('time.day.requestAbsence'),
    onPress: () => navigation.navigate('AbsenceForm', { date }),
  };

  return (
    <>
      {locked && (
        <Notice tone="neutral" icon="lock" title={t('time.lock.day')} message={t('time.lock.dayAdvice')} />
      )}
      <RefusedEntries entries={entries} locked={locked} />
      <LongShiftPrompts on={date} />
      {remarks.map((remark, index) => (
        <Notice
          key={index}
          tone="warning"
          title={remarkText(remark, t)}
          message={remark.kind === 'shortRest' ? t('time.day.shortRest') : undefined}
        />
      ))}
      <DayTotals day={day} isOver={date < today && !isOngoing} />
      {entries.length > 0 && <DayEntries entries={entries} locked={locked} />}
      {day.absences.length > 0 && <DayAbsences day={day} />}
      {entries.length === 0 && day.absences.length === 0 && (
        <EmptyState
          icon="clock"
          tone={locked ? 'neutral' : 'primary'}
          title={t(date < today ? 'time.noTime' : 'time.noTimeYet')}
          message={locked ? undefined : t(date > today ? 'time.day.futureAdvice' : 'time.day.addAdvice')}
          action={day.expectedMinutes === 0 ? undefined : requestAbsence}
        />
      )}
      {carried?.outAt && (
        <Text variant="small" color="muted">
          {t('time.day.carriedOver', {
            day: formatWeekday(carried.date, language),
            time: calendar.timeOf(carried.outAt),
          })}
        </Text>
      )}
    </>
  );
}

export function DayScreen({ navigation, route }: RouteProps<'Day'>): ReactNode {
  const voice = useVoice();
  const { t, language } = voice;
  const context = useDayContext();
  const today = useToday();
  const date = useRouteDate(route.params?.date);
  const query = useReport(date);
  const report = query.data;
  const locked = report !== undefined && isLockedStatus(report.status);
  const previous = useRouteDate(addDays(date, -1));
  const next = useRouteDate(addDays(date, 1));
  const stepTo = (other: CalendarDate): { onPress: () => void; disabled: boolean } => ({
    onPress: () => navigation.setParams({ date: other }),
    disabled: other === date,
  });

  return (
    <Screen
      title={dayTitle(date, language)}
      subtitle={joined([
        date === today && t('common.today'),
        t('time.week', { week: isoWeekOf(date) }),
        dayKind(date, context, voice),
      ])}
      actions={[
        { icon: 'chevronLeft', label: t('time.day.previous'), ...stepTo(previous) },
        { icon: 'chevronRight', label: t('time.day.next'), ...stepTo(next) },
      ]}
      onRefresh={query.refetch}
      footer={
        report && (
          <>
            <Button
              icon={locked ? 'lock' : 'add'}
              label={t('time.day.add')}
              disabled={locked || date > today}
              onPress={() => navigation.navigate('Entry', { date })}
            />
            {locked && <AskToReopen period={report} />}
          </>
        )
      }
    >
      <QueryState query={query}>{(shown) => <DayBody report={shown} date={date} />}</QueryState>
    </Screen>
  );
}
