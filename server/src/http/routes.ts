import type { Server } from 'node:http';

import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
} from 'fastify';
import type { InferType, Schema } from 'yup';

import type { SignedIn } from '../auth/bearer';
import type { Company } from '../companies/company';
import type { Services } from '../services';
import type { Shape } from './shapes';

declare module 'fastify' {
  interface FastifyRequest {
    /** On an employee's routes. */
    account: SignedIn;
    /** On HR's routes: the company whose key was shown. */
    company: Company;
  }
}

interface YupTypes extends FastifyTypeProvider {
  validator: this['schema'] extends Schema ? InferType<this['schema']> : unknown;
  serializer: this['schema'] extends Shape<infer Value> ? Value : unknown;
}

/** Fastify, with `body`, `params` and `querystring` checked and typed by yup schemas, and answers by shapes. */
export type Api = FastifyInstance<
  Server,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  YupTypes
>;

/** Adds one area's routes to a scope. Plugins and hooks that it registers stay its own. */
export type Routes = (api: Api, services: Services) => void | Promise<void>;
