import type { Command } from 'commander';

export interface Help {
  /** The name with its arguments, such as `approve <employee> <period>`. */
  usage: string;
  description: string;
  /** What follows `timecard`. */
  example: string;
}

export const addCommand = (parent: Command, { usage, description, example }: Help): Command =>
  parent.command(usage).description(description).addHelpText('after', `\nExample:\n  timecard ${example}`);

/** A command that works on one company. Run its action through `withCompany`. */
export const addCompanyCommand = (parent: Command, help: Help): Command =>
  addCommand(parent, help).option('--company <name>', 'the name or id, where there are several companies');

const GROUPS = {
  employees: ['Import, invite and manage employees', 'employees import staff.csv'],
} as const;

/** A group of commands that several files add to. */
export function sharedGroup(program: Command, usage: keyof typeof GROUPS): Command {
  const [description, example] = GROUPS[usage];
  return (
    program.commands.find((command) => command.name() === usage) ??
    addCommand(program, { usage, description, example })
  );
}
