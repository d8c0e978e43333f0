import { useQuery } from '@tanstack/react-query';
import type { AbsenceRequest } from '@timecard/domain';

import type { Loadable } from '@/components/states';

import type { Shown } from '../queue/item';
import { useAccount } from '../session/context';
import { useTimeBook } from '../time/hooks';
import { absencesQuery } from './absence-cache';

/** Every request, latest first, with the queue on top. */
export function useAbsences(): Loadable<Shown<AbsenceRequest>[]> {
  const { data, error, refetch } = useQuery(absencesQuery(useAccount().api));
  const { absences } = useTimeBook();
  return { data: data === undefined && absences.length === 0 ? undefined : absences, error, refetch };
}
