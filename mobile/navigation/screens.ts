import type { ComponentType } from 'react';

import { AbsenceDetailScreen } from '@/screens/absence/absence-detail-screen';
import { AbsenceFormScreen } from '@/screens/absence/absence-form-screen';
import { AbsenceScreen } from '@/screens/absence/absence-screen';
import { ExpenseScreen, ScanReceiptScreen } from '@/screens/expenses/expense-screen';
import { ExpensesScreen } from '@/screens/expenses/expenses-screen';
import { TripScreen } from '@/screens/expenses/trip-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { AddressScreen } from '@/screens/profile/address-screen';
import { ContactScreen } from '@/screens/profile/contact-screen';
import { DeletionScreen } from '@/screens/profile/deletion-screen';
import { ChildrenScreen, NextOfKinScreen } from '@/screens/profile/family-screens';
import { PayslipScreen } from '@/screens/profile/payslip-screen';
import { PayslipsScreen } from '@/screens/profile/payslips-screen';
import { PersonalScreen } from '@/screens/profile/personal-screen';
import { ProfileScreen } from '@/screens/profile/profile-screen';
import { SalaryScreen } from '@/screens/profile/salary-screen';
import { UnionScreen } from '@/screens/profile/union-screen';
import { WorkScreen } from '@/screens/profile/work-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { ArrangeShortcutsScreen } from '@/screens/shortcuts/arrange-screen';
import { CompletionScreen } from '@/screens/time/completion-screen';
import { DayScreen } from '@/screens/time/day-screen';
import { EntryScreen } from '@/screens/time/entry-screen';
import { TimeScreen } from '@/screens/time/time-screen';
import { UnsentScreen } from '@/screens/unsent/unsent-screen';

import type { PageParams, RouteProps, TabParams } from './routes';

interface Destination<Name extends keyof (PageParams & TabParams)> {
  /** Its address under /app/ in a browser. */
  path: string;
  /** Metro inlines imports, so a screen's code first runs when this is called. */
  load: () => ComponentType<RouteProps<Name>>;
}

export const TABS: { [Name in keyof TabParams]: Destination<Name> } = {
  Home: { path: '', load: () => HomeScreen },
  Time: { path: 'time', load: () => TimeScreen },
  Absence: { path: 'absence', load: () => AbsenceScreen },
  Expenses: { path: 'expenses', load: () => ExpensesScreen },
  Profile: { path: 'profile', load: () => ProfileScreen },
};

export const PAGES: { [Name in keyof PageParams]: Destination<Name> } = {
  Settings: { path: 'settings', load: () => SettingsScreen },
  Unsent: { path: 'unsent', load: () => UnsentScreen },
  Day: { path: 'time/day/:date', load: () => DayScreen },
  Entry: { path: 'time/day/:date/entry', load: () => EntryScreen },
  Completion: { path: 'time/complete/:periodId', load: () => CompletionScreen },
  AbsenceDetail: { path: 'absence/request/:absenceId', load: () => AbsenceDetailScreen },
  AbsenceForm: { path: 'absence/form', load: () => AbsenceFormScreen },
  ScanReceipt: { path: 'expenses/scan', load: () => ScanReceiptScreen },
  Expense: { path: 'expenses/expense', load: () => ExpenseScreen },
  Trip: { path: 'expenses/trip', load: () => TripScreen },
  PersonalDetails: { path: 'profile/personal', load: () => PersonalScreen },
  ContactDetails: { path: 'profile/contact', load: () => ContactScreen },
  Address: { path: 'profile/address', load: () => AddressScreen },
  SalaryPayment: { path: 'profile/salary', load: () => SalaryScreen },
  TradeUnion: { path: 'profile/union', load: () => UnionScreen },
  Children: { path: 'profile/children', load: () => ChildrenScreen },
  NextOfKin: { path: 'profile/next-of-kin', load: () => NextOfKinScreen },
  WorkInformation: { path: 'profile/work', load: () => WorkScreen },
  Deletion: { path: 'profile/deletion', load: () => DeletionScreen },
  Payslips: { path: 'payslips', load: () => PayslipsScreen },
  Payslip: { path: 'payslips/:payslipId', load: () => PayslipScreen },
  ArrangeShortcuts: { path: 'shortcuts', load: () => ArrangeShortcutsScreen },
};
