import { expect, test } from './support/fixtures';

test("the browser's Back asks before it drops typed text, as often as it is pressed", async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openTab('Time');
  await app.tap(/^Mon 14,/);
  await app.tap('Add entry');
  const address = page.url();
  const comment = page.getByRole('textbox', { name: 'Comment' });
  await comment.fill('Stocktaking');

  await page.evaluate(() => history.back());
  await app.tap('Keep editing');
  await expect(comment).toHaveValue('Stocktaking');
  await expect(page).toHaveURL(address);

  await page.evaluate(() => history.back());
  await app.tap('Discard');
  await expect(comment).toBeHidden();
  await expect(app.button('Add entry')).toBeVisible();
  await expect(page).not.toHaveURL(address);
});

test("the browser's Back also asks before it drops what was typed in a sheet", async ({ app, page }) => {
  await app.signIn();
  await app.openTab('My profile');
  await app.tap(/^Children/);
  await app.tap('Add child');
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Kim');

  await page.evaluate(() => history.back());
  await app.tap('Keep editing');
  await expect(name).toHaveValue('Kim');
});

test('an address that leads nowhere opens Home', async ({ app, page, server }) => {
  await app.signIn();
  await page.goto(`${server.url}/app/no/such/page`);
  await expect(app.button('Clock in')).toBeVisible();
});

test('a page opened by its address leads back to Home', async ({ app, page, server }) => {
  await app.signIn();
  await page.goto(`${server.url}/app/settings`);
  await app.tap('Back');
  await expect(app.button('Clock in')).toBeVisible();
});

test('a switch and a choice of pills work from the keyboard', async ({ app, page, hr }) => {
  await hr.patch('/hr/settings', { locationOnClock: 'optional' });
  await app.signIn();
  await app.tap('Settings');
  for (const control of [page.getByRole('switch'), page.getByRole('radio', { name: 'Dark' })]) {
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('a toast lies over the screen, clear of the main button', async ({ app, page }) => {
  // Its timer is stopped, so that it is there to be measured however slow the machine is.
  await page.addInitScript(() => {
    const start = setTimeout;
    globalThis.setTimeout = (run, ms, ...rest) => (ms === 4000 ? 0 : start(run, ms, ...rest));
  });
  await app.signIn();
  await app.tap('Start shift');
  await app.openTab('Time');
  const gap = async () => {
    const toast = await app.text('You clocked in').boundingBox();
    const button = await app.button('Mark report complete').boundingBox();
    return button.y - (toast.y + toast.height);
  };
  await expect.poll(gap).toBeGreaterThan(16);

  const isOnTop = (toast) => {
    // Taps go through a toast, and so would this probe.
    toast.style.setProperty('pointer-events', 'auto', 'important');
    const { x, y } = toast.getBoundingClientRect();
    return document.elementFromPoint(x + 2, y + 2) === toast;
  };
  await expect.poll(() => app.text('You clocked in').evaluate(isOnTop)).toBe(true);
});
