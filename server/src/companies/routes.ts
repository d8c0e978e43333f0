import type { Settings } from '@timecard/domain';

import type { Routes } from '../http/routes';
import { SETTINGS } from './shapes';
import { workPlanOf } from './staff';

export const settingsRoutes: Routes = (api) => {
  api.get(
    '/settings',
    {
      schema: {
        summary: "The company's settings and calendar, and the employee's schedule",
        response: { 200: SETTINGS },
      },
    },
    ({ account }): Settings => ({
      ...account.company.settings,
      ...workPlanOf(account),
      offsetChanges: account.company.offsetChanges,
    }),
  );
};
