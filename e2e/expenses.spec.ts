import sharp from 'sharp';

import { expect, test } from './support/fixtures';

const MEGABYTE = 2 ** 20;

const onlyExpense = async (employee) => (await employee.api.get('/expenses')).items[0];
const field = (page, label) => page.getByLabel(label, { exact: true });

async function receiptOf(employee) {
  await expect.poll(() => onlyExpense(employee)).toMatchObject({ status: 'submitted' });
  const bytes = await employee.api.get(`/files/${(await onlyExpense(employee)).receiptImageId}`);
  return { bytes, ...(await sharp(bytes).metadata()) };
}

/** Grainy, and stored on its side with a position, as a phone does. Upright, its top half is red. */
async function sidewaysPhoto(width, height) {
  const red = { create: { width: width / 2, height, channels: 4, background: '#ff0000c0' } } as const;
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .composite([{ input: red, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 19/1 48/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 90 })
    .toBuffer();
}

async function redShareAt(bytes, left, top) {
  const [red, green] = await sharp(bytes)
    .extract({ left, top, width: 20, height: 20 })
    .resize(1, 1)
    .raw()
    .toBuffer();
  return red / (red + green);
}

async function choosePhoto(page, app, buffer) {
  const chooser = page.waitForEvent('filechooser');
  // The button moves when the browser has refused the camera.
  await expect(app.text('The app has no access to the camera')).toBeVisible();
  await app.tap('Choose a photo');
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function openScanner(app) {
  await app.signIn();
  await app.openTab('Expenses');
  await app.tap('Scan receipt');
}

const imagesOnPhone = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [{ name }] = await indexedDB.databases();
    return done((await done(indexedDB.open(name))).transaction('images').objectStore('images').count());
  });

test('acceptance check 9: a scanned receipt is submitted with a compressed image', async ({
  app,
  page,
  context,
  employee,
}) => {
  await context.grantPermissions(['camera']);
  await app.signIn();
  await app.openTab('Expenses');
  await expect(app.text('No expenses or trips yet')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Scan receipt');
  await expect(app.button('Take photo')).toBeEnabled();
  await app.expectAccessible();
  await app.tap('Take photo');
  await app.tap('Trim the top');
  await app.expectAccessible();
  await app.tap('Use photo');
  await field(page, 'Amount').fill('120.00');
  await field(page, 'VAT').fill('24.00');
  await app.expectAccessible();
  await app.tap('Submit');

  const { bytes, format, width, height } = await receiptOf(employee);
  expect({ format, width, height }).toEqual({ format: 'jpeg', width: 640, height: 456 });
  expect(bytes.length).toBeLessThan(MEGABYTE);
  expect(await onlyExpense(employee)).toMatchObject({ amount: '120.00', vatAmount: '24.00' });
  await expect(app.text('Submitted')).toBeVisible();
  await app.expectAccessible();

  await page.getByRole('button', { name: /120\.00/ }).click();
  await expect(app.button('View receipt')).toBeVisible();
  await app.expectAccessible();
  await app.tap('View receipt');
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 640);
  await app.expectAccessible();
});

test('a 12-megapixel sideways photo leaves the phone upright, small and without its position', async ({
  app,
  page,
  employee,
}) => {
  const photo = await sidewaysPhoto(4000, 3000);
  expect(photo.length).toBeGreaterThan(3 * MEGABYTE);
  await page.addInitScript(() => {
    const { append } = FormData.prototype;
    FormData.prototype.append = function (name, image) {
      globalThis.sentImage = image;
      append.call(this, name, image);
    };
  });
  await openScanner(app);
  await expect(app.text('The app has no access to the camera')).toBeVisible();
  await app.expectAccessible();
  await choosePhoto(page, app, photo);
  await app.tap('Use photo');
  await field(page, 'Amount').fill('1 249,50');
  await app.tap('Submit');

  const stored = await receiptOf(employee);
  const sent = Buffer.from(await page.evaluate(async () => [...(await globalThis.sentImage.bytes())]));
  for (const bytes of [sent, stored.bytes]) {
    const { width, height, exif, xmp } = await sharp(bytes).metadata();
    expect({ width, height, exif, xmp }).toEqual({ width: 1200, height: 1600 });
    expect(await redShareAt(bytes, 1100, 100)).toBeGreaterThan(0.8);
    expect(await redShareAt(bytes, 100, 1500)).toBeLessThan(0.6);
  }
  expect(sent.length).toBeLessThanOrEqual(350_000);
  expect(stored.bytes.length).toBeLessThanOrEqual(MEGABYTE);
  expect((await onlyExpense(employee)).amount).toBe('1249.50');
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a crop follows a tap and a drag', async ({ app, page, context, employee }) => {
    await openScanner(app);
    await choosePhoto(page, app, Buffer.from('not a photo'));
    await expect(app.text('That photo could not be used')).toBeVisible();
    await app.tap('OK');
    await choosePhoto(page, app, await sidewaysPhoto(1000, 800));

    const box = await page.getByTestId('crop area').locator('img').boundingBox();
    const at = (x, y) => ({ x: box.x + x * box.width, y: box.y + y * box.height });
    await page.touchscreen.tap(at(0.25, 0.2).x, at(0.25, 0.2).y);
    const screen = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', at(0.625, 1));
    for (const y of [0.9, 0.7, 0.5]) await touch('touchMove', at(0.625, y));
    await touch('touchEnd');

    await app.tap('Use photo');
    await field(page, 'Amount').fill('5');
    await app.tap('Submit');
    const { bytes, width, height } = await receiptOf(employee);
    expect(Math.abs(width - 600) + Math.abs(height - 300)).toBeLessThan(12);
    expect(await redShareAt(bytes, 300, 260)).toBeGreaterThan(0.8);
  });
});

