import { screen } from '@testing-library/react-native';

import { goOffline, goOnline, openApp, startApi } from '../support/app';
import { choose, pickDate, pickTime, press, type } from '../support/fields';

async function fillTrip() {
  await press('Expenses', 'tab');
  await press('Domestic trip');
  await pickTime('Departure time', '08:00');
  await pickTime('Return time', '17:30');
  await type('Destination', 'Malmö');
}

test('acceptance check 10: a trip from 08:00 to 17:30 shows 570 minutes', async () => {
  const api = startApi();
  await openApp();
  await fillTrip();
  expect(screen.getByText('570 minutes')).toBeOnTheScreen();
  expect(screen.getByText('9 h 30 min')).toBeOnTheScreen();
  await press('Submit');
  expect(api.me.trips).toMatchObject([{ travelMinutes: 570, status: 'submitted', country: 'SE' }]);
  expect(screen.getByRole('button', { name: /Malmö/ })).toHaveTextContent(/9 h 30 min.*Submitted/);
});

test('a day trip stays one when its departure is moved, and waits for a connection', async () => {
  const api = startApi();
  await openApp();
  await goOffline(api);
  await fillTrip();
  await pickDate('Departure date', '2026-09-10');
  await press('Submit');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  await goOnline(api);
  expect(api.me.trips).toMatchObject([{ returnAt: '2026-09-10T15:30:00.000Z', travelMinutes: 570 }]);
});

test('a foreign destination and a return before the departure are refused', async () => {
  const api = startApi();
  await openApp();
  await fillTrip();
  await choose('Country', 'NO');
  await pickTime('Return time', '07:00');
  await press('Submit');
  expect(screen.getByText('Only trips within Sweden can be registered here.')).toBeOnTheScreen();
  expect(screen.getByText('The return must be after the departure.')).toBeOnTheScreen();
  expect(api.writes).toEqual([]);
});

test('a returned trip is a to-do, and a refused correction can be made again', async () => {
  const api = startApi();
  const times = { departAt: '2026-09-10T06:00:00Z', returnAt: '2026-09-10T15:30:00Z' };
  const { id } = api.seed('POST /trips', { ...times, destination: 'Malmö' });
  api.seed(`HR /trips/${id}/returned`, { note: 'The train came at six' });
  await openApp();

  await press(/Trip returned/);
  await pickTime('Return time', '18:00');
  api.refuse('Not today.');
  await press('Submit again');
  api.succeed();
  await press(/Trip returned/);
  expect(screen.getByText('Not today.')).toBeOnTheScreen();
  await press('Submit again');
  expect(api.me.trips).toMatchObject([{ status: 'submitted', travelMinutes: 600 }]);
});
