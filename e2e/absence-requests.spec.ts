import { expect, test } from './support/fixtures';

test.use({ now: '2026-05-20T08:00:00+02:00' });

const JUNE_HOLIDAY = {
  reasonCode: 'holiday',
  fromAt: '2026-06-03T00:00:00+02:00',
  toAt: '2026-06-06T00:00:00+02:00',
};

const absencesOf = async (employee) => (await employee.api.get('/absences')).items;
const juneCard = (page) => page.getByRole('button', { name: /^Holiday 3–5 Jun/ });

async function fillInHoliday(app, page, firstDay, lastDay) {
  await app.tap('New request');
  await page.getByLabel('Reason').selectOption('holiday');
  await page.getByLabel('First day').fill(firstDay);
  await page.getByLabel('Last day').fill(lastDay);
}

test('acceptance check 7: an overlapping request gets an error, and nothing is saved', async ({
  app,
  page,
  employee,
}) => {
  const pending = await employee.api.post('/absences', JUNE_HOLIDAY);
  await app.signIn();
  await app.openTab('Absence');
  await expect(juneCard(page)).toContainText('Pending');
  await app.expectAccessible();

  await fillInHoliday(app, page, '2026-06-04', '2026-06-06');
  await app.tap('Submit request');
  await expect(app.text('This overlaps another absence: Holiday, 3–5 Jun.')).toBeVisible();
  await app.expectAccessible();
  await page.getByLabel('Reason').selectOption('sick');
  await page.getByRole('switch', { name: 'Whole days' }).click();
  await app.expectAccessible();

  await app.tap('Back');
  await app.tap('Discard');
  await expect(page.getByRole('button', { name: /\d Jun/ })).toHaveCount(1);
  expect(await absencesOf(employee)).toMatchObject([{ id: pending.id }]);
});

test('acceptance check 8: a withdrawn request can no longer be edited', async ({
  app,
  page,
  employee,
  server,
}) => {
  const { id } = await employee.api.post('/absences', JUNE_HOLIDAY);
  await app.signIn();
  await app.openTab('Absence');
  await juneCard(page).click();
  await expect(app.button('Edit')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Withdraw');
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();

  await expect(app.text('Withdrawn')).toBeVisible();
  await expect(app.button('Edit')).toBeHidden();
  await expect.poll(() => absencesOf(employee)).toMatchObject([{ status: 'withdrawn' }]);
  await page.goto(`${server.url}/app/absence/form?absenceId=${id}`);
  await expect(app.text('This request can no longer be edited')).toBeVisible();
  await app.expectAccessible();
});

test('a draft survives a restart and an expired session', async ({ app, page, employee, clock }) => {
  await app.signIn();
  await app.openTab('Absence');
  await expect(app.text('No absence yet')).toBeVisible();
  await app.expectAccessible();
  await app.goOffline();
  await fillInHoliday(app, page, '2026-06-03', '2026-06-05');
  await page.getByLabel('Comment').fill('Midsummer came early');
  await app.tap('Save draft');
  await expect(juneCard(page)).toContainText('Draft');

  await app.restart();
  await app.openTab('Absence');
  await expect(juneCard(page)).toContainText('Draft');

  await clock.set('2026-12-20T08:00:00+01:00');
  await app.goOnline();
  await app.signIn();
  await expect
    .poll(() => absencesOf(employee))
    .toMatchObject([{ status: 'draft', comment: 'Midsummer came early' }]);

  await app.openTab('Absence');
  await juneCard(page).click();
  await app.tap('Edit');
  await app.tap('Submit request');
  await expect(app.text('Your employer has been told')).toBeVisible();
  expect(await absencesOf(employee)).toMatchObject([
    { status: 'pending', fromAt: '2026-06-02T22:00:00.000Z', toAt: '2026-06-05T22:00:00.000Z' },
  ]);
});

test("HR's decision reaches the app as a status, a note and a to-do", async ({
  app,
  page,
  employee,
  company,
}) => {
  await app.signIn();
  await app.openTab('Absence');
  await fillInHoliday(app, page, '2026-06-03', '2026-06-05');
  await app.tap('Submit request');
  await expect(app.text('Your employer has been told')).toBeVisible();
  const [{ id }] = await absencesOf(employee);
  await company.cli('absences', 'reject', id, '--note', 'Too few on the ward.');

  await app.restart();
  const todo = page.getByRole('button', { name: 'Absence rejected Holiday, 3–5 Jun' });
  await expect(todo).toBeVisible();
  await app.expectAccessible();
  await todo.click();
  await expect(app.text('Rejected')).toBeVisible();
  await expect(app.text('Too few on the ward.')).toBeVisible();
  await app.expectAccessible();

  await app.tap('Back');
  await expect(app.text('Nothing to do')).toBeVisible();
  await expect.poll(() => absencesOf(employee)).toMatchObject([{ decisionSeen: true }]);
});
