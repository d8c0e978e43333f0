import { expect, test } from './support/fixtures';

const absencesOf = async (employee) => (await employee.api.get('/absences')).items;

test('acceptance check 6: two taps from Home make a pending request from now, with no end', async ({
  app,
  page,
  employee,
}) => {
  await app.signIn();
  await page.evaluate(() => {
    globalThis.taps = 0;
    document.addEventListener('pointerdown', () => globalThis.taps++, true);
  });

  await app.tap('Report absence now');
  await app.expectAccessible();
  const before = await page.evaluate(() => new Date().toISOString());
  await app.tap('Sick');
  await expect(page.getByRole('dialog').getByText('Your employer has been told')).toBeVisible();
  const after = await page.evaluate(() => new Date().toISOString());

  expect(await page.evaluate(() => globalThis.taps)).toBe(2);
  const absences = await absencesOf(employee);
  expect(absences).toMatchObject([{ reasonCode: 'sick', status: 'pending', toAt: null }]);
  expect([before, absences[0].fromAt, after].sort()[1]).toBe(absences[0].fromAt);
  await app.expectAccessible();
});

test.describe('the sick-child story', () => {
  test.use({ now: '2026-09-29T08:00:00+02:00' });

  for (const offline of [false, true]) {
    test(
      offline ? 'wholly offline, with a restart' : 'online',
      async ({ app, page, employee, hr, clock }) => {
        await hr.put('/hr/schedules/2026-01-01', { minutes: [480, 480, 480, 480, 480, 0, 0] });
        await app.signIn();
        await expect(app.text('Nothing to do')).toBeVisible();
        if (offline) await app.goOffline();
        await clock.set('2026-09-29T08:00:00+02:00');
        await app.tap('Clock in');
        await expect(app.text('Clocked in')).toBeVisible();

        await clock.set('2026-09-29T11:00:00+02:00');
        await app.tap('Report absence now');
        await expect(app.text('This also clocks you out.')).toBeVisible();
        await app.tap('Sick child');
        await expect(app.text('Clocked out at 11:00')).toBeVisible();
        await app.tap('Done');
        const delivery = app.text(offline ? 'Your employer has not been told yet' : 'Received 29 Sep 11:00');
        await expect(delivery).toBeVisible();
        await app.expectAccessible();

        await clock.set('2026-10-01T09:00:00+02:00');
        if (offline) await app.restart();
        await expect(app.text('Since 29 Sep 11:00 · Day 3')).toBeVisible();
        await expect(app.text('Still away?')).toBeVisible();
        await expect(delivery).toBeVisible();
        await app.expectAccessible();

        await clock.set('2026-10-02T08:00:00+02:00');
        await app.tap('Clock in');
        await expect(app.text('Was Thu 1 Oct your last day away?')).toBeVisible();
        await app.expectAccessible();
        await app.tap('Another day');
        await expect(page.getByLabel('Last day away', { exact: true })).toHaveValue('2026-10-01');
        await app.expectAccessible();
        await app.tap('End absence');

        if (offline) {
          await expect(app.text('5 unsent items')).toBeVisible();
          await expect(app.text('Sick child, 29 Sep 11:00 – 1 Oct')).toBeVisible();
          expect(await absencesOf(employee)).toEqual([]);
          await app.goOnline();
        }
        await expect
          .poll(() => absencesOf(employee))
          .toMatchObject([{ reasonCode: 'child_care', status: 'pending', toAt: '2026-10-01T22:00:00.000Z' }]);
        await expect(page.getByText(/has not been told|unsent item/)).toHaveCount(0);

        const september = await employee.api.get('/periods/2026-09-01');
        const october = await employee.api.get('/periods/2026-10-01');
        expect(september.totalMinutes).toBe(180);
        expect([...september.days.slice(-2), ...october.days.slice(0, 2)]).toMatchObject([
          {
            workedMinutes: 180,
            expectedMinutes: 180,
            absences: [{ fromAt: expect.stringContaining('T09:00'), wholeDay: false }],
          },
          { workedMinutes: 0, expectedMinutes: 0, absences: [{ wholeDay: true }] },
          { workedMinutes: 0, expectedMinutes: 0, absences: [{ wholeDay: true }] },
          { expectedMinutes: 480, absences: [] },
        ]);
        expect(october.entries).toMatchObject([{ date: '2026-10-02', outAt: null }]);
      },
    );
  }
});

test('a report made by mistake is changed, then withdrawn, and the shift goes on', async ({
  app,
  employee,
}) => {
  await employee.api.post('/clock', { inAt: '2026-09-14T06:00:00+02:00' });
  await app.signIn();
  await expect(app.text('Clocked in')).toBeVisible();
  await app.tap('Report absence now');
  await app.tap('Sick');
  await app.tap('Change reason');
  await app.expectAccessible();
  await app.tap('Sick child');
  await app.tap('Withdraw');
  await expect(app.text('Withdraw this request?')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Withdraw');
  await app.tap('Resume shift');

  await expect(app.text('Since 06:00')).toBeVisible();
  await expect
    .poll(() => absencesOf(employee))
    .toMatchObject([{ reasonCode: 'child_care', status: 'withdrawn' }]);
  await expect
    .poll(async () => (await employee.api.get('/periods/current')).entries)
    .toMatchObject([{ outAt: null }]);
});

test('a refusal names the clash and leads to it', async ({ app, page, employee }) => {
  await app.signIn();
  await app.goOffline();
  await employee.api.post('/absences', { reasonCode: 'sick', fromAt: '2026-09-14T06:00:00+02:00' });
  await app.tap('Report absence now');
  await app.tap('Sick child');
  await app.goOnline();

  await expect(page.getByRole('dialog')).toContainText(
    'This overlaps another absence: Sick, from 14 Sep 06:00.',
  );
  await app.expectAccessible();
  await app.tap('Show the other absence');
  await expect(app.text('Mon 14 Sep 2026, 06:00')).toBeVisible();
  await app.tap('Back');
  await app.expectAccessible();

  await app.openTab('Absence');
  await app.tap('Report absence now');
  await expect(app.text('You are already away')).toBeVisible();
  await app.expectAccessible();
});

test('the second half of a double tap does not land on the sheet that the first half opens', async ({
  app,
  page,
}) => {
  await app.signIn();
  const secondTap = page.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const reason = [...document.querySelectorAll('button')].find(
            ({ textContent }) => textContent === 'Sick',
          );
          if (!reason) return;
          const { x, y, width, height } = reason.getBoundingClientRect();
          const target = document.elementFromPoint(x + width / 2, y + height / 2);
          resolve({ inSheet: target.closest('[aria-modal]') !== null, onReason: reason.contains(target) });
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  await app.tap('Report absence now');
  expect(await secondTap).toEqual({ inSheet: true, onReason: false });
});
