import { EXPENSE_EXPORT, TRIP_EXPORT } from '../expenses/exports';
import { ABSENCE_EXPORT } from './absence';
import type { CsvExport } from './csv';
import { TIME_EXPORT } from './time';

/** Each gets a route and a command. */
export const EXPORTS: CsvExport[] = [TIME_EXPORT, ABSENCE_EXPORT, EXPENSE_EXPORT, TRIP_EXPORT];
