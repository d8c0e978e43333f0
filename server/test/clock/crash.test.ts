import { randomUUID } from 'node:crypto';

import { addMinutes } from '@timecard/domain';
import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { httpClient, startProcess } from '../support/processes';

const KILLED_AFTER = 150;
const MARCH = '2020-03-02T08:00:00.000Z';

test('a server killed mid-load has every acknowledged action when it restarts, and a resent one only once', async () => {
  const { storage, company, addEmployee } = await startCompany();
  const staff = await Promise.all(
    Array.from({ length: 12 }, () => addEmployee(company, { employmentStart: '2020-01-01' })),
  );
  const first = await startProcess(storage);
  let acknowledgedCount = 0;

  async function clockUntilCutOff({ token }) {
    const acknowledged = [];
    for (let step = 0; ; step++) {
      const action = {
        body: { [step % 2 ? 'outAt' : 'inAt']: addMinutes(MARCH, step) },
        key: { 'idempotency-key': randomUUID() },
      };
      const answer = await httpClient(first.url, token)
        .post('/clock', action.body, action.key)
        .catch(() => undefined);
      if (!answer) return { token, acknowledged, unanswered: action };
      expect(answer.status).toBe(200);
      acknowledged.push(addMinutes(MARCH, step));
      if (++acknowledgedCount === KILLED_AFTER) void first.stop('SIGKILL');
    }
  }
  const phones = await Promise.all(staff.map(clockUntilCutOff));
  const second = await startProcess(storage);

  expect(acknowledgedCount).toBeGreaterThanOrEqual(KILLED_AFTER);
  for (const { token, acknowledged, unanswered } of phones) {
    const phone = httpClient(second.url, token);
    const stored = async () =>
      (await phone.get('/periods/2020-03-01')).body.entries.flatMap(({ inAt, outAt }) =>
        outAt ? [inAt, outAt] : [inAt],
      );

    expect((await stored()).slice(0, acknowledged.length)).toEqual(acknowledged);
    expect((await phone.post('/clock', unanswered.body, unanswered.key)).status).toBe(200);
    expect(await stored()).toEqual([...acknowledged, ...Object.values(unanswered.body)]);
  }
});
