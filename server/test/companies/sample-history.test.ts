import { expect, test } from 'vitest';

import { addSampleHistory } from '../../src/companies/sample-history';
import { startCompany } from '../support/harness';
import { accepted, periodAt } from '../support/time';

test.each(['2027-01-03T23:10:00Z', '2026-11-01T12:00:00Z'])(
  'the sample history at %s leaves one report due, and today free',
  async (now) => {
    const { db, company, addEmployee, services } = await startCompany({ now });
    const employee = await addEmployee(company, { employmentStart: '2024-03-01' });

    await addSampleHistory(db, company, employee.id, services.now());

    const current = await periodAt(employee);
    expect(current.openEntry).toBeNull();
    expect(current.days.find(({ date }) => date === company.calendar.dateOf(now))).toMatchObject({
      workedMinutes: 0,
      absences: [],
    });
    const { items: periods } = await accepted(employee.get('/periods?limit=4'));
    expect(periods.map(({ status }) => status)).toEqual(['open', 'open', 'approved', 'approved']);
    expect((await accepted(employee.get('/periods?due=true'))).items).toEqual([periods[1]]);
    const { items: absences } = await accepted(employee.get('/absences'));
    expect(new Set(absences.map(({ status }) => status))).toEqual(
      new Set(['pending', 'approved', 'rejected', 'withdrawn', 'registered']),
    );
  },
);
