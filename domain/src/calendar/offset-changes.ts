import type { OffsetChange } from './calendar';
import { DAY_MS, MINUTE_MS, toInstant } from './instants';

/** The years that instants may lie in, and that the offset table covers. */
export const FIRST_YEAR = 1980;
export const LAST_YEAR = 2079;

// No zone has changed its offset twice within this time.
const PROBE_STEP_MS = 6 * DAY_MS;

/** Reads an IANA zone's table from Intl. The server does this and sends the table to the app. */
export function offsetChangesOf(timeZone: string): OffsetChange[] {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset', year: 'numeric' });
  const offsetAt = (ms: number): number => {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format.format(ms)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };

  let known = Date.UTC(FIRST_YEAR, 0, 1);
  let offsetMinutes = offsetAt(known);
  const changes: OffsetChange[] = [{ from: toInstant(known), offsetMinutes }];
  for (const end = Date.UTC(LAST_YEAR + 1, 0, 1); known < end;) {
    let probe = known + PROBE_STEP_MS;
    if (offsetAt(probe) !== offsetMinutes) {
      while (probe - known > MINUTE_MS) {
        const middle = known + Math.floor((probe - known) / MINUTE_MS / 2) * MINUTE_MS;
        if (offsetAt(middle) === offsetMinutes) known = middle;
        else probe = middle;
      }
      offsetMinutes = offsetAt(probe);
      changes.push({ from: toInstant(probe), offsetMinutes });
    }
    known = probe;
  }
  return changes;
}
