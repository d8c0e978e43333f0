import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';

import type { DateTimeInputProps } from './picker-props';
import { PickerTrigger } from './picker-trigger';

// Both have a 24-hour clock, like every time in the app.
const LOCALES = { en: 'en-GB', sv: 'sv-SE' };

// The picker runs in UTC, which has no clock changes, so the phone's zone can't shift a value.
const CODECS = {
  date: {
    toMoment: (date: string) => new Date(`${date}T12:00:00Z`),
    toText: (moment: Date) => moment.toISOString().slice(0, 10),
  },
  time: {
    toMoment: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    toText: (moment: Date) => moment.toISOString().slice(11, 16),
  },
};

/** Wheels under the row on iOS, and a dialog on Android. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, value, suggested, min, max, onChange } = props;
  const [open, setOpen] = useState(false);
  const { scheme } = useTheme();
  const language = useLanguage();
  const { toMoment, toText } = CODECS[mode];
  const inline = Platform.OS === 'ios';

  const toggle = (): void => {
    // Wheels report only when they are turned, so what they first show has to count as chosen.
    if (inline && !open && value === '') onChange(suggested);
    setOpen(!open);
  };

  return (
    <>
      <PickerTrigger {...props} open={open} onPress={toggle} />
      {open && (
        <DateTimePicker
          testID={`${props.label} picker`}
          mode={mode}
          value={toMoment(value || suggested)}
          timeZoneName="UTC"
          minimumDate={min ? new Date(`${min}T00:00:00Z`) : undefined}
          maximumDate={max ? new Date(`${max}T23:59:59Z`) : undefined}
          onValueChange={(_event, moment) => {
            setOpen(inline);
            onChange(toText(moment));
          }}
          onDismiss={() => setOpen(false)}
          {...(inline
            ? { display: 'spinner', locale: LOCALES[language], themeVariant: scheme }
            : { is24Hour: true })}
        />
      )}
    </>
  );
}
