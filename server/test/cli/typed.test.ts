import { Calendar, offsetChangesOf } from '@timecard/domain';
import { Command } from 'commander';
import { expect, test } from 'vitest';

import { COMMANDS } from '../../src/cli/commands';
import { typedDate, typedDays, typedHours, typedInstant } from '../../src/cli/typed';

test('dates are read as people type them, and never guessed', () => {
  for (const typed of ['2026-09-14', ' 2026/9/14', '20260914', '14.9.2026', '14/09/2026', '14 Sep 2026']) {
    expect(typedDate(typed)).toBe('2026-09-14');
  }
  expect(typedDays('2026-2')).toEqual({ start: '2026-02-01', end: '2026-02-28' });
  expect(() => typedDate('03/04/2026')).toThrow('2026-04-03 or 2026-03-04');
  expect(() => typedDate('2026-02-30')).toThrow('real date');
  expect(() => typedDays('2026-13')).toThrow('real date');
});

test("times are on the company's clocks, unless they have an offset", () => {
  const calendar = new Calendar(offsetChangesOf('Europe/Stockholm'));

  expect(typedInstant('2026-09-14 8.05', calendar)).toBe('2026-09-14T06:05:00.000Z');
  expect(typedInstant('2026-10-25T02:30+01:00', calendar)).toBe('2026-10-25T01:30:00.000Z');
  expect(() => typedInstant('2026-10-25 02:30', calendar)).toThrow('came twice');
  expect(() => typedInstant('16:30', calendar)).toThrow('a date and a time');
});

test('hours are read as a fraction or with minutes, and 7.30 as neither', () => {
  expect(['8', '8h', '7.5', '7,75', '7:40', '7h30', '0'].map(typedHours)).toEqual([
    480, 480, 450, 465, 460, 450, 0,
  ]);
  expect(() => typedHours('7.30')).toThrow('7:30');
  expect(() => typedHours('480')).toThrow('not a number of hours');
});

test('every command has a description and an example of itself in its help', () => {
  const program = new Command('timecard');
  for (const addCommands of COMMANDS) addCommands(program);

  for (const command of program.commands.flatMap((group) => [group, ...group.commands])) {
    let help = '';
    command.configureOutput({ writeOut: (text) => (help += text) }).outputHelp();
    expect(command.description()).not.toBe('');
    expect(help).toMatch(new RegExp(`Example:\\n.*timecard (\\S+ )?${command.name()}`));
  }
});
