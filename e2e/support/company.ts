import { randomUUID } from 'node:crypto';

import { accessTokenOf, apiClient, postForm } from './api';

const PASSWORD = 'lingon och potatis';

/** Invites someone and follows their link. Returns what they sign in with. */
export async function setPassword(hr, email) {
  const { items } = await hr.post('/hr/invitations', { employees: [email] });
  await postForm(items[0].link, { password: PASSWORD });
  return { email, password: PASSWORD };
}

/** A company of its own for one test, made as an employer would make it. */
export async function createCompany(server, periodLength) {
  const tag = randomUUID().slice(0, 8);
  const name = `Nordvik ${tag}`;
  const settings = [
    '--zone',
    'Europe/Stockholm',
    '--country',
    'SE',
    '--currency',
    'SEK',
    '--period',
    periodLength,
  ];
  await server.cli('company', 'create', '--name', name, ...settings);
  const cli = (...args) => server.cli(...args, '--company', name);
  const hr = apiClient(server.url, async () => (await cli('keys', 'create', 'Tests')).trim());
  let count = 0;

  /** Imports and invites someone, and sets their password. `fields` are those of the staff import. */
  async function addEmployee(fields = {}) {
    count++;
    const record = {
      employeeNumber: `00${count}`,
      firstName: 'Alex',
      lastName: 'Lindkvist',
      workEmail: `employee${count}@${tag}.example`,
      employmentStart: '2024-01-01',
      ...fields,
    };
    await hr.post('/hr/employees', { items: [record] });
    const credentials = await setPassword(hr, record.workEmail);
    return { ...credentials, api: apiClient(server.url, () => accessTokenOf(server.url, credentials)) };
  }

  return { name, hr, cli, addEmployee };
}
