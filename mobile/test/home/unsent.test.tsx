import { screen } from '@testing-library/react-native';

import { jumpTo, openApp, startApi } from '../support/app';
import { pickTime, press } from '../support/fields';

const MESSAGE = 'This period is locked.';

/** A refused In, whose Out waits with it. */
async function openWithRefusedShift() {
  const api = startApi();
  await openApp();
  api.refuse(MESSAGE);
  await press('Clock in');
  expect(screen.getByText('Your clock-in was refused')).toBeVisible();
  api.succeed();
  await jumpTo('2026-09-14T12:00:00+02:00');
  await press('Clock out');
  await press(/2 unsent items/);
  return api;
}

test("a refused item shows its time and the server's message, and goes only when sent again", async () => {
  const api = await openWithRefusedShift();
  expect(screen.getByText('14 Sep 08:00')).toBeVisible();
  expect(screen.getByText(MESSAGE)).toBeVisible();
  expect(screen.getByText('On hold')).toBeVisible();
  expect(api.writes).toHaveLength(1);

  await press('Send again');
  expect(screen.getByText('Everything has been sent')).toBeVisible();
  expect(api.me.entries).toMatchObject([{ outAt: expect.stringContaining('2026-09-14T10:00') }]);
});

test('discarding names all that goes, and waits for a yes', async () => {
  const api = await openWithRefusedShift();
  await press('Discard');
  expect(screen.getByText(/Clock in, 14 Sep 08:00\s+Clock out, 14 Sep 12:00/)).toBeVisible();
  await press('Cancel');
  expect(screen.getByText(MESSAGE)).toBeVisible();

  await press('Discard');
  await press('Discard');
  expect(screen.queryByText(MESSAGE)).toBeNull();
  expect(api.me.entries).toEqual([]);
});

test('a refused shift is corrected in the entry form, and is then sent as one entry', async () => {
  const api = await openWithRefusedShift();
  await press('Correct');
  await pickTime('Start', '08:15');
  await press('Save');
  expect(screen.getByText('Everything has been sent')).toBeVisible();
  expect(api.me.entries).toMatchObject([
    { inAt: '2026-09-14T06:15:00.000Z', outAt: expect.stringContaining('2026-09-14T10:00') },
  ]);
});
