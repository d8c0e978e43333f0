import { attempt, fieldErrors, Refusal } from '@timecard/domain';
import { useFormik, type FormikErrors, type FormikProps, type FormikValues } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';

import { useFailureText } from '@/hooks/use-failure-text';
import { useLanguage, useT } from '@/i18n';
import { warnBeforeLeaving } from '@/services/leave-warning';

import { useDialog } from '../dialog';

interface FormOptions<Values, Intent> {
  initialValues: Values;
  /** The domain's schema, which the server checks too. */
  schema?: Schema;
  /** What the schema is run on, where that is not the values themselves. May throw a `Refusal`. */
  toInput?: (values: Values) => unknown;
  /** Further messages, by field. They win over the schema's. */
  validate?: (values: Values) => Record<string, string | undefined>;
  /** The form's name for a field that the schema or a refusal calls something else. */
  fieldNames?: Record<string, string>;
  /** What it throws is shown, beside its field if it names one, and the values stay. */
  onSubmit: (values: Values, intent: Intent | undefined) => unknown;
}

export interface FormHandle<Values, Intent = never> {
  formik: FormikProps<Values>;
  values: Values;
  /** `intent` tells two buttons apart, such as saving a draft and submitting. */
  submit: (intent?: Intent) => void;
  /** Why the last try failed, until a value is changed. */
  failure: { field: string; message: string } | undefined;
  /** Resolves to whether the form may close, and asks first if that would lose something. */
  mayClose: () => Promise<boolean>;
}

export function useForm<Values extends FormikValues, Intent = never>(
  options: FormOptions<Values, Intent>,
): FormHandle<Values, Intent> {
  const { initialValues, schema, toInput, validate, fieldNames, onSubmit } = options;
  const t = useT();
  const language = useLanguage();
  const textOf = useFailureText();
  const ask = useDialog();
  const [failed, setFailed] = useState<{ error: unknown; values: Values }>();
  const running = useRef<{ intent?: Intent; saved: Promise<boolean> }>(null);
  // A reset counts at once, though `dirty` says so only after the next render.
  const givenUp = useRef<Values>(null);

  const ownName = (field = ''): string => fieldNames?.[field] ?? field;

  const faultsOf = (values: Values): [string | undefined, string][] => {
    const input = toInput ? attempt(() => toInput(values)) : values;
    if (input instanceof Refusal) return [[input.details.field, sentenceOf(input)]];
    return schema ? Object.entries(fieldErrors(schema, input, language)) : [];
  };

  // A refusal of malformed input starts with the field's name, which is noise beside that field.
  const sentenceOf = (error: unknown): string => textOf(error).replace(`${fieldOf(error)}: `, '');

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => {
      const faults = faultsOf(values).map(([field, message]) => [ownName(field), message]);
      const further = Object.entries(validate?.(values) ?? {}).filter(([, message]) => message);
      return Object.fromEntries([...faults, ...further]) as FormikErrors<Values>;
    },
    onReset: (values) => void (givenUp.current = values),
    onSubmit: async (values, { resetForm }) => {
      try {
        await onSubmit(values, running.current?.intent);
        resetForm({ values });
        return true;
      } catch (error) {
        setFailed({ error, values });
        return false;
      }
    },
  });

  useEffect(() => (formik.dirty ? warnBeforeLeaving() : undefined), [formik.dirty]);

  return {
    formik,
    values: formik.values,
    failure:
      failed?.values === formik.values
        ? { field: ownName(fieldOf(failed.error)), message: sentenceOf(failed.error) }
        : undefined,
    submit: (intent) => {
      if (running.current) return;
      Keyboard.dismiss();
      setFailed(undefined);
      const saved = formik.submitForm().finally(() => (running.current = null));
      running.current = { intent, saved: saved.then(Boolean) };
    },
    async mayClose() {
      // A save that is under way may yet fail, and then the text has to be there still.
      if (running.current) return running.current.saved;
      if (!formik.dirty || givenUp.current === formik.values) return true;
      const confirmed = await ask({
        tone: 'danger',
        title: t('common.form.discardTitle'),
        message: t('common.form.discardMessage'),
        confirm: t('common.form.discard'),
        cancel: t('common.form.keepEditing'),
      });
      return confirmed === true;
    },
  };
}

const fieldOf = (error: unknown): string | undefined =>
  error instanceof Refusal ? error.details.field : undefined;
