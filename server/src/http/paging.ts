import { checked, invalidInput, text, type Page } from '@timecard/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { object } from 'yup';

const DEFAULT_LIMIT = 100;
const MAX_LIMIT = 1000;

/** Extend it with `.shape({...})` for a list's own filters. */
export const pageQuery = object({
  cursor: text(1000),
  limit: checked(
    'limit',
    {
      en: `Must be a whole number from 1 to ${MAX_LIMIT}.`,
      sv: `Måste vara ett heltal från 1 till ${MAX_LIMIT}.`,
    },
    (value) => /^\d+$/.test(value) && Number(value) >= 1 && Number(value) <= MAX_LIMIT,
  ),
});

export interface PageQuery {
  cursor?: string;
  limit?: string;
}

export const limitOf = ({ limit }: PageQuery, byDefault: number = DEFAULT_LIMIT): number =>
  limit === undefined ? byDefault : Number(limit);

export const badCursor = (): Error =>
  invalidInput(
    { en: 'Must be a nextCursor from this list.', sv: 'Måste vara en nextCursor från den här listan.' },
    'cursor',
  );

/** The sort values of the row that the last page ended on. */
export function cursorOf({ cursor }: PageQuery, length: number): string[] | undefined {
  if (!cursor) return undefined;
  const values = Buffer.from(cursor, 'base64url').toString().split('\0');
  if (values.length !== length || cursorAt(values) !== cursor) throw badCursor();
  return values;
}

const cursorAt = (values: string[]): string => Buffer.from(values.join('\0')).toString('base64url');

/** A page from up to `limit + 1` rows, where the extra one shows that more follow. */
export function pageOf<Row>(rows: Row[], limit: number, sortValuesOf: (row: Row) => string[]): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? cursorAt(sortValuesOf(items.at(-1)!)) : null };
}

/** One page of a query, sorted by text columns that it selects and that tell all its rows apart. */
export async function sortedPage<Schema, Table extends keyof Schema, Row>(
  list: SelectQueryBuilder<Schema, Table, Row>,
  query: PageQuery,
  columns: string[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const limit = limitOf(query);
  const last = cursorOf(query, columns.length);
  const sorted = columns.map((column) => sql.ref(column));
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = last ? list.where(sql<SqlBool>`(${sql.join(sorted)}) ${beyond} (${sql.join(last)})`) : list;
  const rows = await sorted
    .reduce((all, column) => all.orderBy(column, direction), rest)
    .limit(limit + 1)
    .execute();
  const names = columns.map((column) => column.split('.').pop() as keyof Row);
  return pageOf(rows as Row[], limit, (row) => names.map((name) => String(row[name])));
}

/** The row number that the last page ended on, for a list ordered by one. */
export function serialCursorOf(query: PageQuery): number | undefined {
  const [last] = cursorOf(query, 1) ?? [];
  if (last !== undefined && !/^\d{1,15}$/.test(last)) throw badCursor();
  return last === undefined ? undefined : Number(last);
}

/** A list short enough to need no paging. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** Every item of a paged list. */
export async function allPages<Item>(list: (query: PageQuery) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit: `${MAX_LIMIT}` });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
