import type { AbsenceEdit, AbsenceRequest, Instant, NewAbsence, Page } from '@timecard/domain';

import type { Api } from '../api/client';

type Answer = Promise<AbsenceRequest>;

export const getAbsences = (api: Api, cursor?: string, signal?: AbortSignal): Promise<Page<AbsenceRequest>> =>
  api.call({ url: '/absences', params: { cursor }, proof: 'items', signal });

export const postAbsence = (api: Api, data: NewAbsence, idempotencyKey: string): Answer =>
  api.call({ method: 'POST', url: '/absences', data, idempotencyKey });

export const putAbsence = (api: Api, id: string, data: AbsenceEdit, idempotencyKey: string): Answer =>
  api.call({ method: 'PUT', url: `/absences/${id}`, data, idempotencyKey });

export const postWithdrawal = (api: Api, id: string, idempotencyKey: string): Answer =>
  api.call({ method: 'POST', url: `/absences/${id}/withdraw`, data: {}, idempotencyKey });

export const postReturn = (api: Api, id: string, toAt: Instant, idempotencyKey: string): Answer =>
  api.call({ method: 'POST', url: `/absences/${id}/return`, data: { toAt }, idempotencyKey });

export const postDecisionSeen = (api: Api, id: string, idempotencyKey: string): Answer =>
  api.call({ method: 'POST', url: `/absences/${id}/seen`, data: {}, idempotencyKey });
