import { sql } from 'kysely';

/** The least that passes for a PDF, with words to tell one from another. */
export const pdfSaying = (words: string) => Buffer.from(`%PDF-1.7\n${words}\n%%EOF\n`);

export const payslipWith = (fields = {}, pdf: Buffer = pdfSaying('August')) => ({
  payDate: '2026-08-25',
  periodLabel: 'August 2026',
  netAmount: '27450.5',
  pdf: pdf.toString('base64'),
  ...fields,
});

/** Every row of every table as text, by table. */
export async function everyRow(db): Promise<Record<string, string[]>> {
  const tables = process.env.TEST_DATABASE_URL
    ? sql`select table_name as name from information_schema.tables where table_schema = current_schema()`
    : sql`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`;
  const readable = (_name, value) =>
    value?.type === 'Buffer' ? Buffer.from(value.data).toString('latin1') : value;
  const dump = {};
  for (const { name } of (await tables.execute(db)).rows) {
    const rows = await db.selectFrom(name).selectAll().execute();
    dump[name] = rows.map((row) => JSON.stringify(row, readable)).sort();
  }
  return dump;
}

/** The tables in which some row holds the text. */
export const tablesWith = (dump: Record<string, string[]>, text: string) =>
  Object.keys(dump)
    .filter((table) => dump[table].some((row) => row.includes(text)))
    .sort();
