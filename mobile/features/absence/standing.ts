import { openAbsenceOf, type AbsenceRequest } from '@timecard/domain';
import { useMemo } from 'react';

import type { Shown } from '../queue/item';
import { useTimeBook } from '../time/hooks';

/** A request without the changes that the server refused: a refused withdrawal has withdrawn nothing. */
export interface StandingAbsence extends Shown<AbsenceRequest> {
  /** The server refused to create it, so it is on this phone alone. */
  refusedOutright: boolean;
}

/** Latest first. */
export function useStandingAbsences(): StandingAbsence[] {
  const { absences, counted } = useTimeBook();
  return useMemo(
    () =>
      absences.map((absence) => {
        const accepted = absence.refusal ? counted.absences.find(({ id }) => id === absence.id) : absence;
        return { ...absence, ...accepted, refusedOutright: accepted === undefined };
      }),
    [absences, counted],
  );
}

export const useStandingAbsence = (id: string | undefined): StandingAbsence | undefined =>
  useStandingAbsences().find((absence) => absence.id === id);

export const useOpenAbsence = (): StandingAbsence | undefined =>
  openAbsenceOf(useStandingAbsences().filter(({ refusedOutright }) => !refusedOutright));
