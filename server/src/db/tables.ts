import type { AbsenceTables } from '../absences/tables';
import type { BearerTables } from '../auth/bearer-tables';
import type { SignInTables } from '../auth/tables';
import type { ChangeTables } from '../changes/tables';
import type { ClockTables } from '../clock/tables';
import type { CompanyTables } from '../companies/tables';
import type { ExpenseTables } from '../expenses/tables';
import type { FileTables } from '../files/tables';
import type { PeriodTables } from '../periods/tables';
import type { ProfileTables } from '../profile/tables';
import type { WriteTables } from '../writes/tables';

export interface Tables
  extends
    AbsenceTables,
    BearerTables,
    ChangeTables,
    ClockTables,
    CompanyTables,
    ExpenseTables,
    FileTables,
    PeriodTables,
    ProfileTables,
    SignInTables,
    WriteTables {
  migrations: { name: string };
}
