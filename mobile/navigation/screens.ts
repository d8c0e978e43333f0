import type { ComponentType } from 'react';

import { AbsenceDetailScreen } from '@/screens/absence/absence-detail-screen';
import { AbsenceFormScreen } from '@/screens/absence/absence-form-screen';
import { AbsenceScreen } from '@/screens/absence/absence-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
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
  Absence: { path: 'absence', load: () => AbsenceScreen },
};

export const PAGES: { [Name in keyof PageParams]?: Destination<Name> } = {
  Settings: { path: 'settings', load: () => SettingsScreen },
  Unsent: { path: 'unsent', load: () => UnsentScreen },
  AbsenceDetail: { path: 'absence/request/:absenceId', load: () => AbsenceDetailScreen },
  AbsenceForm: { path: 'absence/form', load: () => AbsenceFormScreen },
};
