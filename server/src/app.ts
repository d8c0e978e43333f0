import Fastify, { LogController, type FastifyInstance } from 'fastify';

import { hrAbsenceRoutes } from './absences/hr-routes';
import { absenceRoutes } from './absences/routes';
import { invitationRoutes } from './auth/invitation-routes';
import { decoratePublicUrl, signInRoutes } from './auth/routes';
import { isDevelopmentApp, type SiteOptions } from './auth/site';
import { hrChangeRoutes } from './changes/routes';
import { clockRoutes, hrClockRoutes } from './clock/routes';
import { hrSettingsRoutes, hrHolidayRoutes, hrScheduleRoutes } from './companies/hr-routes';
import { settingsRoutes } from './companies/routes';
import { deletionRoutes, hrDeletionRoutes } from './deletion/routes';
import { hrEmployeeRoutes } from './employees/routes';
import { hrExportRoutes } from './exports/routes';
import { hrExpenseRoutes } from './expenses/hr-routes';
import { receiptRoutes } from './expenses/receipt-routes';
import { expenseRoutes } from './expenses/routes';
import { fileRoutes, hrFileRoutes } from './files/routes';
import { answerError, unknownRoute } from './http/errors';
import { employeeGuard, hrGuard, type Guard } from './http/guards';
import { healthRoutes } from './http/health';
import { MAX_BODY_BYTES, readInputStrictly } from './http/input';
import { loggerOf, logResponse, type LogOptions } from './http/logging';
import { serveOpenApi } from './http/openapi';
import type { Api, Routes } from './http/routes';
import { webAppRoutes } from './operation/web-app';
import { hrPayslipRoutes, payslipRoutes } from './payslips/routes';
import { hrPeriodRoutes } from './periods/hr-routes';
import { periodRoutes } from './periods/routes';
import { hrProfileRoutes, profileRoutes } from './profile/routes';
import type { Services } from './services';

// prettier-ignore
const EMPLOYEE_ROUTES: Routes[] = [
  settingsRoutes,
  clockRoutes,
  periodRoutes,
  absenceRoutes,
  profileRoutes,
  fileRoutes,
  expenseRoutes,
  receiptRoutes,
  payslipRoutes,
  deletionRoutes,
];

// prettier-ignore
const HR_ROUTES: Routes[] = [
  hrClockRoutes,
  hrEmployeeRoutes,
  hrFileRoutes,
  hrSettingsRoutes,
  hrHolidayRoutes,
  hrScheduleRoutes,
  hrPeriodRoutes,
  hrAbsenceRoutes,
  hrExportRoutes,
  hrChangeRoutes,
  hrExpenseRoutes,
  hrProfileRoutes,
  hrPayslipRoutes,
  hrDeletionRoutes,
];

/** For a whole request to arrive, so that a stalled upload does not hold its connection for ever. */
const REQUEST_TIMEOUT_MS = 300_000;

/** Room for a phone to send a long queue at once, and to refresh its screens meanwhile. */
const DEFAULT_RATE_LIMIT = 3000;

export interface AppOptions extends SiteOptions {
  /** The folder of the app's web build. */
  webDir?: string;
  /** Requests a minute for each employee, and for each company's HR system. */
  rateLimit?: number;
  /** Nothing is logged without it. */
  log?: LogOptions;
}

interface Scope {
  routes: Routes[];
  prefix?: string;
  access?: { scheme: 'employee' | 'hrKey'; guard: Guard };
}

function addScope(app: FastifyInstance, services: Services, { routes, prefix, access }: Scope): void {
  void app.register(
    async (scope) => {
      scope.addHook('onRoute', (route) => {
        route.schema = { security: access ? [{ [access.scheme]: [] }] : [], ...route.schema };
      });
      if (access) {
        scope.addHook('onRequest', (request, reply) => {
          void reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
          return access.guard(request, reply);
        });
      }
      for (const add of routes) void scope.register(async (area) => add(area as Api, services));
    },
    { prefix },
  );
}

export async function buildApp(services: Services, options: AppOptions = {}): Promise<FastifyInstance> {
  const { rateLimit = DEFAULT_RATE_LIMIT, log } = options;
  const app = Fastify({
    logger: log ? loggerOf(log) : false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 300 },
    frameworkErrors: answerError,
    // A request on an open connection is still served while the server shuts down.
    return503OnClosing: false,
  });
  app.decorateRequest('account').decorateRequest('company');
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(unknownRoute(), request, reply));
  if (log) app.addHook('onResponse', logResponse);
  readInputStrictly(app);
  await serveOpenApi(app);

  decoratePublicUrl(app, options);
  if (options.allowsDevelopmentApps) {
    await app.register(import('@fastify/cors'), {
      origin: (origin, answer) => answer(null, isDevelopmentApp(origin ?? '')),
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
    });
  }

  addScope(app, services, { routes: [healthRoutes, signInRoutes(options), invitationRoutes] });
  if (options.webDir) addScope(app, services, { routes: [webAppRoutes(options.webDir)] });
  addScope(app, services, {
    routes: EMPLOYEE_ROUTES,
    access: { scheme: 'employee', guard: employeeGuard(services, rateLimit) },
  });
  addScope(app, services, {
    routes: HR_ROUTES,
    prefix: '/hr',
    access: { scheme: 'hrKey', guard: hrGuard(services, rateLimit) },
  });
  return app;
}
