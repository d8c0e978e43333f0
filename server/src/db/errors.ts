/** The database could not be reached, or could not take the work. Trying again later may succeed. */
export class DatabaseAway extends Error {
  constructor(cause: Error) {
    super(`The database is not available: ${cause.message || codeOf(cause)}`, { cause });
  }
}

export const codeOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code ?? '');

export const isUniqueViolation = (error: unknown): boolean =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(codeOf(error));
