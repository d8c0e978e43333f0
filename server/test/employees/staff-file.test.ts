import { expect, test } from 'vitest';

import { readStaffFile } from '../../src/employees/staff-file/read';

const HEADER = 'employeeNumber,firstName,lastName,workEmail,employmentStart,department';
const ROW = '0042,Åsa,Lindkvist,asa@example.com,2026-09-14,"Vård, natt"';
const ASA = {
  employeeNumber: '0042',
  firstName: 'Åsa',
  lastName: 'Lindkvist',
  workEmail: 'asa@example.com',
  employmentStart: '2026-09-14',
  department: 'Vård, natt',
};

const read = (text, options = {}) => readStaffFile(Buffer.from(text), options);
const separatedBy = (separator) =>
  `${Object.keys(ASA).join(separator)}\r\n${Object.values(ASA).join(separator)}\r\n`;
const withDates = (...dates) =>
  [HEADER, ...dates.map((date) => ROW.replace('2026-09-14', `"${date}"`))].join('\n');
const startsIn = ({ rows }) => rows.map(({ values }) => values.employmentStart);

test.each([
  ['commas', `${HEADER}\n${ROW}`],
  ['semicolons, a BOM and CRLF', `\ufeff${separatedBy(';')}`],
  ['tabs', separatedBy('\t')],
  ['carriage returns alone', `${HEADER}\r${ROW}\r`],
  [
    'headings in any case and spacing',
    `Employee Number, FIRST_NAME,last-name,Work e-mail,"employment start",Department\n${ROW}`,
  ],
  ['a title above the header', `sep=;\nThe "new staff, 2026\n\n${separatedBy(';')}`],
  ['empty rows and columns', `\n${HEADER},,\n,,,,,,,\n\n${ROW},,\n  \n`],
  ['a repeated header', `${HEADER}\n${HEADER}\n${ROW}`],
  ['zeros kept by a formula', `${HEADER}\n${ROW.replace('0042', '="0042"')}`],
  ['zeros kept by an apostrophe', `${HEADER}\n'${ROW}`],
  [
    'pasted spaces and split letters',
    `${HEADER}\n${ROW.replace('asa@', '\u00a0\u200basa@').normalize('NFD')}`,
  ],
])('a file with %s gives the same employee', (_, text) => {
  expect(read(text)).toMatchObject({ rows: [{ values: ASA }], faults: [], ignoredColumns: [] });
});

test.each([
  '2026/9/14',
  '20260914',
  '2026-09-14 00:00:00',
  '14.09.2026',
  '14/9/2026',
  '9/14/2026 12:00 AM',
  '14-Sep-2026',
  '14 sept. 2026',
  'September 14th, 2026',
])('the date %s is 14 September', (date) => {
  expect(startsIn(read(withDates(date)))).toEqual(['2026-09-14']);
});

test("an ambiguous date gets a message, unless the file's other dates or an option settle it", () => {
  expect(read(withDates('01/02/2026')).faults).toEqual([
    { row: 2, field: 'employmentStart', message: expect.stringContaining('2026-02-01 or 2026-01-02') },
  ]);
  expect(startsIn(read(withDates('01/02/2026', '25/03/2026')))).toEqual(['2026-02-01', '2026-03-25']);
  expect(startsIn(read(withDates('01/02/2026'), { dateOrder: 'mdy' }))).toEqual(['2026-01-02']);
  expect(read(withDates('01/02/2026', '25/03/2026', '03/25/2026')).faults).toMatchObject([{ row: 2 }]);
  expect(read(withDates('14/09/26', '46279')).faults).toMatchObject([{ row: 2 }, { row: 3 }]);
});

test('dates prove the order only for those with the same separator', () => {
  expect(startsIn(read(withDates('3/25/2026', '1/2/2026', '01.02.2026')))).toEqual([
    '2026-03-25',
    '2026-01-02',
    '2026-02-01',
  ]);
  expect(read(withDates('25.03.2026', '1/2/2026')).faults).toMatchObject([{ row: 3 }]);
});

test('another encoding is refused with the cause, and read when it is named', () => {
  const text = `${HEADER}\n${ROW}`;
  const windows = Buffer.from(text.replace('Lindkvist', '\x8aimi\x9a'), 'latin1');
  const utf16 = Buffer.from(`\ufeff${text}`, 'utf16le');
  for (const bytes of [windows, utf16, Buffer.from(HEADER, 'utf16le')]) {
    expect(() => readStaffFile(bytes)).toThrow(/not UTF-8 text.*--encoding/);
  }
  expect(readStaffFile(windows, { encoding: 'windows-1252' }).rows[0].values).toEqual({
    ...ASA,
    lastName: 'Šimiš',
  });
  expect(readStaffFile(utf16, { encoding: 'utf-16' }).rows[0].values).toEqual(ASA);
});

test('damaged rows are named as the spreadsheet numbers them', () => {
  const lines = [
    'Staff',
    HEADER,
    '',
    ROW.replaceAll('"', ''),
    ROW.replace('0042', '1.98E+11'),
    ROW.slice(0, -1),
    `${ROW.split('"')[0]}Lager"`,
  ];
  expect(read(lines.join('\r\n')).faults).toEqual([
    { row: 4, message: expect.stringContaining('more cells than the header') },
    { row: 5, field: 'employeeNumber', message: expect.stringContaining('rounded') },
    { row: 6, field: 'department', message: expect.stringContaining('stray quotation mark') },
  ]);
});

test.each([
  ['', 'no header row'],
  ['employeeNumber,firstName\n1,Åsa', 'lacks: lastName, workEmail, employmentStart'],
  [`${HEADER},First name`, 'firstName twice'],
  [`${HEADER}\n${ROW.slice(0, -1)}`, 'after row 1 has a quotation mark'],
])('the file %j is refused whole', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});
