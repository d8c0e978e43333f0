import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Time: { periodId?: string } | undefined;
  Absence: undefined;
  Expenses: undefined;
  Profile: undefined;
};

/** The screens that open over the tabs. Params are strings, since a browser keeps them in its address. */
export type PageParams = {
  Settings: undefined;
  Unsent: undefined;
  ScanReceipt: undefined;
  /** Without an id, a new one. */
  Expense: { expenseId?: string } | undefined;
  Trip: { tripId?: string } | undefined;
  Day: { date: string };
  Completion: { periodId: string };
  /** `forgotten` opens it with a suggested end for a shift that ran too long. */
  Entry: { date: string; entryId?: string; forgotten?: 'yes' };
  AbsenceDetail: { absenceId: string };
  AbsenceForm: { absenceId?: string; date?: string } | undefined;
  PersonalDetails: undefined;
  ContactDetails: undefined;
  Address: undefined;
  SalaryPayment: undefined;
  TradeUnion: undefined;
  Children: undefined;
  NextOfKin: undefined;
  WorkInformation: undefined;
  Deletion: undefined;
  Payslips: undefined;
  Payslip: { payslipId: string };
  ArrangeShortcuts: undefined;
};

export type StackParams = PageParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type Navigation = NativeStackNavigationProp<StackParams>;

/** What a tab or a page is given. */
export interface RouteProps<Name extends keyof (PageParams & TabParams)> {
  navigation: Navigation;
  route: RouteProp<PageParams & TabParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
