import { readFileSync } from 'node:fs';

import { test } from './support/demo';
import { expect } from './support/fixtures';

const SCREENS = readFileSync(new URL('../mobile/navigation/screens.ts', import.meta.url), 'utf8');
const PATHS = [...SCREENS.matchAll(/path: '(.*?)'/g)].map(([, path]) => path);

const NOT_FOUND = {
  'absence/request/none': 'This request was not found',
  'absence/form?absenceId=none': 'This request was not found',
  'expenses/expense?expenseId=none': 'This no longer exists',
  'expenses/trip?tripId=none': 'This no longer exists',
  'payslips/none': 'This payslip was not found',
  'time/day/2026-09-22/entry?entryId=none': 'This entry no longer exists',
};

/** Every screen's address, and those of the records that look different: locked, returned, paid. */
async function addressesFor({ api }) {
  const idOf = async (list, status) => (await api.get(list)).items.find((item) => item.status === status).id;
  const locked = await api.get(`/periods/${await idOf('/periods', 'approved')}`);
  const [{ id: entryId, date }] = locked.entries;
  const params = {
    date: '2026-09-22',
    periodId: '2026-09-01',
    absenceId: await idOf('/absences', 'pending'),
    payslipId: (await api.get('/payslips')).items[0].id,
  };
  return [
    ...PATHS.map((path) => path.replace(/:(\w+)/, (_, name) => params[name])),
    `time?periodId=${locked.id}`,
    `time/day/${date}`,
    `time/day/${date}/entry?entryId=${entryId}`,
    `expenses/expense?expenseId=${await idOf('/expenses', 'returned')}`,
    `expenses/expense?expenseId=${await idOf('/expenses', 'paid')}`,
    `expenses/trip?tripId=${await idOf('/trips', 'approved')}`,
  ];
}

/** The texts that run off the screen, or show a key or a blank in place of words. */
const faultyTexts = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && !text.closest('[inert]'))
    .filter(
      (text) =>
        text.getBoundingClientRect().right > innerWidth + 1 ||
        /{{|undefined|NaN|^[a-z]+(\.\w+)+$/.test(text.textContent),
    )
    .map((text) => text.textContent);

async function expectSound({ app, page, server }, address, text) {
  await page.goto(`${server.url}/app/${address}`);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Hämtar)$/ })).toHaveCount(0);
  if (text) await expect(app.text(text)).toBeVisible();
  expect(await page.evaluate(faultyTexts)).toEqual([]);
  await app.expectAccessible();
}

for (const [look, options] of Object.entries({
  'light, in English': {},
  'dark, in Swedish, 320 points wide': {
    colorScheme: 'dark',
    locale: 'sv-SE',
    viewport: { width: 320, height: 640 },
  },
})) {
  test.describe(look, () => {
    test.use(options);

    test('every screen is accessible, fits, and shows only words', async ({
      app,
      page,
      server,
      employee,
    }) => {
      test.slow();
      const addresses = await addressesFor(employee);
      expect(addresses).toContain('settings');
      await app.signIn();
      for (const address of addresses)
        await test.step(`/${address}`, () => expectSound({ app, page, server }, address));
    });
  });
}

test('a record that is not there says so, accessibly, and leads back', async ({ app, page, server }) => {
  await app.signIn();
  for (const [address, text] of Object.entries(NOT_FOUND)) {
    await test.step(`/${address}`, () => expectSound({ app, page, server }, address, text));
    await app.tap('Back');
    await expect(app.button('Clock in')).toBeVisible();
  }
});
