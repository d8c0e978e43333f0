import { fireEvent, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { writePdfCopy } from '@/services/pdf-copies';

import { goOffline, goOnline, openApp, pass, startApi } from '../support/app';
import { press } from '../support/fields';
import { disk, filesIn } from '../support/file-system';
import { openProfile, storedOnPhone } from './support';

jest.mock('react-native-pdf', () => ({ default: 'Pdf' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const PDF = '%PDF-1.7 August %%EOF';

const textAt = (uri) => Buffer.from(disk.get(uri)).toString();
const viewer = () => screen.UNSAFE_getByType('Pdf');

let api;
beforeEach(() => {
  api = startApi();
  api.seed('HR /payslips', {
    payDate: '2026-08-25',
    periodLabel: 'August 2026',
    netAmount: '27450.50',
    pdf: PDF,
  });
});

async function openPayslip() {
  await openApp();
  await openProfile('Payslips');
  expect(screen.getByText('27,450.50 SEK')).toBeOnTheScreen();
  await press(/^August 2026/);
  await pass(100);
}

test('a payslip opens from a local copy with certificate checks on, is shared, and leaves nothing behind', async () => {
  await openPayslip();
  const { source, trustAllCerts } = viewer().props;
  expect(trustAllCerts).toBe(false);
  expect(textAt(source.uri)).toBe(PDF);

  await press('Share');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/payslip-2026-08-25\.pdf$/);
  expect([textAt(uri), mimeType]).toEqual([PDF, 'application/pdf']);

  await press('Back');
  expect(filesIn('cache')).toEqual([]);
  expect(await storedOnPhone()).not.toMatch(/August|27450/);
});

test('a copy that a killed app left is removed at the next start', async () => {
  writePdfCopy({ name: 'left', bytes: new Uint8Array(1) });
  expect(filesIn('cache')).toHaveLength(1);
  await openApp();
  expect(filesIn('cache')).toEqual([]);
});

test('a download goes to the chosen folder without replacing a file, and closing the picker is no error', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  await openPayslip();
  await press('Download');
  expect(screen.queryByText(/saved/)).toBeNull();
  await press('Download');
  await press('Download');
  expect(filesIn('chosen')).toEqual([
    'file:///chosen/payslip-2026-08-25.pdf',
    'file:///chosen/payslip-2026-08-25-2.pdf',
  ]);
  expect(filesIn('chosen').map(textAt)).toEqual([PDF, PDF]);
});

test('where the viewer fails, sharing is still offered', async () => {
  await openPayslip();
  fireEvent(viewer(), 'error', new Error('Password required'));
  expect(screen.getByText('The payslip cannot be shown here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test("a missing file gives the server's message, and a captive portal's page is not taken for the PDF", async () => {
  const [file] = api.me.files.splice(0);
  await openPayslip();
  expect(screen.getByText('There is no such record.')).toBeOnTheScreen();
  api.me.files.push({ ...file, type: 'text/html' });
  await press('Try again');
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
});

test('the list needs a connection, and says when it is empty', async () => {
  api.me.payslips = [];
  await openApp();
  await goOffline(api);
  await press('Payslips');
  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  await goOnline(api);
  expect(screen.getByText('No payslips yet')).toBeOnTheScreen();
});
