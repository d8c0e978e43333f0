import type { Routes } from './routes';
import { objectOf, TEXT } from './shapes';

export const healthRoutes: Routes = (api, { db }) => {
  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: objectOf({ status: TEXT }) },
      },
    },
    async () => {
      await db.selectFrom('migrations').select('name').limit(1).execute();
      return { status: 'ok' };
    },
  );
};
