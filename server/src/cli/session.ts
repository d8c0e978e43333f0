import { companyOf, type Company } from '../companies/company';
import type { Database } from '../db/database';
import type { Services } from '../services';

export interface CompanyOption {
  company?: string;
}

/** Opens the storage that the environment names, for as long as the work takes. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const { openDatabase, storageOf } = await import('../db/storage');
  const { createServices } = await import('../services');
  const db = await openDatabase(storageOf(process.env));
  try {
    await work(createServices(db));
  } finally {
    await db.destroy();
  }
}

async function chosenCompany(db: Database, typed: string | undefined): Promise<Company> {
  const rows = await db.selectFrom('companies').selectAll().orderBy('name').execute();
  if (rows.length === 0) {
    throw new Error(
      'This storage has no company. Run "timecard company create", or check TIMECARD_DATA_DIR and DATABASE_URL.',
    );
  }
  const wanted = typed?.trim().toLowerCase();
  const matches = rows.filter(
    ({ id, name }) => wanted === undefined || [id, name.toLowerCase()].includes(wanted),
  );
  if (matches.length === 1) return companyOf(matches[0]!);
  const choices = rows.map(({ id, name }) => `  ${name} (${id})`).join('\n');
  const problem = matches.length === 0 ? `There is no company "${typed}".` : 'There are several companies.';
  throw new Error(`${problem} Choose one with --company:\n${choices}`);
}

export const withCompany = (
  options: CompanyOption,
  work: (services: Services, company: Company) => Promise<void>,
): Promise<void> =>
  withServices(async (services) => work(services, await chosenCompany(services.db, options.company)));
