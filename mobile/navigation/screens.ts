import type { ComponentType } from 'react';

import { AbsenceDetailScreen } from '@/screens/absence/absence-detail-screen';
import { AbsenceFormScreen } from '@/screens/absence/absence-form-screen';
import { AbsenceScreen } from '@/screens/absence/absence-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { CompletionScreen } from '@/screens/time/completion-screen';
import { DayScreen } from '@/screens/time/day-screen';
import { EntryScreen } from '@/screens/time/entry-screen';
import { TimeScreen } from '@/screens/time/time-screen';
import { UnsentScreen } from '@/screens/unsent/unsent-screen';

import type { PageParams, RouteProps, TabParams } from './routes';

interface Destination<Name extends keyof (PageParams & TabParams)> {
  /** Its address under /app/ in a browser. */
  path: string;
  /** Metro inlines imports, so a screen's code first runs when this is called. */
  load: () => ComponentType<RouteProps<Name>>;
}

export const TABS: { [Name in keyof TabParams]?: Destination<Name> } = {
  Home: { path: '', load: () => HomeScreen },
  Time: { path: 'time', load: () => TimeScreen },
  Absence: { path: 'absence', load: () => AbsenceScreen },
};

export const PAGES: { [Name in keyof PageParams]?: Destination<Name> } = {
  Settings: { path: 'settings', load: () => SettingsScreen },
  Unsent: { path: 'unsent', load: () => UnsentScreen },
  Day: { path: 'time/day/:date', load: () => DayScreen },
  Entry: { path: 'time/day/:date/entry', load: () => EntryScreen },
  Completion: { path: 'time/complete/:periodId', load: () => CompletionScreen },
  AbsenceDetail: { path: 'absence/request/:absenceId', load: () => AbsenceDetailScreen },
  AbsenceForm: { path: 'absence/form', load: () => AbsenceFormScreen },
};
