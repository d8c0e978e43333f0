import type { Command } from 'commander';

import { absenceCommands } from '../absences/commands';
import { accessCommands } from '../auth/commands';
import { changeCommands } from '../changes/commands';
import { entryCommands } from '../clock/commands';
import { companyCommands, reasonCommands } from '../companies/commands';
import { scheduleCommands, holidayCommands } from '../companies/schedule-commands';
import { deletionCommands } from '../deletion/commands';
import { demoCommands } from '../demo/commands';
import { employeeCommands } from '../employees/commands';
import { exportCommands } from '../exports/commands';
import { expenseCommands } from '../expenses/commands';
import { operationCommands } from '../operation/commands';
import { payslipCommands } from '../payslips/commands';
import { periodCommands } from '../periods/commands';
import { profileCommands } from '../profile/commands';

/** Each file imports its heavy modules inside its actions, so that every other command starts fast. */
// prettier-ignore
export const COMMANDS: ((program: Command) => void)[] = [
  demoCommands,
  operationCommands,
  employeeCommands,
  accessCommands,
  companyCommands,
  reasonCommands,
  scheduleCommands,
  holidayCommands,
  periodCommands,
  entryCommands,
  absenceCommands,
  exportCommands,
  changeCommands,
  expenseCommands,
  payslipCommands,
  profileCommands,
  deletionCommands,
];
