import type { Settings } from '@timecard/domain';

import type { Routes } from '../http/routes';
import { workPlanOf } from './staff';

export const settingsRoutes: Routes = (api) => {
  api.get(
    '/settings',
    { schema: { summary: "The company's settings and calendar, and the employee's schedule" } },
    ({ account }): Settings => ({
      ...account.company.settings,
      ...workPlanOf(account),
      offsetChanges: account.company.offsetChanges,
    }),
  );
};
