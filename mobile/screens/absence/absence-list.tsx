import { useNavigation } from '@react-navigation/native';
import { ABSENCE_STATUSES, formatAbsenceTimes, type AbsenceStatus } from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { EmptyState, FilterPills, ListRow, RowGroup, Section, useFirstFew } from '@/components';
import { useStandingAbsences, type StandingAbsence } from '@/features/absence/standing';
import { AbsenceStatusChip } from '@/features/absence/status-chip';
import { reasonIcon, useReasonName } from '@/features/absence/wording';
import { useCalendar } from '@/features/settings/hooks';
import { useToday } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import type { Navigation } from '@/navigation/routes';

// Years of history would make the tab slow to open.
const FIRST_FEW = 10;

function AbsenceCard({ absence, thisYear }: { absence: StandingAbsence; thisYear: string }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const reasonName = useReasonName();
  const navigation = useNavigation<Navigation>();
  const { id, reasonCode, fromAt, partDayPercent: percent, status, syncState, receivedAt } = absence;
  const year = calendar.dateOf(fromAt).slice(0, 4);
  const facts = [
    formatAbsenceTimes(absence, calendar, language),
    year !== thisYear && year,
    percent < 100 && t('common.percent', { percent }),
    syncState === 'local' && status !== 'draft' && t('unsent.notYet'),
    syncState === 'failed' && receivedAt && t('absence.delivery.changeRefused'),
  ];
  return (
    <RowGroup>
      <ListRow
        icon={reasonIcon(reasonCode)}
        title={reasonName(reasonCode)}
        detail={joined(facts)}
        trailing={<AbsenceStatusChip absence={absence} />}
        onPress={() => navigation.navigate('AbsenceDetail', { absenceId: id })}
      />
    </RowGroup>
  );
}

export function AbsenceList(): ReactNode {
  const t = useT();
  const thisYear = useToday().slice(0, 4);
  const absences = useStandingAbsences();
  const [chosen, setChosen] = useState<AbsenceStatus | 'all'>('all');

  const having = (status: AbsenceStatus): StandingAbsence[] =>
    absences.filter((absence) => absence.status === status && !absence.refusedOutright);
  const statuses = ABSENCE_STATUSES.filter((status) => having(status).length > 0);
  const filter = statuses.find((status) => status === chosen);
  const matching = filter ? having(filter) : absences;
  const [shown, showAll] = useFirstFew(matching, FIRST_FEW);

  if (absences.length === 0) {
    return (
      <EmptyState icon="absence" title={t('absence.list.empty')} message={t('absence.list.emptyAdvice')} />
    );
  }

  return (
    <Section title={t('absence.list.title')}>
      <FilterPills<AbsenceStatus | 'all'>
        label={t('absence.list.filter')}
        value={filter ?? 'all'}
        onChange={setChosen}
        options={[
          { value: 'all', label: t('common.all') },
          ...statuses.map((value) => ({ value, label: t(`absence.status.${value}`) })),
        ]}
      />
      {shown.map((absence) => (
        <AbsenceCard key={absence.id} absence={absence} thisYear={thisYear} />
      ))}
      {showAll}
    </Section>
  );
}
