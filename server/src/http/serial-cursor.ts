import { badCursor, cursorOf, type PageQuery } from './paging';

/** The row number that the last page ended on, for a list ordered by one. */
export function serialCursorOf(query: PageQuery): number | undefined {
  const [last] = cursorOf(query, 1) ?? [];
  if (last !== undefined && !/^\d{1,15}$/.test(last)) throw badCursor();
  return last === undefined ? undefined : Number(last);
}
