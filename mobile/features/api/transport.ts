import { PHONE_TIME_HEADER, Refusal, type Instant, type Language, type RefusalBody } from '@timecard/domain';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ConnectionNeeded } from '@/services/connection-needed';

const TIMEOUT_MS = 15_000;
const STATUSES_WORTH_RETRYING = [401, 408, 429];

export interface Connection {
  server: string;
  language: () => Language;
  now: () => Instant;
  adapter?: AxiosAdapter;
}

/** Sends one request, and returns whatever reply comes. */
export type Transport = (request: AxiosRequestConfig) => Promise<AxiosResponse>;

export function createTransport({ server, language, now, adapter }: Connection): Transport {
  // The API takes no cookies, and axios would read them for each request.
  const http = axios.create({
    baseURL: server,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    withXSRFToken: false,
    adapter,
  });
  return (request) => {
    const headers = { 'Accept-Language': language(), [PHONE_TIME_HEADER]: now(), ...request.headers };
    return http.request({ ...request, headers }).catch(() => {
      throw new ConnectionNeeded();
    });
  };
}

/** The server's refusal arrives in the app's current language. */
const refusalOfBody = ({ code, message, ...details }: RefusalBody, status: number): Refusal =>
  new Refusal(code, { en: message, sv: message }, details, status);

const has = (data: unknown, field: string): boolean =>
  typeof data === 'object' && data !== null && field in data;

/**
 * The body of a reply, or the error that it stands for. `proof` is a field that the API's answer
 * always has: a captive portal answers too, and its page is neither a success nor a refusal.
 */
export function bodyOf<Body>({ status, data, headers }: AxiosResponse, proof: string): Body {
  if (status < 300 && has(data, proof)) return data as Body;
  const isVerdict = status >= 400 && status < 500 && !STATUSES_WORTH_RETRYING.includes(status);
  if (isVerdict && has(data, 'code') && has(data, 'message'))
    throw refusalOfBody(data as RefusalBody, status);
  throw new ConnectionNeeded(Number(headers['retry-after']) * 1000 || 0);
}
