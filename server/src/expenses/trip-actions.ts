import { randomUUID } from 'node:crypto';

import {
  correctTrip,
  createTrip,
  type NewTrip,
  type Trip,
  type TripContext,
  type TripEdit,
} from '@timecard/domain';

import type { SoleWrite, Write } from '../writes/write';
import { Claims } from './claims';

export const trips = new Claims<Trip>('trips', 'trip', 'departAt');

const contextOf = ({ employee, company, now }: Write): TripContext => ({
  employeeId: employee.id,
  country: company.settings.country,
  now,
});

export async function submitTrip(write: SoleWrite, input: NewTrip): Promise<Trip> {
  const trip = createTrip({ id: randomUUID(), ...input }, contextOf(write));
  return trips.announce(write, await trips.add(write, trip));
}

export async function resubmitTrip(write: SoleWrite, id: string, edit: TripEdit): Promise<Trip> {
  const trip = correctTrip(await trips.own(write.trx, write.employee.id, id), edit, contextOf(write));
  return trips.announce(write, trips.replace(write, trip));
}
