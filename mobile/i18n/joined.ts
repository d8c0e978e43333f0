/** The parts that are there, by default on one line. */
export const joined = (parts: readonly (string | false | null | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);
