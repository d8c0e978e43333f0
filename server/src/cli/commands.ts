import type { Command } from 'commander';

/** Each file imports its heavy modules inside its actions, so that every other command starts fast. */
// prettier-ignore
export const COMMANDS: ((program: Command) => void)[] = [
];
