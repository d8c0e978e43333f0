import { addMinutes, isEditableAbsence, openAbsenceOf } from '@timecard/domain';
import sharp from 'sharp';

import {
  changeAbsence,
  comeBack,
  reportAbsenceNow,
  requestAbsence,
  takeBackAbsence,
} from '@/features/absence/absence-actions';
import { saveExpense, saveTrip } from '@/features/expenses/claim-actions';
import { addEntry, changeEntry, clockIn, clockOut, dropEntry } from '@/features/time/clock-actions';

const entryStarted = (inAt) => ({
  kinds: ['entry.start'],
  announced: ['clocked_in', 'added'],
  values: { inAt },
});
const entryClosed = (recordId, outAt) => ({
  recordId,
  kinds: ['entry.close', 'entry.start'],
  announced: ['clocked_out', 'added'],
  values: { outAt },
});
const absenceMade = (fromAt) => ({ kinds: ['absence.create'], announced: ['submitted'], values: { fromAt } });

const blank = sharp({ create: { width: 60, height: 90, channels: 3, background: 'white' } });
const SCAN = `data:image/jpeg;base64,${(await blank.jpeg().toBuffer()).toString('base64')}`;

const position = async () => ({ lat: 59.33, lng: 18.07 });

/** Failed records draw the eye, so they are chosen more often. */
const pickFrom = (records, dice) =>
  (dice.chance(60) && dice.oneOf(records.filter(({ syncState }) => syncState === 'failed'))) ||
  dice.oneOf(records);

/**
 * What an employee can do, through the same functions that the screens call. Each gives `run`, the
 * deeds that it amounts to, and the stuck items that it `replaces`; or nothing if it isn't on offer.
 */
export const DEEDS = {
  tap({ account, book, now, dice }) {
    const locate = dice.chance(30) ? position : undefined;
    const id = book.openEntry?.id;
    return id
      ? { run: () => clockOut(account, id, locate), deeds: [entryClosed(id, now)] }
      : { run: () => clockIn(account, locate), deeds: [entryStarted(now)] };
  },

  addEntry({ account, now, dice }) {
    const inAt = addMinutes(now, -dice.between(100, 6000));
    const values = { inAt, outAt: addMinutes(inAt, dice.between(1, 90)), comment: '' };
    return { run: () => addEntry(account, values), deeds: [entryStarted(inAt)] };
  },

  editEntry({ account, book, now, dice }) {
    const entry = pickFrom(book.entries.slice(-30), dice);
    if (!entry) return;
    const comment = `Edited ${now}`;
    const inAt = dice.chance(50) ? addMinutes(entry.inAt, dice.between(-20, 20)) : undefined;
    const kinds = ['entry.edit', 'entry.start'];
    const replaces = account.queue.stuckOn(entry.id);
    const announced = replaces.some(({ kind }) => kind === 'entry.start')
      ? ['clocked_in', 'added']
      : ['edited'];
    // A correction must carry on the end that it replaces and does not change.
    const outAt = replaces.findLast(({ input }) => input?.outAt)?.input.outAt;
    const change = { comment, ...(inAt && { inAt }) };
    return {
      run: () => changeEntry(account, entry.id, change),
      deeds: [{ recordId: entry.id, kinds, announced, values: { ...change, ...(outAt && { outAt }) } }],
      replaces,
      carriesOn: true,
    };
  },

  deleteEntry({ account, book, dice }) {
    const entry = pickFrom(book.entries.slice(-30), dice);
    if (!entry) return;
    const replaces = account.queue.stuckOn(entry.id);
    const neverStored = replaces.some(({ kind }) => kind === 'entry.start');
    const deed = { recordId: entry.id, kinds: ['entry.delete'], announced: ['deleted'], values: {} };
    return { run: () => dropEntry(account, entry.id), deeds: neverStored ? [] : [deed], replaces };
  },

  reportSick({ account, book, now }) {
    const out = book.openEntry ? [entryClosed(book.openEntry.id, now)] : [];
    return { run: () => reportAbsenceNow(account, 'sick'), deeds: [...out, absenceMade(now)] };
  },

  bookLeave({ account, now, dice }) {
    const fromAt = addMinutes(now, dice.between(60, 20_000));
    const request = { reasonCode: 'holiday', fromAt, toAt: addMinutes(fromAt, dice.between(60, 600)) };
    return { run: () => requestAbsence(account, request), deeds: [absenceMade(fromAt)] };
  },

  editAbsence({ account, book, now, dice }) {
    const absence = pickFrom(book.absences.filter(isEditableAbsence), dice);
    if (!absence) return;
    const comment = `Edited ${now}`;
    const kinds = ['absence.edit', 'absence.create'];
    return {
      run: () => changeAbsence(account, absence.id, { comment }),
      deeds: [{ recordId: absence.id, kinds, announced: ['edited', 'submitted'], values: { comment } }],
      replaces: account.queue.stuckOn(absence.id),
      carriesOn: true,
    };
  },

  comeBack({ account, book, now }) {
    const open = openAbsenceOf(book.counted.absences);
    if (!open) return;
    return {
      run: () => comeBack(account, open.id, now),
      deeds: [{ recordId: open.id, kinds: ['absence.return'], announced: ['ended'], values: { toAt: now } }],
      replaces: account.queue.stuckOn(open.id).filter(({ kind }) => kind === 'absence.return'),
    };
  },

  withdraw({ account, book, dice }) {
    const absence = pickFrom(book.absences.filter(isEditableAbsence), dice);
    if (!absence) return;
    const replaces = account.queue.stuckOn(absence.id);
    const neverStored = replaces.some(({ kind }) => kind === 'absence.create');
    const deed = { recordId: absence.id, kinds: ['absence.withdraw'], announced: ['withdrawn'], values: {} };
    return { run: () => takeBackAbsence(account, absence.id), deeds: neverStored ? [] : [deed], replaces };
  },

  fileExpense({ account, now }) {
    const merchant = `Shop ${now}`;
    const fields = {
      date: '2026-09-01',
      merchant,
      amount: '120.00',
      vatAmount: '24.00',
      currency: 'SEK',
      category: 'meals',
      description: '',
    };
    return {
      run: () => saveExpense(account, { fields, receipt: { uri: SCAN }, submit: true }),
      deeds: [{ kinds: ['expense.create'], announced: ['submitted'], values: { merchant } }],
    };
  },

  fileTrip({ account, now }) {
    const fields = {
      departAt: addMinutes(now, -300),
      returnAt: now,
      destination: 'Lund',
      country: 'SE',
      purpose: '',
    };
    return {
      run: () => saveTrip(account, fields),
      deeds: [{ kinds: ['trip.create'], announced: ['submitted'], values: { returnAt: now } }],
    };
  },

  sendAgain({ account, dice }) {
    const item = dice.oneOf(account.queue.items.get().filter(({ refusal }) => refusal));
    return item && { run: () => account.queue.sendAgain(item), deeds: [] };
  },

  discard({ account }) {
    const item = account.queue.items.get().find(({ refusal }) => refusal);
    return (
      item && {
        run: () => account.queue.discard(item),
        deeds: [],
        replaces: account.queue.discardedWith(item),
      }
    );
  },
};

export const DEED_WEIGHTS = {
  tap: 24,
  addEntry: 3,
  editEntry: 4,
  deleteEntry: 1,
  reportSick: 1,
  bookLeave: 1,
  editAbsence: 1,
  comeBack: 4,
  withdraw: 1,
  fileExpense: 1,
  fileTrip: 1,
  sendAgain: 2,
  discard: 3,
};
