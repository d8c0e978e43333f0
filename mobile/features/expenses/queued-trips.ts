import { submittedTrip, type Trip, type TripFields } from '@timecard/domain';

import { defineAction, type ActionKind } from '../queue/action-kind';
import { postTrip, putTrip } from './calls';
import { ClaimList } from './claim-list';

export const tripList: ClaimList<Trip> = new ClaimList('trips', (trip, item, { employeeId, queue }) => {
  if (!(tripCreate.matches(item) || tripEdit.matches(item))) return undefined;
  // The server may have it already, if only the reply was lost.
  if (tripCreate.matches(item) && trip) return trip;
  const sent = submittedTrip(item.recordId, employeeId, item.input, item.createdAt);
  // While it can't be submitted, it stays open to correction.
  return queue.isStuck(item)
    ? { ...sent, status: trip?.status ?? 'draft', returnNote: trip?.returnNote ?? '' }
    : sent;
});

const onTrips = { lane: 'money', touches: [tripList.name], settle: tripList.store.bind(tripList) } as const;

export const tripCreate = defineAction<TripFields, Trip>({
  ...onTrips,
  kind: 'trip.create',
  creates: true,
  send: (api, { recordId, input, key }) => postTrip(api, { ...input, id: recordId }, key),
});

export const tripEdit = defineAction<TripFields, Trip>({
  ...onTrips,
  kind: 'trip.edit',
  send: (api, { recordId, input, key }) => putTrip(api, recordId, input, key),
});

export const TRIP_ACTIONS: ActionKind[] = [tripCreate, tripEdit];
