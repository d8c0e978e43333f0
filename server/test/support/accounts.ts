import { setFirstPassword } from '../../src/auth/invitations';
import { browserOn, PASSWORD } from './browser';
import { startCompany, type startServer } from './harness';

export const listen = ({ app }: Awaited<ReturnType<typeof startServer>>) =>
  app.listen({ host: '127.0.0.1', port: 0 });

/** A listening server with an employee who has a password, and a browser to sign in with. */
export async function startWithAccount(options: Parameters<typeof startCompany>[0] = {}) {
  const server = await startCompany(options);
  await setFirstPassword(server.db, server.employee, PASSWORD);
  const url = await listen(server);
  return {
    ...server,
    url,
    email: server.employee.workEmail,
    browser: browserOn(url),
    statusWith: async (accessToken: string) => (await server.client(accessToken).get('/settings')).status,
  };
}
