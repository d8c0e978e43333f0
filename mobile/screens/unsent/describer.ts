import type { Calendar, Language } from '@timecard/domain';

import type { IconName } from '@/components';
import type { QueueItem } from '@/features/queue/item';
import type { Account } from '@/features/session/account';
import type { Translate } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

export interface Description {
  icon: IconName;
  /** What was done, such as "Clock in". */
  title: string;
  /** To what, such as "14 Sep 08:00". */
  detail?: string;
  /** Opens the form in which it is corrected, if it has failed. */
  correct?: () => void;
}

export interface DescriberContext {
  t: Translate;
  language: Language;
  calendar: Calendar;
  account: Account;
  navigation: Navigation;
}

/** Says what an area's queued actions are, and returns nothing for those of other areas. */
export type Describer = (item: QueueItem, context: DescriberContext) => Description | undefined;
