import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Calendar, Settings } from '@timecard/domain';
import { createContext, useContext } from 'react';

import { useAccount } from '../session/context';
import { calendarOf, settingsQuery } from './query';

/** For the gate in front of the signed-in screens, which also keeps the settings fresh. */
export const useSettingsQuery = (): UseQueryResult<Settings> => useQuery(settingsQuery(useAccount().api));

export const SettingsContext = createContext<Settings | null>(null);

export const useSettings = (): Settings => useContext(SettingsContext)!;

export const useCalendar = (): Calendar => calendarOf(useSettings());
