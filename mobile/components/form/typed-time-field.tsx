import {
  attempt,
  instantOfTyped,
  Refusal,
  REQUIRED,
  type Calendar,
  type CalendarDate,
  type Occurrence,
  type TimeOfDay,
  type TypedTime,
} from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useT } from '@/i18n';
import { SPACE } from '@/theme';

import { FilterPills } from '../filter-pills';
import { FieldFrame, type FieldProps } from './field-row';

import { ClearButton, WhenRow, type DateLimits } from './picker-fields';
import { useDateField } from './use-date-field';

interface Props extends FieldProps, DateLimits {
  calendar: Calendar;
  /** Shows the time alone, and takes its day from here in place of the value's `date`. */
  dateFor?: (time: TimeOfDay) => CalendarDate;
  /** Lets the time be empty. */
  optional?: boolean;
  placeholder?: string;
}

/** Holds a `TypedTime`. It explains a time that a clock change skips, and asks about one it repeats. */
export function TypedTimeField(props: Props): ReactNode {
  const { name, label, icon, hint, disabled, calendar, dateFor, optional, placeholder, min, max } = props;
  const t = useT();
  const language = useLanguage();

  const dated = (typed: TypedTime): TypedTime => (dateFor ? { ...typed, date: dateFor(typed.time) } : typed);
  const faultOf = (typed: TypedTime): string | undefined => {
    if (typed.time === '' && optional) return undefined;
    if (typed.time === '' || dated(typed).date === '') return REQUIRED[language];
    const instant = attempt(() => instantOfTyped(dated(typed), calendar));
    return instant instanceof Refusal ? instant.words[language] : undefined;
  };

  const { value, enteredDate, enter, setValue, touch, error, anchor } = useDateField<TypedTime>(name, {
    dateOf: ({ date }) => date,
    validate: faultOf,
  });
  const change = (part: Partial<TypedTime>): void => {
    (part.date === undefined ? setValue : enter)({ date: value.date, time: value.time, ...part });
    touch();
  };
  const { date, time } = dated(value);
  const whole = date !== '' && time !== '' && enteredDate === value.date;
  const repeated = whole && calendar.instantsAt(date, time).length > 1;
  const message = (whole ? faultOf(value) : undefined) ?? error;
  const state = { disabled, invalid: message !== undefined };

  return (
    <View>
      <FieldFrame ref={anchor} error={message} hint={hint} icon={icon ?? 'clock'}>
        {!dateFor && (
          <WhenRow
            {...{ ...state, min, max }}
            mode="date"
            icon={icon ?? 'calendar'}
            label={t('common.form.dateOf', { label })}
            value={enteredDate}
            onChange={(next) => change({ date: next })}
          />
        )}
        <WhenRow
          {...state}
          mode="time"
          icon={(dateFor && icon) ?? 'clock'}
          label={dateFor ? label : t('common.form.timeOf', { label })}
          placeholder={placeholder}
          value={time}
          onChange={(next) => change({ time: next })}
        />
        {optional && time !== '' && !disabled && (
          <ClearButton label={label} onPress={() => change({ time: '' })} />
        )}
      </FieldFrame>
      {repeated && (
        <View style={styles.occurrences}>
          <FilterPills<Occurrence>
            label={label}
            value={value.occurrence}
            onChange={(occurrence) => change({ occurrence })}
            options={[
              { value: 'first', label: t('common.form.firstOccurrence', { time }) },
              { value: 'second', label: t('common.form.secondOccurrence', { time }) },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ occurrences: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
