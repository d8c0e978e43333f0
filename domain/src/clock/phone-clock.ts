import { formatDuration } from '../calendar/format';
import { DAY_MINUTES, MINUTE_MS, toInstant, type Instant } from '../calendar/instants';
import { Refusal } from '../refusal';

/** The request header in which the app sends the phone's current time. */
export const PHONE_TIME_HEADER = 'Phone-Time';

/** How far a clock may be off, and a time may lie ahead, without remark. */
const CLOCK_TOLERANCE_MINUTES = 5;

/** The time that "future" is judged by. */
export interface Present {
  now: Instant;
  clockSkewMinutes?: number | null;
}

/** The present as the sender saw it, with how far off that is when it matters. */
export function presentOf(serverNow: Instant, phoneNow?: Instant): Present {
  if (phoneNow === undefined) return { now: serverNow };
  const skew = (Date.parse(phoneNow) - Date.parse(serverNow)) / MINUTE_MS;
  if (Math.abs(skew) > DAY_MINUTES) {
    const size = formatDuration(Math.round(Math.abs(skew)));
    throw new Refusal('phone_clock_wrong', {
      en: `Your phone's clock is ${size} ${skew > 0 ? 'ahead' : 'behind'}. Set it right, then correct the time.`,
      sv: `Telefonens klocka går ${size} ${skew > 0 ? 'före' : 'efter'}. Ställ den rätt och rätta sedan tiden.`,
    });
  }
  const clockSkewMinutes = Math.abs(skew) > CLOCK_TOLERANCE_MINUTES ? Math.round(skew) : null;
  return { now: toInstant(phoneNow), clockSkewMinutes };
}

export const isInFuture = (instant: Instant, now: Instant): boolean =>
  Date.parse(instant) - Date.parse(now) > CLOCK_TOLERANCE_MINUTES * MINUTE_MS;
