import type { Routes } from '../http/routes';

export const profileRoutes: Routes = (api, { db }) => {
  api.get('/me', { schema: { summary: 'The signed-in employee' } }, async ({ account }) => ({
    employee: await db
      .selectFrom('employees')
      .select([
        'id',
        'companyId',
        'firstName',
        'lastName',
        'employeeNumber',
        'title',
        'department',
        'employmentStart',
      ])
      .where('id', '=', account.employee.id)
      .executeTakeFirstOrThrow(),
  }));
};
