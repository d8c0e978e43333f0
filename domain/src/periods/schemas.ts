import { array, object } from 'yup';

import { DAY_MINUTES } from '../calendar/instants';
import { calendarDate, text, wholeNumber } from '../values/schemas';

export const completionSchema = object({ totalMinutes: wholeNumber(0, Number.MAX_SAFE_INTEGER) });

export const reopenRequestSchema = object({ note: text().required() });

export const scheduleSchema = object({
  from: calendarDate().required(),
  minutes: array(wholeNumber(0, DAY_MINUTES).required()).length(7).required(),
});

export const holidaySchema = object({ date: calendarDate().required(), name: text(100).required() });
