import { expect, test } from './support/fixtures';

const stars = (page) => page.getByRole('switch', { name: /^Favourite/ });
const star = (page, name) => page.getByRole('switch', { name: `Favourite: ${name}` });
const expectAt = (page, index, name) =>
  expect(stars(page).nth(index)).toHaveAccessibleName(`Favourite: ${name}`);
const backgroundOf = (row) => row.evaluate((element) => getComputedStyle(element).backgroundColor);

/** Holds a row until it lifts, and then pulls it over another with the mouse. */
async function drag(page, name, onto) {
  const row = star(page, name).locator('..');
  const [from, to] = [await row.boundingBox(), await star(page, onto).boundingBox()];
  const resting = await backgroundOf(row);
  await page.mouse.move(from.x + 60, from.y + from.height / 2);
  await page.mouse.down();
  await expect.poll(() => backgroundOf(row)).not.toBe(resting);
  await page.mouse.move(from.x + 60, to.y, { steps: 20 });
  await expect.poll(async () => (await star(page, onto).boundingBox()).y).toBeGreaterThan(to.y + 30);
  await page.mouse.up();
  await expect.poll(() => backgroundOf(row)).toBe(resting);
}

test('acceptance check 11: Payslips, made a favourite and dragged first, is still first after a restart', async ({
  app,
  page,
}) => {
  await app.signIn();
  await star(page, 'Scan receipt').click();
  await expectAt(page, 0, 'Scan receipt');
  await star(page, 'Payslips').click();
  await expectAt(page, 1, 'Payslips');
  await app.expectAccessible();

  await app.button('Payslips').hover();
  await page.mouse.down();
  await expect(app.button('Done')).toBeVisible();
  await page.mouse.up();
  await app.expectAccessible();
  await drag(page, 'Payslips', 'Scan receipt');
  await app.tap('Done');
  await expect(app.button('Payslips')).toBeVisible();
  await expectAt(page, 0, 'Payslips');

  await app.restart();
  await expectAt(page, 0, 'Payslips');
  await expect(star(page, 'Payslips')).toBeChecked();
});

test('a shortcut dragged past a favourite falls back below it, and the arrows still work', async ({
  app,
  page,
}) => {
  await app.signIn();
  await star(page, 'Payslips').click();
  await app.tap('Arrange shortcuts');
  const top = async (name) => (await star(page, name).boundingBox()).y;
  await expect(app.button('Done')).toBeVisible();
  await drag(page, 'Start or end shift', 'Payslips');
  expect(await top('Payslips')).toBeLessThan(await top('Start or end shift'));
  await app.tap('Move up: Absent now');
  await expectAt(page, 1, 'Absent now');
});

test('Scan receipt opens the scanner', async ({ app, page }) => {
  await app.signIn();
  await app.tap('Scan receipt');
  await expect(page.getByRole('heading', { level: 1, name: 'Scan receipt' })).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger drags a shortcut by its handle', async ({ app, page, context }) => {
    await app.signIn();
    await app.tap('Arrange shortcuts');
    await expect(app.button('Done')).toBeVisible();
    const row = star(page, 'Request absence').locator('..');
    const [{ x, y }, resting] = [await row.boundingBox(), await backgroundOf(row)];
    const browser = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: x + 22, y: y + 28 });
    await expect.poll(() => backgroundOf(row)).not.toBe(resting);
    for (let step = 1; step <= 15; step++) await touch('touchMove', { x: x + 22, y: y + 28 - step * 10 });
    await expect
      .poll(async () => (await star(page, 'Start or end shift').boundingBox()).y)
      .toBeGreaterThan(y - 90);
    await touch('touchEnd');
    await expectAt(page, 0, 'Request absence');
  });
});
