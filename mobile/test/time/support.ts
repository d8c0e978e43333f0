import { screen } from '@testing-library/react-native';

import { openApp, startApi } from '../support/app';
import { press } from '../support/fields';

export const WEEKDAYS = [{ from: '2024-01-01', minutes: [480, 480, 480, 480, 480, 0, 0] }];

/** `at('09-14 08:00')` is that time in Stockholm in 2026. */
export const at = (api, moment) => api.calendar.instantsAt(`2026-${moment.slice(0, 5)}`, moment.slice(6))[0];

export const addShift = (api, from, to, more = {}) =>
  api.seed('POST /clock', { inAt: at(api, from), outAt: to && at(api, to), source: 'app', ...more });

/** An API at that time, with these `[from, to]` shifts. */
export function apiWith(now, shifts = []) {
  const api = startApi(now);
  for (const [from, to] of shifts) addShift(api, from, to);
  return api;
}

export async function openTimeTab() {
  await openApp();
  await press('Time', 'tab');
}

/** A day's card, found by how its name begins. */
export const card = (start) => screen.getByLabelText(new RegExp(`^${start}`));

export const openDay = (day) => press(new RegExp(`^${day},`));

export const sees = (text) => expect(screen.getAllByText(text).at(-1)).toBeVisible();
