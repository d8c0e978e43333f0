import DateTimePicker from '@react-native-community/datetimepicker';
import { earliest } from '@timecard/domain';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';

import type { DateTimeInputProps } from './picker-props';
import { PickerTrigger } from './picker-trigger';

const INLINE = Platform.OS === 'ios';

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

/** Android's dialog jumps back to `value` whenever that or a handler changes, so a redraw changes neither. */
function OpenPicker(props: DateTimeInputProps & { onClose: () => void }): ReactNode {
  const { mode, label, value, max } = props;
  // The library throws on limits that cross, as they do before an employment has begun.
  const min = props.min && max ? earliest(props.min, max) : props.min;
  const { scheme } = useTheme();
  const language = useLanguage();
  const [suggested] = useState(props.suggested);
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));

  const onDismiss = useCallback(() => latest.current.onClose(), []);
  const onValueChange = useCallback(
    (_event: unknown, moment: Date) => {
      if (!INLINE) latest.current.onClose();
      latest.current.onChange(CODECS[mode].toText(moment));
    },
    [mode],
  );

  return (
    <DateTimePicker
      testID={`${label} picker`}
      {...{ mode, onValueChange, onDismiss }}
      value={CODECS[mode].toMoment(value || suggested)}
      timeZoneName="UTC"
      minimumDate={min ? new Date(`${min}T00:00:00Z`) : undefined}
      maximumDate={max ? new Date(`${max}T23:59:59Z`) : undefined}
      {...(INLINE
        ? { display: 'spinner', locale: LOCALES[language], themeVariant: scheme }
        : { is24Hour: true })}
    />
  );
}

/** Wheels under the row on iOS, and a dialog on Android. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { value, suggested, onChange } = props;
  const [open, setOpen] = useState(false);

  const toggle = (): void => {
    // Wheels report only when they are turned, so what they first show has to count as chosen.
    if (INLINE && !open && value === '') onChange(suggested);
    setOpen(!open);
  };

  return (
    <>
      <PickerTrigger {...props} open={open} onPress={toggle} />
      {open && <OpenPicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
