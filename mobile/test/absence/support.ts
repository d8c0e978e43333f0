import { screen } from '@testing-library/react-native';

import { press } from '../support/fields';

/** `at('09-14 08:00')` is that time in Stockholm in the summer of 2026. */
export function at(dayAndTime) {
  const [day, time = '00:00'] = dayAndTime.split(' ');
  return new Date(`2026-${day}T${time}+02:00`).toISOString();
}

export const seedAbsence = (api, reasonCode, from, to, more = {}) =>
  api.seed('POST /absences', { reasonCode, fromAt: at(from), toAt: to ? at(to) : null, ...more });

export const shows = (text) => screen.queryAllByText(text).length > 0;

export const offers = (name) => screen.queryAllByRole('button', { name }).length > 0;

export const openAbsenceTab = () => press('Absence', 'tab');

export async function reportNow(reason) {
  await press('Report absence now');
  await press(reason);
}

/** Withdraw, and the same again in the dialog that asks. */
export async function withdraw() {
  await press('Withdraw');
  await press('Withdraw');
}
