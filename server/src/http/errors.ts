import { LANGUAGES, Refusal, type Language, type Words } from '@timecard/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { codeOf, DatabaseAway } from '../db/errors';

/** The most wanted language of `Accept-Language` that we speak, or else English. */
export function languageOf({ headers }: Pick<FastifyRequest, 'headers'>): Language {
  const wishes = (headers['accept-language'] ?? '').split(',').map((wish) => ({
    language: LANGUAGES.find((language) => language === wish.trim().split(/[-;]/)[0]!.toLowerCase()),
    weight: Number(/;\s*q=([\d.]+)/.exec(wish)?.[1] ?? 1),
  }));
  const spoken = wishes.filter(({ language, weight }) => language && weight > 0);
  return spoken.sort((a, b) => b.weight - a.weight)[0]?.language ?? 'en';
}

const refusal = (status: number, code: string, words: Words): Refusal => new Refusal(code, words, {}, status);

export const unknownRoute = (): Refusal =>
  refusal(404, 'unknown_route', { en: 'There is no such route.', sv: 'Adressen finns inte.' });

export const unsupportedContentType = (): Refusal =>
  refusal(415, 'unsupported_content_type', {
    en: 'This route does not take that Content-Type. JSON is sent as application/json.',
    sv: 'Adressen tar inte emot denna Content-Type. JSON skickas som application/json.',
  });

export const notUtf8 = (): Refusal =>
  refusal(400, 'malformed_json', { en: 'The body is not UTF-8.', sv: 'Innehållet är inte UTF-8.' });

function tooLarge(bytes: number): Refusal {
  const limit = bytes >= 2 ** 20 ? `${Math.floor(bytes / 2 ** 20)} MB` : `${Math.floor(bytes / 2 ** 10)} KB`;
  return refusal(413, 'too_large', {
    en: `The request is larger than the limit of ${limit}.`,
    sv: `Begäran är större än gränsen på ${limit}.`,
  });
}

function refusalOf(error: Error & { statusCode?: number }, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseAway) {
    return refusal(503, 'unavailable', {
      en: 'The service is unavailable for the moment. Try again shortly.',
      sv: 'Tjänsten är tillfälligt otillgänglig. Försök igen om en stund.',
    });
  }
  const { statusCode = 500 } = error;
  if (codeOf(error) === 'FST_ERR_CTP_BODY_TOO_LARGE') return tooLarge(request.routeOptions.bodyLimit);
  if (codeOf(error) === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return refusal(400, 'malformed_json', {
      en: 'The body is not valid JSON.',
      sv: 'Innehållet är inte giltig JSON.',
    });
  }
  if (statusCode === 415) return unsupportedContentType();
  if (statusCode >= 400 && statusCode < 500) {
    return refusal(statusCode, 'bad_request', {
      en: `The request could not be read: ${error.message}`,
      sv: `Begäran kunde inte läsas: ${error.message}`,
    });
  }
  return refusal(500, 'internal_error', {
    en: 'Something went wrong on the server. Try again shortly.',
    sv: 'Något gick fel på servern. Försök igen om en stund.',
  });
}

/** Answers any error as a refusal in the request's language. */
export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const answer = refusalOf(error, request);
  if (answer.status >= 500) request.log.error({ err: error }, 'request failed');
  void reply
    .code(answer.status)
    .type('application/json; charset=utf-8')
    .removeHeader('content-disposition')
    .send(answer.toBody(languageOf(request)));
}
