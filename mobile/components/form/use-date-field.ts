import { FIRST_YEAR, isWithin, LAST_YEAR, type CalendarDate } from '@timecard/domain';
import { useRef, useState } from 'react';

import { useT } from '@/i18n';

import { useFormField, type FieldState } from './form';

// A day's margin at each end, since the company's midnight is not UTC's.
const IN_CALENDAR = { start: `${FIRST_YEAR}-01-02`, end: `${LAST_YEAR}-12-30` };
const IN_A_LIFETIME = { ...IN_CALENDAR, start: '1900-01-01' };

interface Options<Value> {
  dateOf: (value: Value) => CalendarDate;
  longAgo?: boolean;
  validate?: (value: Value) => string | undefined;
}

interface DateState<Value> extends FieldState<Value> {
  /** As it was entered, which the form's value may not be. */
  enteredDate: string;
  /** `setValue` for a change of the date. */
  enter: (value: Value) => void;
}

/**
 * A field whose value has a date. One that is out of range, such as a half-typed year, is shown and
 * stops a submission, but never reaches the form's values or the rules that run on them.
 */
export function useDateField<Value>(name: string, options: Options<Value>): DateState<Value> {
  const { dateOf, longAgo, validate } = options;
  const checkYear = useT()('common.form.checkYear');
  const [stray, setStray] = useState<{ date: string; insteadOf: CalendarDate }>();
  // Formik validates before the render that would bring the state.
  const latest = useRef(stray);

  const field = useFormField<Value>(name, (value) =>
    latest.current?.insteadOf === dateOf(value) ? checkYear : validate?.(value),
  );
  const held = dateOf(field.value);
  const isStray = stray?.insteadOf === held;

  return {
    ...field,
    enteredDate: isStray ? stray.date : held,
    error: isStray ? checkYear : field.error,
    enter(next) {
      const date = dateOf(next);
      const fits = date === '' || isWithin(date, longAgo ? IN_A_LIFETIME : IN_CALENDAR);
      latest.current = fits ? undefined : { date, insteadOf: held };
      setStray(latest.current);
      if (fits) field.setValue(next);
    },
  };
}
