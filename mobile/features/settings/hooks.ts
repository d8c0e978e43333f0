import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Calendar, Settings } from '@timecard/domain';

import { useAccount } from '../session/context';
import { calendarOf, settingsQuery } from './query';

/** For the gate in front of the signed-in screens, which also keeps the settings fresh. */
export const useSettingsQuery = (): UseQueryResult<Settings> => useQuery(settingsQuery(useAccount().api));

export const useSettings = (): Settings =>
  useQuery({ ...settingsQuery(useAccount().api), enabled: false }).data!;

export const useCalendar = (): Calendar => calendarOf(useSettings());
