import { attempt, Calendar, createdAbsence, offsetChangesOf, startedEntry, toInstant } from '../src';

export const stockholm = new Calendar(offsetChangesOf('Europe/Stockholm'));

/** `at('09-14 08:00')` is that time in Stockholm in 2026. */
export function at(dayAndTime) {
  const [day, time = '00:00'] = dayAndTime.split(' ');
  return stockholm.instantsAt(`2026-${day}`, time)[0];
}

export const YEAR_END = toInstant('2026-12-31T20:00:00Z');

export const entry = (inAt, outAt = null, id = `entry ${inAt}`) =>
  startedEntry({ id, inAt, outAt }, 'me', stockholm);

export const absence = (fromAt, toAt = null, more = {}) => ({
  ...createdAbsence({ id: `absence ${fromAt}`, reasonCode: 'sick', fromAt, toAt }, 'me', fromAt),
  ...more,
});

export const plan = (minutes) => ({
  employmentStart: '2020-01-01',
  employmentEnd: null,
  schedules: minutes ? [{ from: '2020-01-01', minutes }] : [],
  holidays: [],
});

export const WEEKDAYS = [480, 480, 480, 480, 480, 0, 0];

export const codeOf = (rule) => attempt(rule)?.code;

export const SEED = 20260914;

/** Midnights that are skipped or repeated, half-hour changes, odd offsets, and a skipped day. */
export const UNUSUAL_ZONES = [
  'Europe/Stockholm',
  'America/Havana',
  'Atlantic/Azores',
  'America/Santiago',
  'America/Sao_Paulo',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Asia/Beirut',
  'Africa/Casablanca',
  'Pacific/Apia',
  'Pacific/Chatham',
  'Antarctica/Troll',
];
