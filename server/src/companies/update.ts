import {
  chronologically,
  notFound,
  Refusal,
  type AbsenceReason,
  type CalendarDate,
  type Holiday,
  type Schedule,
} from '@timecard/domain';

import { rowSet, storeRows } from '../db/bulk';
import { isPostgres, type Database } from '../db/database';
import type { SoleWrite } from '../writes/write';
import { companyOf, type Company } from './company';
import { refuseTakenName } from './create';
import { zoneSpelling, type SettingsEdit } from './schemas';
import type { CompanyRow } from './tables';

type Change = Partial<CompanyRow>;

function updateCompany(
  db: Database,
  id: string,
  changeOf: (row: CompanyRow, trx: Database) => Change | Promise<Change>,
): Promise<Company> {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('companies')
      .set((row) => ({ version: row('version', '+', 1) }))
      .where('id', '=', id)
      .execute();
    const before = await trx
      .selectFrom('companies')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const after = { ...before, ...(await changeOf(before, trx)) };
    await storeRows(trx, [rowSet('companies', [after], ['id'])]).catch(refuseTakenName);
    return companyOf(after);
  });
}

/** Keeps everyone from recording time until the transaction ends, and refuses if anyone has. */
async function checkNoTimeRecorded(trx: Database, companyId: string, field: string): Promise<void> {
  const staff = trx.selectFrom('employees').select('id').where('companyId', '=', companyId);
  if (isPostgres(trx)) {
    // The stronger lock on the company also holds back new employees.
    await trx.selectFrom('companies').select('id').where('id', '=', companyId).forUpdate().execute();
    await staff.orderBy('id').forNoKeyUpdate().execute();
  }
  for (const table of ['clockEntries', 'periods', 'absences'] as const) {
    const found = await trx
      .selectFrom(table)
      .select('employeeId')
      .where('employeeId', 'in', staff)
      .limit(1)
      .execute();
    if (found.length === 0) continue;
    throw new Refusal(
      'time_recorded',
      {
        en: 'The time zone and the period length cannot change once time is recorded, since that would regroup it.',
        sv: 'Tidszon och periodlängd kan inte ändras när tid har registrerats, eftersom tiden då skulle grupperas om.',
      },
      { field },
    );
  }
}

export const changeSettings = (db: Database, companyId: string, edit: SettingsEdit): Promise<Company> =>
  updateCompany(db, companyId, async (row, trx) => {
    const {
      companyName = row.name,
      timeZone = row.timeZone,
      expenseCategories = row.expenseCategories,
      ...rest
    } = edit;
    const after = {
      ...row,
      ...rest,
      name: companyName.trim(),
      timeZone: zoneSpelling(timeZone)!,
      expenseCategories: [...new Set(expenseCategories)],
    };
    const regrouping = (['timeZone', 'periodLength'] as const).find((field) => after[field] !== row[field]);
    if (regrouping) await checkNoTimeRecorded(trx, companyId, regrouping);
    return after;
  });

/** Adds a reason, replaces it in its place, or brings a retired one back. */
export const setReason = (db: Database, companyId: string, reason: AbsenceReason): Promise<Company> =>
  updateCompany(db, companyId, ({ absenceReasons, retiredAbsenceReasons }) => {
    const index = absenceReasons.findIndex(({ code }) => code === reason.code);
    return {
      absenceReasons: index < 0 ? [...absenceReasons, reason] : absenceReasons.with(index, reason),
      retiredAbsenceReasons: retiredAbsenceReasons.filter(({ code }) => code !== reason.code),
    };
  });

/** Stops offering a reason. It is never deleted, since requests name it. */
export const retireReason = (db: Database, companyId: string, code: string): Promise<Company> =>
  updateCompany(db, companyId, ({ absenceReasons, retiredAbsenceReasons }) => {
    const reason = [...absenceReasons, ...retiredAbsenceReasons].find((candidate) => candidate.code === code);
    if (!reason) throw notFound();
    return {
      absenceReasons: absenceReasons.filter((other) => other !== reason),
      retiredAbsenceReasons: [...new Set([...retiredAbsenceReasons, reason])],
    };
  });

/** The list, in date order, with that day's item replaced by `item`, or else removed. */
function withItemOn<Item>(
  list: Item[],
  dateOf: (item: Item) => CalendarDate,
  date: CalendarDate,
  item?: Item,
): Item[] {
  const others = list.filter((other) => dateOf(other) !== date);
  if (!item && others.length === list.length) throw notFound();
  return [...others, ...(item ? [item] : [])].sort((a, b) => chronologically(dateOf(a), dateOf(b)));
}

const withSchedule = (schedules: Schedule[], from: CalendarDate, minutes?: number[]): Schedule[] =>
  withItemOn(schedules, (schedule) => schedule.from, from, minutes && { from, minutes });

/** Without a name, removes the holiday. */
export async function setHoliday(
  db: Database,
  companyId: string,
  date: CalendarDate,
  name?: string,
): Promise<Holiday[]> {
  const company = await updateCompany(db, companyId, ({ holidays }) => ({
    holidays: withItemOn(
      holidays,
      (holiday) => holiday.date,
      date,
      name === undefined ? undefined : { date, name },
    ),
  }));
  return company.holidays;
}

/** Without minutes, removes the schedule that begins that day. */
export async function setCompanySchedule(
  db: Database,
  companyId: string,
  from: CalendarDate,
  minutes?: number[],
): Promise<Schedule[]> {
  const company = await updateCompany(db, companyId, ({ schedules }) => ({
    schedules: withSchedule(schedules, from, minutes),
  }));
  return company.schedules;
}

/** The same, for one employee. */
export async function setOwnSchedule(
  { trx, employee }: SoleWrite,
  from: CalendarDate,
  minutes?: number[],
): Promise<Schedule[]> {
  const schedules = withSchedule(employee.schedules, from, minutes);
  await trx
    .updateTable('employees')
    .set({ schedules: JSON.stringify(schedules) })
    .where('id', '=', employee.id)
    .execute();
  return schedules;
}
