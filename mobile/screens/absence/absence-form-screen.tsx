import { isEditableAbsence } from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components';
import { useStandingAbsence, type StandingAbsence } from '@/features/absence/standing';
import { useTimeBook } from '@/features/time/hooks';
import { useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

import { useRouteDate } from '../time/use-route-date';
import { AbsenceForm } from './absence-form';
import { MissingAbsence } from './missing-absence';

/** Holds on to the request as it was opened, so that a decision arriving meanwhile takes no typed text. */
function EditAbsence({ absence }: { absence: StandingAbsence }): ReactNode {
  const t = useT();
  const { absences } = useTimeBook();
  // The form starts from what the employee entered, also where the server refused that.
  const [opened] = useState({
    ...absence,
    ...absences.find(({ id }) => id === absence.id),
    status: absence.status,
  });
  if (isEditableAbsence(opened)) return <AbsenceForm absence={opened} />;
  return (
    <Screen title={t('absence.form.editTitle')}>
      <EmptyState
        icon="lock"
        tone="neutral"
        title={t('absence.form.locked')}
        message={t(`absence.status.${opened.status}`)}
      />
    </Screen>
  );
}

export function AbsenceFormScreen({ route }: RouteProps<'AbsenceForm'>): ReactNode {
  const id = route.params?.absenceId;
  const absence = useStandingAbsence(id);
  const date = useRouteDate(route.params?.date);
  if (id === undefined) return <AbsenceForm date={date} />;
  return absence ? <EditAbsence key={id} absence={absence} /> : <MissingAbsence />;
}
