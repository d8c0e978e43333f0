import { Calendar, offsetChangesOf } from '@timecard/domain';
import { expect } from 'vitest';

import type { Client } from './harness';

const stockholm = new Calendar(offsetChangesOf('Europe/Stockholm'));

/** The instant of `09-14 08:00`, or of `09-14` at midnight, in Stockholm in 2026. */
export function at(moment: string) {
  const [day, time = '00:00'] = moment.split(' ');
  return stockholm.instantsAt(`2026-${day}`, time)[0];
}

/** The body of a request that must succeed. */
export async function accepted(request: ReturnType<Client['get']>) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

/** The code of a request that must break a rule. */
export async function refused(request: ReturnType<Client['get']>, expectedStatus = 422) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBe(expectedStatus);
  return body.code;
}

export const addShift = (employee: Client, from: string, to: string, fields = {}) =>
  accepted(employee.post('/clock', { inAt: at(from), outAt: at(to), ...fields }));

export const periodAt = (employee: Client, id = 'current') => accepted(employee.get(`/periods/${id}`));

export const dayOf = (period, day: string) => period.days.find(({ date }) => date === `2026-${day}`);
