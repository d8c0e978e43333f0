import { writeFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import * as absences from '@/features/absence/absence-actions';
import { dropDraft, saveExpense, saveTrip } from '@/features/expenses/claim-actions';
import { ACTION_KINDS } from '@/features/session/action-kinds';
import * as entries from '@/features/time/clock-actions';

import { version } from '../../package.json';
import { disk } from '../support/file-system';
import { phone } from '../support/phone';
import { signIn, startApi, startSession } from '../support/session';

const at = (day, time) => `2026-09-${day}T${time}:00+02:00`;
const goTo = (time) => jest.setSystemTime(new Date(at(14, time)));

const EXPENSE = {
  date: '2026-09-10',
  merchant: 'Café Öst',
  amount: '120.00',
  vatAmount: '24.00',
  currency: 'SEK',
  category: 'meals',
  description: '',
};
const TRIP = {
  departAt: at('08', '08:00'),
  returnAt: at('08', '17:30'),
  destination: 'Lund',
  country: 'SE',
  purpose: '',
};

// `npm run fixture:phone` runs this once for each release.
test("writes this release's phone storage, with an unsent action of every kind", async () => {
  const api = startApi(at(14, '06:00'));
  const [kept, wrong] = [10, 11].map((day) =>
    api.seed('POST /clock', { inAt: at(day, '08:00'), outAt: at(day, '16:00') }),
  );
  const leave = api.seed('POST /absences', {
    reasonCode: 'holiday',
    fromAt: at(21, '00:00'),
    toAt: at(22, '00:00'),
  });
  const [draft, returned] = [api.seed('POST /expenses', EXPENSE), api.seed('POST /trips', TRIP)];
  api.seed(`HR /trips/${returned.id}/returned`, { note: 'Add the purpose.' });
  const account = await signIn(await startSession());
  account.queries.setQueryData(['expenses'], [draft]);
  account.queries.setQueryData(['trips'], api.me.trips);

  api.refuse('The period is locked.');
  await entries.addEntry(account, { inAt: at('09', '08:00'), outAt: at('09', '12:00'), comment: '' });
  await account.sendNow();
  api.failNetwork();
  await entries.changeEntry(account, kept.id, { comment: 'Ward 4' });
  await entries.dropEntry(account, wrong.id);
  await entries.clockIn(account, async () => ({ lat: 59.33, lng: 18.07 }));
  goTo('07:00');
  const { absenceId } = await absences.reportAbsenceNow(account, 'sick');
  await absences.changeAbsence(account, absenceId, { reasonCode: 'child_care' });
  goTo('07:30');
  await absences.comeBack(account, absenceId, at(14, '07:30'));
  await absences.takeBackAbsence(account, leave.id);
  await absences.markDecisionSeen(account, leave.id);
  await entries.clockIn(account);
  disk.set('file:///cache/scan.jpg', 'image');
  await saveExpense(account, { fields: EXPENSE, receipt: { uri: 'file:///cache/scan.jpg' }, submit: true });
  await saveExpense(account, { id: draft.id, fields: EXPENSE, receipt: null, submit: false });
  await dropDraft(account, draft.id);
  await saveTrip(account, { ...TRIP, purpose: 'Training' }, returned.id);
  await saveTrip(account, { ...TRIP, destination: 'Umeå' });
  await account.preferences.change(() => ({
    locationConsent: 'given',
    shortcuts: [{ key: 'payslips', favourite: true }],
  }));
  await AsyncStorage.setItem(
    'timecard.appearance',
    JSON.stringify({ version: 1, value: { language: 'sv', theme: 'dark' } }),
  );
  await account.close();

  const queued = new Set(account.queue.items.get().map(({ kind }) => kind));
  expect(queued).toEqual(new Set(ACTION_KINDS.map(({ kind }) => kind)));
  const storage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sample = { storage, keychain: [...phone.keychain], files: [...disk], onServer: api.me };
  writeFileSync(`test/releases/fixtures/${version}.json`, `${JSON.stringify(sample, null, 2)}\n`);
});