test('an unsent receipt survives a restart, and leaves the phone once sent', async ({
  app,
  page,
  employee,
}) => {
  await openScanner(app);
  await app.goOffline();
  await choosePhoto(page, app, await sidewaysPhoto(1000, 800));
  await app.tap('Use photo');
  await field(page, 'Amount').fill('89');
  await app.tap('Submit');
  await expect(app.text('Not sent yet')).toBeVisible();

  await app.restart();
  await app.openTab('Expenses');
  await expect(app.text('Connection needed to update this list')).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('button', { name: /89\.00/ }).click();
  await expect(app.button('View receipt').locator('img')).toHaveJSProperty('naturalHeight', 1000);
  expect(await imagesOnPhone(page)).toBe(1);
  expect(await page.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(100_000);

  await app.goOnline();
  expect(await receiptOf(employee)).toMatchObject({ width: 800, height: 1000 });
  await expect.poll(() => imagesOnPhone(page)).toBe(0);
});

test('a truncated upload is refused, and the kept expense is corrected with a new photo', async ({
  app,
  page,
  employee,
}) => {
  const photo = await sidewaysPhoto(1000, 800);
  await openScanner(app);
  await page.evaluate(() => {
    const { append } = FormData.prototype;
    FormData.prototype.append = function (name, image) {
      FormData.prototype.append = append;
      this.append(name, image.slice(0, image.size / 2));
    };
  });
  await choosePhoto(page, app, photo);
  await app.tap('Use photo');
  await field(page, 'Amount').fill('89');
  await app.tap('Submit');

  await page.getByRole('button', { name: /not a whole JPEG/ }).click();
  expect(await onlyExpense(employee)).toMatchObject({
    status: 'draft',
    amount: '89.00',
    receiptImageId: null,
  });
  await app.expectAccessible();
  await app.tap('Replace');
  await choosePhoto(page, app, photo);
  await app.tap('Use photo');
  await app.tap('Submit');
  expect(await receiptOf(employee)).toMatchObject({ width: 800 });
});

test.describe('on a phone in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a returned expense of 1 June is still of 1 June once its merchant is edited', async ({
    app,
    page,
    employee,
    hr,
  }) => {
    const { id } = await employee.api.post('/expenses', {
      date: '2026-06-01',
      merchant: 'Cafe',
      amount: '120',
    });
    await employee.api.post(`/expenses/${id}/submit`);
    await hr.post(`/hr/expenses/${id}/return`, { note: 'Which cafe?' });
    await app.signIn();
    await page.getByRole('button', { name: /Expense returned/ }).click();
    await expect(app.text('Which cafe?')).toBeVisible();
    await app.expectAccessible();
    await field(page, 'Merchant').fill('Café Öst');
    await app.tap('Submit again');
    await expect
      .poll(() => hr.get(`/hr/expenses/${id}`))
      .toMatchObject({ status: 'submitted', merchant: 'Café Öst', date: '2026-06-01' });
  });
});

test('acceptance check 10: a trip from 08:00 to 17:30 shows 570 minutes', async ({ app, page, hr }) => {
  await app.signIn();
  await app.openTab('Expenses');
  await app.tap('Domestic trip');
  await field(page, 'Departure time').fill('08:00');
  await field(page, 'Return time').fill('17:30');
  await expect(app.text('570 minutes')).toBeVisible();
  await expect(app.text('9 h 30 min')).toBeVisible();
  await field(page, 'Destination').fill('Malmö');

  await field(page, 'Country').selectOption('DK');
  await app.tap('Submit');
  await expect(app.text('Only trips within Sweden can be registered here.')).toBeVisible();
  await app.expectAccessible();
  await field(page, 'Country').selectOption('SE');
  await app.tap('Submit');

  await page.getByRole('button', { name: /Malmö.*Submitted/ }).click();
  await expect(app.text('570 minutes')).toBeVisible();
  await app.expectAccessible();
  expect((await hr.get('/hr/trips')).items).toMatchObject([{ travelMinutes: 570, destination: 'Malmö' }]);
});
