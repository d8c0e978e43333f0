import type { AbsenceTables } from '../absences/tables';
import type { BearerTables } from '../auth/bearer-tables';
import type { ChangeTables } from '../changes/tables';
import type { ClockTables } from '../clock/tables';
import type { CompanyTables } from '../companies/tables';
import type { PeriodTables } from '../periods/tables';
import type { WriteTables } from '../writes/tables';

export interface Tables
  extends AbsenceTables, BearerTables, ChangeTables, ClockTables, CompanyTables, PeriodTables, WriteTables {
  migrations: { name: string };
}
