import { addMinutes, attempt, editEntry, Refusal, startEntry, toInstant } from '@timecard/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NOW, startCompany } from '../support/harness';
import { periodAt } from '../support/time';

// Crowded into a few minutes, with many entries shorter than one.
const moment = fc
  .integer({ min: 0, max: 40 })
  .map((step) => toInstant(Date.parse(addMinutes(NOW, -15)) + step * 20_000));
const step = fc.record({
  inAt: moment,
  seconds: fc.constantFrom(5, 20, 20, 60, 130, 400, null),
  edits: fc.option(fc.nat(), { freq: 2 }),
});

test('the server, which loads only nearby entries, judges as the rules do on all of them', async () => {
  const { company, addEmployee } = await startCompany();

  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
    const employee = await addEmployee(company);
    for (const { inAt, seconds, edits } of steps) {
      const { entries } = await periodAt(employee);
      const context = {
        ...employee,
        employeeId: employee.id,
        calendar: company.calendar,
        now: NOW,
        entries,
        isLocked: () => false,
      };
      const body = { inAt, outAt: seconds && toInstant(Date.parse(inAt) + seconds * 1000) };
      const target = edits === null ? undefined : entries[edits % entries.length];

      const expected = attempt(() =>
        target ? editEntry(target.id, body, context) : startEntry({ ...body, id: '' }, context),
      );
      const answer = await (target
        ? employee.put(`/clock/${target.id}`, body)
        : employee.post('/clock', body));

      expect(answer.body.code).toBe(expected instanceof Refusal ? expected.code : undefined);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 15 });
});
