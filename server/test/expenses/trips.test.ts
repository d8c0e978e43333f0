import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { TRIP } from './support';

test('a trip is submitted at once with its travel time, which is not worked time', async () => {
  const { employee } = await startCompany();
  const { body } = await employee.post('/trips', { ...TRIP, travelMinutes: 9999 });
  expect(body).toMatchObject({ status: 'submitted', travelMinutes: 570, country: 'SE' });
  expect((await employee.get('/periods/current')).body.totalMinutes).toBe(0);
});

test('travel time is real time across a clock change', async () => {
  const { employee } = await startCompany();
  const night = { departAt: '2026-03-28T22:00:00+01:00', returnAt: '2026-03-29T06:00:00+02:00' };
  expect((await employee.post('/trips', { ...TRIP, ...night })).body.travelMinutes).toBe(420);
});

test('a foreign, backward or aimless trip is refused', async () => {
  const { employee } = await startCompany();
  for (const [change, code] of [
    [{ country: 'NO' }, 'not_domestic'],
    [{ returnAt: TRIP.departAt }, 'return_before_departure'],
    [{ destination: '  ' }, 'invalid_input'],
  ] as const) {
    expect(await employee.post('/trips', { ...TRIP, ...change })).toMatchObject({
      status: 422,
      body: { code, field: Object.keys(change)[0] },
    });
  }
  expect((await employee.get('/trips')).body.items).toEqual([]);
});

test('only a returned trip can be corrected, which submits it again', async () => {
  const { employee, hr } = await startCompany();
  const { id } = (await employee.post('/trips', TRIP)).body;
  const correct = (edit) => employee.put(`/trips/${id}`, edit);
  const later = { returnAt: '2026-09-10T18:00:00+02:00' };
  expect((await correct(later)).body.code).toBe('read_only');
  await hr.post(`/hr/trips/${id}/return`, { note: 'The train came at six' });
  expect((await correct({ country: 'DK' })).body.code).toBe('not_domestic');
  expect((await correct(later)).body).toMatchObject({
    status: 'submitted',
    travelMinutes: 600,
    returnNote: '',
    destination: 'Malmö',
  });
});
