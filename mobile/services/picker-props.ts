import type { ReactNode } from 'react';

/** A platform picker that opens when its children, which show the value, are tapped. */
export interface PickerProps {
  label: string;
  /** Empty while nothing is chosen. */
  value: string;
  /** The value as it is read aloud. */
  shown: string;
  onChange: (value: string) => void;
  disabled?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

export interface DateTimeInputProps extends PickerProps {
  /** A date is `YYYY-MM-DD` and a time `HH:mm`. */
  mode: 'date' | 'time';
  /** Where the picker starts while the value is empty. */
  suggested: string;
  min?: string;
  max?: string;
}
