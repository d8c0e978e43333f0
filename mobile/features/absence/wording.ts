import {
  formatAbsenceTimes,
  labelIn,
  reasonNamed,
  type AbsenceRequest,
  type Language,
  type Settings,
} from '@timecard/domain';
import { useCallback } from 'react';

import type { IconName } from '@/components';
import { useLanguage } from '@/i18n';

import { useSettings } from '../settings/hooks';
import { calendarOf } from '../settings/query';

const REASON_ICONS = new Map<string, IconName>([
  ['sick', 'thermometer'],
  ['child_care', 'child'],
  ['holiday', 'sun'],
  ['parental_leave', 'heart'],
  ['time_off_in_lieu', 'history'],
]);

/** The employer's own reasons share one icon. */
export const reasonIcon = (code: string): IconName => REASON_ICONS.get(code) ?? 'absence';

function reasonName(code: string, settings: Settings, language: Language): string {
  const reason = reasonNamed(code, settings);
  return reason ? labelIn(reason, language) : code;
}

export function useReasonName(): (code: string) => string {
  const [settings, language] = [useSettings(), useLanguage()];
  return useCallback((code) => reasonName(code, settings, language), [settings, language]);
}

/** `Holiday, 3–5 Jun` */
export function absenceName(absence: AbsenceRequest, settings: Settings, language: Language): string {
  const times = formatAbsenceTimes(absence, calendarOf(settings), language);
  return `${reasonName(absence.reasonCode, settings, language)}, ${times}`;
}

export function useAbsenceName(): (absence: AbsenceRequest) => string {
  const [settings, language] = [useSettings(), useLanguage()];
  return (absence) => absenceName(absence, settings, language);
}
