import type { Routes } from './routes';

export const healthRoutes: Routes = (api, { db }) => {
  api.get('/health', { schema: { summary: 'Whether the server can reach its database' } }, async () => {
    await db.selectFrom('migrations').select('name').limit(1).execute();
    return { status: 'ok' };
  });
};
