import { useNavigation } from '@react-navigation/native';
import { formatDay, formatPeriod } from '@timecard/domain';

import { useDuePeriods, useToday } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import type { Navigation } from '@/navigation/routes';

import type { Todo } from './todo';

export function useReportTodos(): Todo[] {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  const navigation = useNavigation<Navigation>();
  return (useDuePeriods().data ?? []).map((report): Todo => {
    const words = { period: formatPeriod(report, language), date: formatDay(report.dueDate, language) };
    const todo = {
      key: `report ${report.id}`,
      onPress: () => navigation.navigate('Tabs', { screen: 'Time', params: { periodId: report.id } }),
    };
    if (report.status === 'reopened') {
      const detail = joined([words.period, report.note]);
      return { ...todo, icon: 'unlock', tone: 'warning', title: t('home.reportReopened'), detail };
    }
    return report.dueDate < today
      ? {
          ...todo,
          icon: 'alert',
          tone: 'danger',
          title: t('home.reportOverdue'),
          detail: t('home.wasDue', words),
        }
      : {
          ...todo,
          icon: 'report',
          tone: 'primary',
          title: t('home.reportDue'),
          detail: t('home.dueBy', words),
        };
  });
}
