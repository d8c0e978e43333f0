import type { Expense, ExpenseEdit, NewExpense, NewTrip, Page, Trip, TripEdit } from '@timecard/domain';
import { fromByteArray } from 'base64-js';

import type { Api } from '../api/client';
import { getFile } from '../api/get-file';

export const getPage = <Item>(
  api: Api,
  url: string,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Page<Item>> => api.call({ url, params: { cursor }, proof: 'items', signal });

export const postExpense = (api: Api, data: NewExpense, idempotencyKey: string): Promise<Expense> =>
  api.call({ method: 'POST', url: '/expenses', data, idempotencyKey });

export const putExpense = (
  api: Api,
  id: string,
  data: ExpenseEdit,
  idempotencyKey: string,
): Promise<Expense> => api.call({ method: 'PUT', url: `/expenses/${id}`, data, idempotencyKey });

export const postSubmission = (api: Api, id: string, idempotencyKey: string): Promise<Expense> =>
  api.call({ method: 'POST', url: `/expenses/${id}/submit`, data: {}, idempotencyKey });

export const deleteExpense = (api: Api, id: string, idempotencyKey: string): Promise<Expense> =>
  api.call({ method: 'DELETE', url: `/expenses/${id}`, idempotencyKey });

export function postReceipt(
  api: Api,
  id: string,
  { fileId, image }: { fileId: string; image: Blob },
  idempotencyKey: string,
): Promise<Expense> {
  const data = new FormData();
  data.append('image', image);
  // Android refuses a form under axios's default type. Each platform adds its own boundary.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.call({
    method: 'POST',
    url: `/expenses/${id}/receipt`,
    params: { fileId },
    data,
    headers,
    idempotencyKey,
  });
}

/** As a `data:` address. An `Image` given the URL would skip the token refresh, and cache the file. */
export const getReceipt = async (api: Api, fileId: string, signal: AbortSignal): Promise<string> =>
  `data:image/jpeg;base64,${fromByteArray(await getFile(api, fileId, 'image/jpeg', signal))}`;

export const postTrip = (api: Api, data: NewTrip, idempotencyKey: string): Promise<Trip> =>
  api.call({ method: 'POST', url: '/trips', data, idempotencyKey });

export const putTrip = (api: Api, id: string, data: TripEdit, idempotencyKey: string): Promise<Trip> =>
  api.call({ method: 'PUT', url: `/trips/${id}`, data, idempotencyKey });
