import { addMinutes } from '@timecard/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { accepted, at, periodAt } from '../support/time';

const step = fc.record({
  verb: fc.constantFrom(
    'report',
    'report',
    'book',
    'book',
    'edit',
    'return',
    'withdraw',
    'approve',
    'reject',
    'work',
  ),
  target: fc.nat(),
  hoursLater: fc.integer({ min: 0, max: 20 }),
  startsIn: fc.integer({ min: -40, max: 60 }),
  lasts: fc.integer({ min: 0, max: 40 }),
});

test('after any run of actions no moment counts twice, and an open absence can be ended', async () => {
  const { company, hr, addEmployee, setNow } = await startCompany();

  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
    const employee = await addEmployee(company);
    const ids = [];
    let now = at('09-04 08:00');
    for (const { verb, target, hoursLater, startsIn, lasts } of steps) {
      setNow((now = addMinutes(now, hoursLater * 60)));
      const id = ids[target % ids.length] ?? crypto.randomUUID();
      const times = {
        fromAt: addMinutes(now, startsIn * 60),
        toAt: addMinutes(now, (startsIn + lasts) * 60),
      };
      const { status, body } = await {
        report: () => employee.post('/absences', { reasonCode: 'sick' }),
        book: () => employee.post('/absences', { reasonCode: 'holiday', ...times }),
        edit: () => employee.put(`/absences/${id}`, times),
        return: () => employee.post(`/absences/${id}/return`, { toAt: now }),
        withdraw: () => employee.post(`/absences/${id}/withdraw`),
        approve: () => hr.post(`/hr/absences/${id}/approve`),
        reject: () => hr.post(`/hr/absences/${id}/reject`),
        work: () => employee.post('/clock', { inAt: addMinutes(now, -1), outAt: now }),
      }[verb]();
      expect(status).toBeLessThan(500);
      if (body.reasonCode && !ids.includes(body.id)) ids.push(body.id);
    }

    const { items } = await accepted(employee.get('/absences'));
    const open = items.filter(
      ({ toAt, status }) => toAt === null && ['pending', 'approved'].includes(status),
    );
    expect(open.length).toBeLessThan(2);
    const expectNoneTwice = async () => {
      const edges = (await periodAt(employee)).days.flatMap(({ absences }) =>
        absences.flatMap(({ fromAt, toAt }) => [fromAt, toAt]),
      );
      expect(edges).toEqual(edges.toSorted());
    };
    await expectNoneTwice();
    for (const { id } of open) await accepted(employee.post(`/absences/${id}/return`, { toAt: now }));
    await expectNoneTwice();
  });
  await fc.assert(property, { seed: 4, numRuns: 20 });
});
