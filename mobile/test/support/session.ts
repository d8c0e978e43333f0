import axios from 'axios';

import { thisPhone } from '@/features/session/phone';
import { Session } from '@/features/session/session';

import { MemoryApi } from './memory-api';
import { phone } from './phone';

/** Monday 14 September 2026, 08:00 in Stockholm. */
export const MONDAY_MORNING = '2026-09-14T08:00:00+02:00';

/** Starts fake time, and an empty API that the app's requests go to. */
export function startApi(now = MONDAY_MORNING) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const api = new MemoryApi();
  axios.defaults.adapter = api.adapter;
  phone.signsInAs = 'alex';
  return api;
}

/** The app's session without its screens, as after a restart. */
export async function startSession() {
  const session = new Session(thisPhone());
  await session.start();
  return session;
}

export async function signIn(session, employeeId = 'alex') {
  await session.signIn({ clientId: 'timecard', code: employeeId, codeVerifier: '', redirectUri: '' });
  return session.get().account;
}
