import { randomUUID } from 'node:crypto';

import { RECEIPT_MAX_BYTES } from '@timecard/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { startCompany } from '../support/harness';
import { draftWithReceipt, LUNCH, picture, upload } from './support';

test('a receipt is stored upright, without its position, and is never cached', async () => {
  const { employee } = await startCompany();
  const { id } = (await employee.post('/expenses', LUNCH)).body;
  const sideways = await picture(1600, 1200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 19/1 48/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(sideways).metadata()).exif).toBeDefined();

  const { receiptImageId } = (await upload(employee, id, sideways)).body;
  const { raw, headers } = await employee.get(`/files/${receiptImageId}`);
  expect(headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
  const { width, height, exif, xmp } = await sharp(raw).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 1200, height: 1600 });
});

test('a bad upload is refused, and the expense keeps its earlier receipt', async () => {
  const { employee } = await startCompany();
  const draft = await draftWithReceipt(employee);
  const jpeg = await picture().jpeg().toBuffer();
  const png = await picture().png().toBuffer();
  const padded = (size) => Buffer.concat([jpeg], size);
  for (const [bytes, status, code] of [
    [jpeg.subarray(0, jpeg.length / 2), 422, 'receipt_unreadable'],
    [png.subarray(0, png.length / 2), 422, 'receipt_unreadable'],
    [Buffer.alloc(0), 422, 'receipt_unreadable'],
    [Buffer.from('%PDF-1.7'), 422, 'receipt_unreadable'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'receipt_unreadable',
    ],
    [await picture(1601, 100).jpeg().toBuffer(), 422, 'receipt_too_large'],
    [padded(RECEIPT_MAX_BYTES + 1), 413, 'receipt_too_large'],
    [padded(5 * RECEIPT_MAX_BYTES), 413, 'receipt_too_large'],
  ] as const) {
    expect(await upload(employee, draft.id, bytes)).toMatchObject({ status, body: { code } });
  }
  const url = `/expenses/${draft.id}/receipt`;
  const cutShort = '--x\r\nContent-Disposition: form-data; name="a"; filename="a.jpg"\r\n\r\nabc';
  expect((await employee.post(url, { image: 'abc' })).status).toBe(422);
  expect(
    (await employee.post(url, cutShort, { 'content-type': 'multipart/form-data; boundary=x' })).status,
  ).toBe(422);

  expect((await employee.get('/expenses')).body.items).toEqual([draft]);
  expect((await employee.get(`/files/${draft.receiptImageId}`)).status).toBe(200);
  expect((await upload(employee, draft.id, padded(RECEIPT_MAX_BYTES))).status).toBe(200);
});

test('a resent upload is stored once, also after the expense was submitted', async () => {
  const { employee, db } = await startCompany();
  const { id } = await draftWithReceipt(employee);
  const fileId = randomUUID();
  const options = { query: `?fileId=${fileId}`, headers: { 'idempotency-key': 'upload' } };
  const image = await picture().png().toBuffer();

  const first = await upload(employee, id, image, options);
  await employee.post(`/expenses/${id}/submit`);
  expect((await upload(employee, id, image, options)).body).toEqual(first.body);
  expect(await db.selectFrom('files').select('id').execute()).toEqual([{ id: fileId }]);

  const other = await picture(50, 50).png().toBuffer();
  expect((await upload(employee, id, other, options)).body.code).toBe('idempotency_key_reused');
});

test("a receipt can't take another file's id", async () => {
  const { employee } = await startCompany();
  const [first, second] = [await draftWithReceipt(employee), await draftWithReceipt(employee)];
  const query = `?fileId=${first.receiptImageId}`;
  expect((await upload(employee, second.id, await picture().jpeg().toBuffer(), { query })).status).toBe(409);
  expect((await employee.get(`/files/${second.receiptImageId}`)).status).toBe(200);
});
