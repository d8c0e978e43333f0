import {
  formatDate,
  twoDigits,
  weekdayName,
  capitalised,
  type CalendarDate,
  type TimeOfDay,
} from '@timecard/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage, useT } from '@/i18n';
import { ChoiceInput, type Choice } from '@/services/choice-input';
import { DateTimeInput } from '@/services/date-time-input';
import { SPACE } from '@/theme';

import { Button } from '../button';
import { Icon, type IconName } from '../icon';
import { SwitchRow } from '../list-row';
import { Text } from '../text';
import { FieldFrame, FieldRow, type FieldProps } from './field-row';
import { useFormField } from './form';
import { useDateField } from './use-date-field';

interface PickedProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  shown: string;
  empty: boolean;
}

function PickedValue({ shown, empty, disabled, ...row }: PickedProps): ReactNode {
  return (
    <FieldRow {...row} trailing={disabled ? null : <Icon name="chevronDown" color="muted" />}>
      <Text color={empty || disabled ? 'muted' : 'text'}>{shown}</Text>
    </FieldRow>
  );
}

export function ChoiceField(props: FieldProps & { options: readonly Choice[] }): ReactNode {
  const { name, label, icon, hint, disabled, options } = props;
  const t = useT();
  const { value, setValue, error, anchor } = useFormField<string>(name);
  // Without a line for its value, a picker would seem to have its first option chosen. That line
  // stays, since pickers go by position and the others would move under the finger.
  const [first] = useState(value);
  const unlisted = [...new Set([first, value])]
    .filter((own) => !options.some((option) => option.value === own))
    .map((own) => ({ value: own, label: own || t('common.form.choose') }));
  const lines = [...unlisted, ...options];
  const shown = lines.find((line) => line.value === value)!.label;
  const state = { label, shown, disabled, invalid: error !== undefined };
  return (
    <FieldFrame ref={anchor} error={error} hint={hint} icon={icon}>
      <ChoiceInput {...state} value={value} onChange={setValue} options={lines}>
        <PickedValue {...state} icon={icon} empty={value === ''} />
      </ChoiceInput>
    </FieldFrame>
  );
}

export function SwitchField({ name, label, icon, hint, disabled }: FieldProps): ReactNode {
  const { value, setValue, error, anchor } = useFormField<boolean>(name);
  return (
    <FieldFrame ref={anchor} error={error} icon={icon}>
      <SwitchRow
        title={label}
        detail={hint}
        icon={icon}
        value={value}
        onChange={setValue}
        disabled={disabled}
      />
    </FieldFrame>
  );
}

export interface DateLimits {
  min?: CalendarDate;
  max?: CalendarDate;
}

interface WhenProps extends DateLimits, Omit<PickedProps, 'shown' | 'empty'> {
  mode: 'date' | 'time';
  value: CalendarDate | TimeOfDay;
  onChange: (value: string) => void;
  /** Shown while it is empty, by default "Choose". */
  placeholder?: string;
  /** Where the picker starts while it is empty, by default the phone's present. */
  suggested?: string;
}

function phonePresent(): Record<WhenProps['mode'], string> {
  const now = new Date();
  return {
    date: `${now.getFullYear()}-${twoDigits(now.getMonth() + 1)}-${twoDigits(now.getDate())}`,
    time: `${twoDigits(now.getHours())}:${twoDigits(now.getMinutes())}`,
  };
}

/** A date or time row that belongs to no form. */
export function WhenRow({ icon, placeholder, suggested, ...input }: WhenProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { mode, value, label, invalid, disabled, min, max } = input;
  const written =
    mode === 'date' && value
      ? `${capitalised(weekdayName(value, language).slice(0, 3))} ${formatDate(value, language)}`
      : value;
  const shown = written || (placeholder ?? t('common.form.choose'));
  const start = suggested ?? phonePresent()[mode];
  const withinLimits = min && start < min ? min : max && start > max ? max : start;
  return (
    <DateTimeInput {...input} shown={shown} suggested={withinLimits}>
      <PickedValue {...{ label, icon, invalid, disabled, shown }} empty={value === ''} />
    </DateTimeInput>
  );
}

export function ClearButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const t = useT();
  return (
    <Button
      label={t('common.form.clear', { label: label.toLowerCase() })}
      icon="close"
      variant="plain"
      size="small"
      onPress={onPress}
      style={styles.clear}
    />
  );
}

interface DateFieldProps extends FieldProps, DateLimits, Pick<WhenProps, 'placeholder' | 'suggested'> {
  /** Offers to empty it again. */
  optional?: boolean;
  /** Takes dates from as far back as a birth. */
  longAgo?: boolean;
}

/** Holds `YYYY-MM-DD`, or an empty string. */
export function DateField(props: DateFieldProps): ReactNode {
  const { name, hint, optional, longAgo, icon = 'calendar', ...row } = props;
  const {
    enteredDate: value,
    enter,
    touch,
    error,
    anchor,
  } = useDateField<CalendarDate>(name, { dateOf: (date) => date, longAgo });
  const onChange = (next: string): void => {
    enter(next);
    touch();
  };
  return (
    <FieldFrame ref={anchor} error={error} hint={hint} icon={icon}>
      <WhenRow
        {...row}
        mode="date"
        icon={icon}
        value={value}
        onChange={onChange}
        invalid={error !== undefined}
      />
      {optional && value !== '' && !row.disabled && (
        <ClearButton label={row.label} onPress={() => enter('')} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  clear: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginLeft: SPACE.xs },
});
