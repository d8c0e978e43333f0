import { capitalised, dayOfMonth, monthName, weekdayName } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Screen } from '@/components';
import { useAccount, usePerson } from '@/features/session/context';
import { RecordsProvider } from '@/features/session/records';
import { useToday } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

import { HomeAbsence } from '../absence/home-absence';
import { ShortcutGrid } from '../shortcuts/shortcut-grid';
import { ClockCard } from './clock-card';
import { LocationDenied, LocationQuestion } from './location-notices';
import { LongShiftPrompts, RefusedClockIn, WrongClockNotice } from './shift-prompts';
import { TodoList } from './todo-list';

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactNode {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  const { queries, sendNow } = useAccount();
  return (
    <Screen
      title={t('home.greeting', { name: usePerson()?.firstName })}
      subtitle={`${capitalised(weekdayName(today, language))} ${dayOfMonth(today)} ${monthName(today, language)}`}
      actions={[
        { icon: 'settings', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
      ]}
      onRefresh={() => Promise.all([sendNow(), queries.invalidateQueries()])}
    >
      <ClockCard />
      <RefusedClockIn />
      <LongShiftPrompts />
      <HomeAbsence />
      <WrongClockNotice />
      <LocationDenied />
      <LocationQuestion />
      {/* Clocking changes no to-do, so it need not wait for them. */}
      <RecordsProvider inSight={false}>
        <TodoList />
      </RecordsProvider>
      <ShortcutGrid />
    </Screen>
  );
}
