import type { IconName } from '@/components';
import type { Tone } from '@/theme';

/** A line of Home's to-do list. Tapping it opens its record. */
export interface Todo {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  onPress: () => void;
}
