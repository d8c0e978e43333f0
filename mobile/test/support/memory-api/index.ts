import { Calendar, notFound, offsetChangesOf, Refusal } from '@timecard/domain';

import { absenceRoutes } from './absence-routes';
import { accountRoutes, publicRoutes } from './account-routes';
import { expenseRoutes } from './expense-routes';
import { profileRoutes } from './profile-routes';
import { timeRoutes } from './time-routes';

const ROUTES = { ...accountRoutes, ...timeRoutes, ...absenceRoutes, ...expenseRoutes, ...profileRoutes };

const offsetChanges = offsetChangesOf('Europe/Stockholm');

const reason = (code, label, sv, requiresDates) => ({
  code,
  label,
  translations: { sv },
  requiresDates,
  allowsPartDay: code !== 'holiday',
});

const defaultSettings = () => ({
  companyId: 'company',
  companyName: 'Sample Ltd',
  timeZone: 'Europe/Stockholm',
  country: 'SE',
  locationOnClock: 'off',
  periodLength: 'month',
  currencyDefault: 'SEK',
  reportDueDays: 3,
  absenceReasons: [
    reason('sick', 'Sick', 'Sjuk', false),
    reason('child_care', 'Sick child', 'Vård av barn', false),
    reason('holiday', 'Holiday', 'Semester', true),
  ],
  retiredAbsenceReasons: [],
  expenseCategories: ['travel', 'meals', 'lodging', 'supplies', 'other'],
  employmentStart: '2024-01-01',
  employmentEnd: null,
  schedules: [],
  holidays: [],
  offsetChanges,
});

const newEmployee = (id, firstName) => ({
  id,
  firstName,
  entries: [],
  history: {},
  periods: {},
  absences: [],
  expenses: [],
  trips: [],
});

const refusal = (status, code, message) => ({ status, data: { code, message } });

function routeFor(routes, method, url) {
  for (const [name, handle] of Object.entries(routes)) {
    const match = new RegExp(`^${name.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${url}`);
    if (match) return (request) => handle(request, ...match.slice(1));
  }
}

/**
 * The API in memory, over the same rules as the server. It plugs in as axios's adapter,
 * so the app calls it through the same functions as the real one.
 */
export class MemoryApi {
  settings = defaultSettings();
  calendar = new Calendar(offsetChanges);
  accountCreatedOn = this.calendar.dateOf(new Date().toISOString());
  employees = { alex: newEmployee('alex', 'Alex'), kim: newEmployee('kim', 'Kim') };
  /** Every request that reached it. */
  requests = [];
  results = new Map();
  behaviour = { kind: 'success' };

  succeed = () => this.behave({ kind: 'success' });
  delay = (ms) => this.behave({ kind: 'delay', ms });
  failNetwork = () => this.behave({ kind: 'networkError' });
  /** Every call gets a 401, and the refresh is refused. */
  expireSession = () => this.behave({ kind: 'unauthorized' });
  /** Writes get a 403 `reauth_required`, until the next sign-in. */
  requireReauth = () => this.behave({ kind: 'reauthRequired' });
  /** Writes get a 422 with this message. */
  refuse = (message) => this.behave({ kind: 'refusal', message });

  /** The employee that tests sign in as, unless they say otherwise. */
  get me() {
    return this.employees.alex;
  }

  get writes() {
    return this.requests.filter(({ method, url }) => method !== 'GET' && !url.startsWith('/auth/'));
  }

  behave(behaviour) {
    this.behaviour = behaviour;
  }

  /** Stores something as if it came from another phone. Throws what the API would refuse. */
  seed(route, body = {}, employee = this.me) {
    const [method, url] = route.split(' ');
    return routeFor(
      ROUTES,
      method,
      url,
    )({ api: this, employee, body, query: {}, now: new Date().toISOString() });
  }

  /** A known idempotency key gets its first result. */
  once(key, write) {
    const result = this.results.get(key) ?? write();
    if (key) this.results.set(key, result);
    return result;
  }

  adapter = async (config) => {
    const { kind, ms } = this.behaviour;
    if (kind === 'networkError') throw new Error('Network Error');
    if (kind === 'delay') await new Promise((resolve) => setTimeout(resolve, ms));
    const { status, data } = this.answer(config);
    // A file is `{type, bytes}`.
    const { type = 'application/json', bytes = JSON.stringify(data) } = data.bytes ? data : {};
    const body = config.responseType === 'arraybuffer' ? Uint8Array.from(Buffer.from(bytes)).buffer : bytes;
    return { status, data: body, headers: { 'content-type': type }, config };
  };

  answer({ method: verb, url, data, params, headers }) {
    const method = verb.toUpperCase();
    const isJson = String(headers['Content-Type']).includes('json');
    const body = isJson ? JSON.parse(data) : (data ?? {});
    const request = {
      api: this,
      method,
      url,
      body,
      headers,
      query: params ?? {},
      now: new Date().toISOString(),
    };
    this.requests.push(request);

    const open = routeFor(publicRoutes, method, url);
    if (open) return open(request);
    const { kind, message } = this.behaviour;
    const employee = this.employees[headers.Authorization?.replace('Bearer access-', '')];
    if (!employee || kind === 'unauthorized') return refusal(401, 'unauthorized', 'Sign in first.');
    if (method !== 'GET' && kind === 'reauthRequired')
      return refusal(403, 'reauth_required', 'Sign in again.');
    if (method !== 'GET' && kind === 'refusal') return refusal(422, 'refused', message);

    try {
      const handle = routeFor(ROUTES, method, url);
      if (!handle) throw notFound();
      return {
        status: 200,
        data: this.once(headers['Idempotency-Key'], () => handle({ ...request, employee })),
      };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, data: error.toBody(headers['Accept-Language']) };
    }
  }
}
