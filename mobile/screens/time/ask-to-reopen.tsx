import { reopenRequestSchema, type TimePeriod } from '@timecard/domain';
import { useState, type ReactNode } from 'react';

import { Button, FormSheet, RowGroup, showToast, Text, TextField, useForm } from '@/components';
import { useAccount } from '@/features/session/context';
import { askToReopen } from '@/features/time/report-actions';
import { useT } from '@/i18n';

function NoteSheet({ period, onClose }: { period: TimePeriod; onClose: () => void }): ReactNode {
  const t = useT();
  const account = useAccount();
  const form = useForm({
    initialValues: { note: period.reopenRequestNote },
    schema: reopenRequestSchema,
    toInput: ({ note }) => ({ note: note.trim() }),
    async onSubmit({ note }) {
      await askToReopen(account, period, note.trim());
      onClose();
      showToast(t('time.lock.sent'));
    },
  });
  return (
    <FormSheet form={form} title={t('time.lock.ask')} submitLabel={t('time.lock.send')} onClose={onClose}>
      <Text variant="small" color="secondary">
        {t('time.lock.askAdvice')}
      </Text>
      <RowGroup>
        <TextField name="note" label={t('time.lock.askNote')} icon="comment" multiline />
      </RowGroup>
    </FormSheet>
  );
}

export function AskToReopen({ period }: { period: TimePeriod }): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" icon="unlock" label={t('time.lock.ask')} onPress={() => setOpen(true)} />
      {isOpen && <NoteSheet period={period} onClose={() => setOpen(false)} />}
    </>
  );
}
