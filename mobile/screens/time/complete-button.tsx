import { useNavigation } from '@react-navigation/native';
import { attempt, isLongShift, Refusal } from '@timecard/domain';
import type { ReactNode } from 'react';

import { Button, useDialog } from '@/components';
import { useAccount } from '@/features/session/context';
import type { Report } from '@/features/time/hooks';
import { checkCompletable } from '@/features/time/report-actions';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';

import { useClockToggle } from '../home/use-clock-toggle';

/** Leads to the summary, or says what stands in the way and leads there. */
export function CompleteButton({ report }: { report: Report }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const account = useAccount();
  const navigation = useNavigation<Navigation>();
  const ask = useDialog();
  const { toggle } = useClockToggle();

  const begin = async (): Promise<void> => {
    const showSummary = (): void => navigation.navigate('Completion', { periodId: report.id });
    const refusal = attempt(() => checkCompletable(account, report));
    if (!(refusal instanceof Refusal)) return showSummary();

    const { entries, openEntry } = account.timeBook.get();
    const entry = entries.find(({ id }) => id === refusal.details.refId);
    const isRunning = refusal.code === 'entry_open' && entry !== undefined && entry === openEntry;
    // Clocking out of a forgotten shift would only record the wrong end.
    const isForgotten = isRunning && isLongShift(entry, account.now());
    const way = isForgotten
      ? 'home.setEnd'
      : isRunning
        ? 'time.completion.clockOut'
        : 'time.completion.openEntry';
    const accepted = await ask({
      tone: 'warning',
      icon: isRunning ? 'clockOut' : undefined,
      title: t('time.completion.blocked'),
      message: refusal.words[language],
      confirm: entry && t(way),
    });
    if (!accepted || !entry) return;
    if (isRunning && !isForgotten) {
      if (await toggle()) showSummary();
    } else {
      const forgotten = isForgotten ? 'yes' : undefined;
      navigation.navigate('Entry', { date: entry.date, entryId: entry.id, forgotten });
    }
  };

  return <Button icon="checkCircle" label={t('time.completion.start')} onPress={begin} />;
}
