import { useNavigation } from '@react-navigation/native';
import {
  dayNumberOf,
  endAfterLastDay,
  formatMoment,
  formatWeekday,
  likelyLastDayOf,
  type CalendarDate,
  type Instant,
} from '@timecard/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, Icon, Notice, RowGroup, Text, useOneAtATime } from '@/components';
import type { StandingAbsence } from '@/features/absence/standing';
import { usePreference, type Preference } from '@/features/session/use-preference';
import { useCalendar } from '@/features/settings/hooks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNow } from '@/hooks/use-now';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';
import { SPACE } from '@/theme';

import { LastDaySheet } from './last-day-sheet';
import { OpenAbsenceRow } from './open-absence-row';
import { isHeldUp, useDelivery, type Delivery } from './use-delivery';
import { useEndAbsence } from './use-end-absence';

const STILL_AWAY_ON: Preference<CalendarDate> = { name: 'stillAwayOn', initial: '' };

interface QuestionProps {
  absence: StandingAbsence;
  askLastDay: () => void;
}

/** "I'm back", and once on each later day the question whether the employee is still away. */
function StillAway({ absence, askLastDay }: QuestionProps): ReactNode {
  const t = useT();
  const calendar = useCalendar();
  const now = useNow();
  const run = useOneAtATime();
  const { endOrAsk } = useEndAbsence(absence);
  const [answeredOn, storeAnswer] = usePreference(STILL_AWAY_ON);
  const today = calendar.dateOf(now);
  const asks = dayNumberOf(absence, calendar, now) > 1 && answeredOn !== today;
  return (
    <>
      {asks && <Text variant="strong">{t('absence.away.stillAway')}</Text>}
      <ButtonRow
        buttons={[
          asks && {
            variant: 'tinted',
            label: t('absence.away.yesStill'),
            onPress: () => run(() => storeAnswer(today)),
          },
          { variant: 'outlined', label: t('absence.back'), onPress: () => endOrAsk(askLastDay) },
        ]}
      />
    </>
  );
}

/** Stays until it is answered, and never stands in the way of the clock. */
function LastDayQuestion({
  absence,
  askLastDay,
  clockedInAt,
}: QuestionProps & { clockedInAt: Instant }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const run = useOneAtATime();
  const { endAt } = useEndAbsence(absence);
  const lastDay = likelyLastDayOf(absence, calendar, clockedInAt);
  const question = t('absence.away.wasLastDay', { day: formatWeekday(lastDay, language) });
  useAnnouncement(question);
  const agree = (): void => run(() => endAt(endAfterLastDay(absence, lastDay, calendar)));
  return (
    <>
      <View role="alert">
        <Text variant="strong" color="warning">
          {question}
        </Text>
        <Text variant="small" color="secondary">
          {t('absence.away.clockedIn', { moment: formatMoment(clockedInAt, calendar, language) })}
        </Text>
      </View>
      <ButtonRow
        buttons={[
          { variant: 'outlined', label: t('absence.away.yesLastDay'), onPress: agree },
          { variant: 'tinted', label: t('absence.away.otherDay'), onPress: askLastDay },
        ]}
      />
    </>
  );
}

/** Good news takes a quiet line, and anything else a notice. */
function DeliveryLine(delivery: Delivery): ReactNode {
  const { tone, icon, title, message } = delivery;
  if (isHeldUp(delivery)) return <Notice {...delivery} />;
  return (
    <View style={styles.line}>
      <Icon name={icon} color={tone} size={20} />
      <View style={styles.words}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

export function AwayCard({ absence }: { absence: StandingAbsence }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const delivery = useDelivery(absence);
  const [asksLastDay, setAsksLastDay] = useState(false);
  const { id: absenceId, clockedInAt } = absence;
  const question = { absence, askLastDay: () => setAsksLastDay(true) };
  return (
    <>
      <RowGroup>
        <OpenAbsenceRow
          absence={absence}
          onPress={() => navigation.navigate('AbsenceDetail', { absenceId })}
        />
        <View style={styles.body}>
          {delivery && !(clockedInAt && delivery.tone === 'success') && <DeliveryLine {...delivery} />}
          {clockedInAt ? (
            <LastDayQuestion {...question} clockedInAt={clockedInAt} />
          ) : (
            <StillAway {...question} />
          )}
        </View>
      </RowGroup>
      {asksLastDay && <LastDaySheet absence={absence} onClose={() => setAsksLastDay(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.md },
  line: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
});
