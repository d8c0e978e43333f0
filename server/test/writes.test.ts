import { randomUUID } from 'node:crypto';

import { notFound } from '@timecard/domain';
import { expect, test } from 'vitest';

import { rowSet } from '../src/db/bulk';
import { DatabaseAway } from '../src/db/errors';
import { startCompany } from './support/harness';
import { onPostgres } from './support/storage';

const announcing = (action) => async (write) => {
  write.announce({ type: 'test', action, recordId: '1', record: { done: true } });
  return action;
};
const authorOf = ({ id }) => ({ employeeId: id, by: 'employee' });
const storedActions = async (db) =>
  (await db.selectFrom('changes').select('action').execute()).map(({ action }) => action).sort();

test('a refusal or a fault in a group fails only its own write', async () => {
  const { services, db, company, addEmployee } = await startCompany();
  const failing = (fail) => async (write) => {
    await announcing('failed')(write);
    fail(write);
  };
  const rules = [
    announcing('first'),
    failing(() => {
      throw notFound();
    }),
    failing(() => JSON.parse('{')),
    failing((write) => write.store(rowSet('migrations', [{ name: '001-companies' }]))),
    announcing('last'),
  ];
  const people = await Promise.all(rules.map(() => addEmployee(company)));

  const results = await Promise.allSettled(
    rules.map((rule, index) => services.writer.grouped(authorOf(people[index]), rule)),
  );

  expect(results.map(({ status }) => status === 'fulfilled')).toEqual([true, false, false, false, true]);
  expect(await storedActions(db)).toEqual(['first', 'last']);
});

test('a refusal rolls back what a sole write did, and its key is not remembered', async () => {
  const { services, db, employee } = await startCompany();
  const author = { ...authorOf(employee), idempotency: { key: randomUUID(), fingerprint: 'a' } };

  const refused = services.writer.alone(author, async ({ trx }) => {
    await trx.updateTable('employees').set({ title: 'Changed' }).execute();
    throw notFound();
  });

  await expect(refused).rejects.toMatchObject({ code: 'not_found' });
  expect(await db.selectFrom('employees').select('title').execute()).toEqual([{ title: '' }]);
  expect(await services.writer.alone(author, announcing('once'))).toBe('once');
  expect(await services.writer.alone(author, announcing('twice'))).toBe('once');
  expect(await db.selectFrom('changes').select('record').execute()).toEqual([{ record: { done: true } }]);
});

test.runIf(onPostgres)('an employee whom another transaction holds does not hold up the group', async () => {
  const { services, db, company, employee, addEmployee } = await startCompany();
  const colleague = await addEmployee(company);
  const holder = await db.startTransaction().execute();
  await holder.updateTable('employees').set({ title: 'Held' }).where('id', '=', employee.id).execute();

  const held = services.writer.grouped(authorOf(employee), announcing('held'));
  await services.writer.grouped(authorOf(colleague), announcing('free'));

  const meanwhile = await storedActions(db).finally(() => holder.commit().execute());
  expect([meanwhile, await held]).toEqual([['free'], 'held']);
});

test.runIf(onPostgres)(
  'a statement that a migration has outdated fails once as unavailable, then works',
  async () => {
    const { db, employee } = await startCompany();
    const read = () => db.selectFrom('employees').selectAll().where('id', '=', employee.id).execute();
    await read();
    await db.schema.alterTable('employees').addColumn('nickname', 'text').execute();

    await expect(read()).rejects.toBeInstanceOf(DatabaseAway);
    expect(await read()).toMatchObject([{ nickname: null }]);
  },
);
