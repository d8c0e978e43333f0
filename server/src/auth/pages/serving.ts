import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Api } from '../../http/routes';
import { pageLanguageOf } from './language';
import { PAGE_HEADERS } from './layout';
import { failurePage } from './notices';

export const sendPage = (reply: FastifyReply, status: number, page: string): FastifyReply =>
  reply.code(status).headers(PAGE_HEADERS).send(page);

/** A form's field as storable text, whatever was posted. */
export function postedField({ body }: FastifyRequest, name: string): string {
  const value = (body as Record<string, unknown> | null | undefined)?.[name];
  return typeof value === 'string' ? value.replaceAll('\0', '') : '';
}

/** Makes a scope take forms, and answer its faults with a page. */
export async function servePages(api: Api): Promise<void> {
  await api.register(formbody);
  api.setErrorHandler<FastifyError>((error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    return sendPage(reply, status, failurePage(pageLanguageOf(request)));
  });
}
