import type { UseQueryResult } from '@tanstack/react-query';
import type { DeletionRequest, Profile, ProfileSection, SectionInput } from '@timecard/domain';

import { useAccount } from '../session/context';
import { useLiveQuery } from './use-live-query';

const PROFILE = ['profile'];
const DELETION = ['deletionRequest'];
const DELETION_URL = '/me/deletion-request';

export function useProfile(): UseQueryResult<Profile> {
  const { api } = useAccount();
  return useLiveQuery({
    queryKey: PROFILE,
    queryFn: ({ signal }) => api.call<Profile>({ url: '/me', proof: 'employee', signal }),
  });
}

export type SaveSection = <Section extends ProfileSection>(
  section: Section,
  input: SectionInput<Section>,
) => Promise<void>;

export function useSaveSection(): SaveSection {
  const { api, queries } = useAccount();
  return async (section, data) => {
    const isList = 'items' in data;
    const saved = await api.call<{ items?: unknown }>({
      method: 'PUT',
      url: `/me/${section}`,
      data,
      proof: isList ? 'items' : 'employeeId',
    });
    await queries.cancelQueries({ queryKey: PROFILE });
    queries.setQueryData<Profile>(PROFILE, (profile) => {
      if (!profile) return undefined;
      if (section === 'personal') return { ...profile, employee: { ...profile.employee, ...saved } };
      return { ...profile, [section]: isList ? saved.items : saved };
    });
  };
}

/** The latest request, or null if there has been none. */
export function useDeletionRequest(): UseQueryResult<DeletionRequest | null> {
  const { api } = useAccount();
  return useLiveQuery({
    queryKey: DELETION,
    queryFn: async ({ signal }) =>
      (await api.call<{ latest: DeletionRequest | null }>({ url: DELETION_URL, proof: 'latest', signal }))
        .latest,
  });
}

export function useRequestDeletion(): () => Promise<void> {
  const { api, queries } = useAccount();
  return async () => {
    const request = await api.call<DeletionRequest>({ method: 'POST', url: DELETION_URL });
    await queries.cancelQueries({ queryKey: DELETION });
    queries.setQueryData(DELETION, request);
  };
}
