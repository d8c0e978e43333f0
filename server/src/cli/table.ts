type Cell = string | number | boolean | null | undefined;

/** People's own text must not move the cursor or break a row. */
export const printable = (text: string): string => text.replace(/\p{Cc}+/gu, ' ');

const shown = (cell: Cell): string =>
  typeof cell === 'boolean' ? (cell ? 'yes' : 'no') : printable(String(cell ?? ''));

/** Prints rows under their keys as headings, or the sentence `whenEmpty`. */
export function printTable(rows: readonly Record<string, Cell>[], whenEmpty: string): void {
  if (!rows[0]) return console.log(whenEmpty);
  const headings = Object.keys(rows[0]);
  const lines = [headings, ...rows.map((row) => headings.map((heading) => shown(row[heading])))];
  const widths = headings.map((_, column) =>
    lines.reduce((width, line) => Math.max(width, line[column]!.length), 0),
  );
  const padded = (line: string[]): string =>
    line.map((cell, column) => cell.padEnd(widths[column]!)).join('  ');
  console.log(lines.map((line) => padded(line).trimEnd()).join('\n'));
}
