import { expect } from '@playwright/test';

/** Stores a shift as if it was clocked on another phone. */
export const addShift = (employee, inAt, outAt) =>
  employee.api.post('/clock', { inAt, outAt, source: 'app' });

/** A day's card on the Time tab, such as `Mon 14`. */
export const dayCard = (app, day) => app.button(new RegExp(`^${day}(,|$)`));

export async function openDay(app, day) {
  await app.openTab('Time');
  await dayCard(app, day).click();
  await expect(app.button('Add entry')).toBeVisible();
}

export async function fillIn(page, fields) {
  for (const [label, value] of Object.entries(fields))
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

/** Saves the entry form, and waits for the screen behind it. */
export async function save(app) {
  await app.tap('Save');
  await expect(app.button('Save')).toBeHidden();
}

export const periodOf = (employee, id = '2026-09-01') => employee.api.get(`/periods/${id}`);

export const expectMinutes = (employee, minutes, id) =>
  expect.poll(async () => (await periodOf(employee, id)).totalMinutes).toBe(minutes);
