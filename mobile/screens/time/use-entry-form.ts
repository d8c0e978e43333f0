import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  attempt,
  Refusal,
  suggestedEnd,
  suggestedTimes,
  type CalendarDate,
  type ClockEntry,
  type EntryValues,
} from '@timecard/domain';
import { useEffect, useState } from 'react';

import { showToast, useFailureDialog, useForm, type FormHandle } from '@/components';
import { useAccount } from '@/features/session/context';
import { addEntry, changeEntry, planEntryEdit, planNewEntry } from '@/features/time/clock-actions';
import {
  blankFields,
  changesOf,
  entryFieldsSchema,
  fieldsOf,
  valuesOf,
  type EntryFields,
} from '@/features/time/entry-fields';
import { useDayContext, useTimeBook } from '@/features/time/hooks';
import { useT } from '@/i18n';
import { hapticSuccess } from '@/services/haptics';

export interface EntrySubject {
  date: CalendarDate;
  /** As it was when the form opened. None for a new entry. */
  entry: ClockEntry | undefined;
  forgotten: boolean;
}

interface EntryForm {
  form: FormHandle<EntryFields>;
  /** What the fields stand for, once they are whole. */
  values: EntryValues | undefined;
  /** What saving them would meet, such as a clash. */
  objection: Refusal | undefined;
  /** For an action that takes the place of saving, and so must not wait for the fields to be right. */
  leaveAfter: (action: Promise<void>, toast: string) => void;
}

export function useEntryForm({ date, entry, forgotten }: EntrySubject): EntryForm {
  const t = useT();
  const account = useAccount();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showFailure = useFailureDialog();
  const context = useDayContext();
  const { calendar } = context;
  const { counted, entries } = useTimeBook();

  const [initialValues] = useState((): EntryFields => {
    if (entry) {
      const outAt = forgotten ? suggestedEnd(entry, counted, context) : entry.outAt;
      return fieldsOf({ ...entry, outAt }, calendar);
    }
    const times = suggestedTimes(date, counted, context);
    return times ? fieldsOf({ ...times, comment: '' }, calendar) : blankFields(date);
  });

  const save = async (values: EntryValues): Promise<void> => {
    if (!entry) return addEntry(account, values);
    const changes = changesOf(entry, values);
    const hasFailed = entries.some(({ id, syncState }) => id === entry.id && syncState === 'failed');
    if (Object.keys(changes).length > 0 || hasFailed) await changeEntry(account, entry.id, changes);
  };

  const form = useForm({
    initialValues,
    schema: entryFieldsSchema,
    toInput: (fields) => ({ ...fields, date: fields.date || undefined }),
    fieldNames: { inAt: 'start', outAt: 'end' },
    async onSubmit(fields) {
      await save(valuesOf(fields, calendar)!);
      hapticSuccess();
      navigation.goBack();
      showToast(t('time.entry.saved'));
    },
  });

  // A time is judged on its day, which other fields decide, and its own check learns of that a render late.
  const { validateForm } = form.formik;
  const { date: typedDate, start, endDate } = form.values;
  useEffect(() => void validateForm(), [validateForm, typedDate, start.time, endDate]);

  // Leaving waits for the render in which the form no longer counts as changed, or Back would ask.
  const [farewell, setFarewell] = useState<string>();
  useEffect(() => {
    if (farewell === undefined) return;
    if (navigation.isFocused()) navigation.goBack();
    showToast(farewell);
  }, [farewell, navigation]);
  const leaveAfter = (action: Promise<void>, toast: string): void =>
    void action.then(() => {
      form.formik.resetForm({ values: form.values });
      setFarewell(toast);
    }, showFailure);

  // Once saved, a new entry would clash with itself for as long as the screen takes to leave.
  const isEditing = isFocused && farewell === undefined && !form.formik.isSubmitting && !form.failure;
  const values = valuesOf(form.values, calendar);
  const plan =
    isEditing &&
    values &&
    attempt(() =>
      entry ? planEntryEdit(account, entry.id, changesOf(entry, values)) : planNewEntry(account, values),
    );
  return { form, values, leaveAfter, objection: plan instanceof Refusal ? plan : undefined };
}
