import type {
  CalendarDate,
  ClockAction,
  ClockBatch,
  ClockBatchAnswer,
  ClockEntry,
  CurrentPeriod,
  EntryChange,
  EntryEdit,
  Page,
  PeriodDetail,
  TimePeriod,
} from '@timecard/domain';

import type { Api } from '../api/client';

export const postClockAction = (api: Api, data: ClockAction, idempotencyKey: string): Promise<ClockEntry> =>
  api.call({ method: 'POST', url: '/clock', data, idempotencyKey });

export const postClockBatch = (api: Api, data: ClockBatch): Promise<ClockBatchAnswer> =>
  api.call({ method: 'POST', url: '/clock/batch', data, proof: 'entries' });

export const putEntry = (
  api: Api,
  id: string,
  data: EntryEdit,
  idempotencyKey: string,
): Promise<ClockEntry> => api.call({ method: 'PUT', url: `/clock/${id}`, data, idempotencyKey });

export const deleteEntry = (api: Api, id: string, idempotencyKey: string): Promise<ClockEntry> =>
  api.call({ method: 'DELETE', url: `/clock/${id}`, idempotencyKey });

export const getEntryHistory = (api: Api, id: string): Promise<Page<EntryChange>> =>
  api.call({ url: `/clock/${id}/history`, proof: 'items' });

export const getCurrentPeriod = (api: Api, signal?: AbortSignal): Promise<CurrentPeriod> =>
  api.call({ url: '/periods/current', signal });

export const getPeriod = (api: Api, id: CalendarDate, signal?: AbortSignal): Promise<PeriodDetail> =>
  api.call({ url: `/periods/${id}`, signal });

export const getPeriods = (
  api: Api,
  params: { cursor?: string; due?: true },
  signal?: AbortSignal,
): Promise<Page<TimePeriod>> => api.call({ url: '/periods', params, proof: 'items', signal });

export const postCompletion = (api: Api, id: CalendarDate, totalMinutes: number): Promise<PeriodDetail> =>
  api.call({ method: 'POST', url: `/periods/${id}/complete`, data: { totalMinutes } });

export const postReopenRequest = (api: Api, id: CalendarDate, note: string): Promise<PeriodDetail> =>
  api.call({ method: 'POST', url: `/periods/${id}/reopen-request`, data: { note } });
