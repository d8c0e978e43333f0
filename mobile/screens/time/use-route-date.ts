import { earliest, isCalendarDate, latest, periodOf, type CalendarDate } from '@timecard/domain';

import { useSettings } from '@/features/settings/hooks';
import { useToday } from '@/features/time/hooks';

/** The nearest day that has a report, since a browser's address can name any day or none. */
export function useRouteDate(param: string | undefined): CalendarDate {
  const today = useToday();
  const { employmentStart, periodLength } = useSettings();
  const date = param !== undefined && isCalendarDate(param) ? param : today;
  return earliest(latest(date, employmentStart), periodOf(today, periodLength).end);
}
