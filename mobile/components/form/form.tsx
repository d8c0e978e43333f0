import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { FormikProvider, getIn, useField, useFormikContext } from 'formik';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { View } from 'react-native';

import { useT } from '@/i18n';

import { Button } from '../button';
import { Screen, type ScreenProps } from '../layout/screen';
import { useReveal } from '../layout/scroll-area';
import { Notice } from '../notice';
import { Sheet, type SheetProps } from '../sheet';
import type { FormHandle } from './use-form';

interface FormScope {
  errorOf: (name: string) => string | undefined;
  /** The topmost field with an error. */
  firstAtFault: string | undefined;
  mount: (name: string) => () => void;
}

const ScopeContext = createContext<FormScope | null>(null);

/** A view that is scrolled into sight whenever a try to submit ends with `atFault` true. */
function useRevealedAtFault(atFault: boolean): RefObject<View | null> {
  const { submitCount, isSubmitting } = useFormikContext();
  const reveal = useReveal();
  const view = useRef<View>(null);
  const handled = useRef(submitCount);
  useEffect(() => {
    if (isSubmitting || handled.current === submitCount) return;
    handled.current = submitCount;
    if (atFault) reveal(view.current);
  }, [atFault, isSubmitting, reveal, submitCount]);
  return view;
}

export interface FieldState<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** Lets the field's error show before the form is submitted. */
  touch: () => void;
  error: string | undefined;
  anchor: RefObject<View | null>;
}

export function useFormField<Value>(
  name: string,
  validate?: (value: Value) => string | undefined,
): FieldState<Value> {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('A field needs a FormScreen or FormSheet above it.');
  const { errorOf, firstAtFault, mount } = scope;
  const [{ value }, , { setValue, setTouched }] = useField<Value>({ name, validate });
  useEffect(() => mount(name), [mount, name]);
  return {
    value,
    setValue: (next) => void setValue(next),
    touch: () => void setTouched(true, false),
    error: errorOf(name),
    anchor: useRevealedAtFault(firstAtFault === name),
  };
}

/** What is wrong but belongs to no field on the screen. */
function FormFailure({ message }: { message: string | undefined }): ReactNode {
  const t = useT();
  const anchor = useRevealedAtFault(message !== undefined);
  return message ? (
    <View ref={anchor} collapsable={false}>
      <Notice tone="danger" title={t('common.form.notSaved')} message={message} announce />
    </View>
  ) : null;
}

interface FormProps<Values, Intent> {
  form: FormHandle<Values, Intent>;
  children: ReactNode;
}

function Form<Values, Intent>({ form, children }: FormProps<Values, Intent>): ReactNode {
  const { formik, failure } = form;
  const navigation = useNavigation();
  // Also for a sheet: a browser's Back takes the screen from under it.
  usePreventRemove(formik.dirty, ({ data }) => {
    void form.mayClose().then((yes) => yes && navigation.isFocused() && navigation.dispatch(data.action));
  });

  const [names, setNames] = useState<string[]>([]);
  const mount = useCallback((name: string) => {
    setNames((others) => [...others, name]);
    return () => setNames((all) => all.filter((other) => other !== name));
  }, []);

  const tried = formik.submitCount > 0;
  const errors = formik.errors as Record<string, unknown>;
  const errorOf = (name: string): string | undefined => {
    if (failure?.field === name) return failure.message;
    const error: unknown = errors[name] ?? getIn(errors, name);
    return typeof error === 'string' && (tried || getIn(formik.touched, name)) ? error : undefined;
  };
  const firstAtFault = names.find(errorOf);
  const stray = failure?.message ?? Object.keys(errors).map(errorOf).find(Boolean);

  return (
    <FormikProvider value={formik}>
      <ScopeContext value={{ errorOf, firstAtFault, mount }}>
        <FormFailure message={firstAtFault === undefined ? stray : undefined} />
        {children}
      </ScopeContext>
    </FormikProvider>
  );
}

interface Submitting {
  /** The main button's label, by default "Save". */
  submitLabel?: string;
}

function SubmitButton<Values, Intent>({
  form,
  submitLabel,
}: Submitting & { form: FormHandle<Values, Intent> }): ReactNode {
  const t = useT();
  return (
    <Button
      label={submitLabel ?? t('common.save')}
      busy={form.formik.isSubmitting}
      onPress={() => form.submit()}
    />
  );
}

/** A screen of fields. Leaving it with something unsaved asks first. A `footer` goes under the main button. */
export function FormScreen<Values, Intent>(
  props: FormProps<Values, Intent> & Submitting & ScreenProps,
): ReactNode {
  const { form, submitLabel, footer, children, ...screen } = props;
  return (
    <Screen
      {...screen}
      footer={
        <>
          <SubmitButton form={form} submitLabel={submitLabel} />
          {footer}
        </>
      }
    >
      <Form form={form}>{children}</Form>
    </Screen>
  );
}

/** A sheet of fields. Closing it with something unsaved asks first. */
export function FormSheet<Values, Intent>(
  props: FormProps<Values, Intent> & Submitting & SheetProps,
): ReactNode {
  const { form, submitLabel, title, onClose, children } = props;
  return (
    <Sheet title={title} onClose={() => void form.mayClose().then((yes) => yes && onClose())}>
      <Form form={form}>{children}</Form>
      <SubmitButton form={form} submitLabel={submitLabel} />
    </Sheet>
  );
}
