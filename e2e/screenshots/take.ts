import { join } from 'node:path';

import sharp from 'sharp';

import { test } from '../support/demo';
import { expect } from '../support/fixtures';
import { addShift } from '../support/time';

const FOLDER = join(import.meta.dirname, '../../docs/screenshots');

test("takes the README's pictures", async ({ app, page, employee, clock, now }) => {
  async function take(name) {
    await page.mouse.move(0, 0);
    await page.evaluate(() => document.activeElement.blur());
    await clock.setPhone(now);
    const picture = await page.screenshot({ caret: 'hide' });
    await sharp(picture)
      .png({ palette: true, dither: 0, effort: 10 })
      .toFile(join(FOLDER, `${name}.png`));
  }

  await addShift(employee, '2026-09-24T07:58:00+02:00', '2026-09-24T12:02:00+02:00');
  await addShift(employee, '2026-09-24T12:41:23+02:00');
  await app.signIn();
  await app.tap('No thanks');
  await expect(app.button('No thanks')).toBeHidden();
  await expect(app.text('Expense returned')).toBeVisible();
  await take('home');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(12, 54, 49)');
  await take('home-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await app.openTab('Time');
  await expect(app.text('Still to come')).toBeAttached();
  await expect(app.text('10 h')).toBeVisible();
  await take('time');

  await app.openTab('Absence');
  await app.tap('Report absence now');
  // A trial waits for the sheet to come to rest.
  await app.button('Sick child').click({ trial: true });
  await take('absence');
});
