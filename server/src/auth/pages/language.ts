import type { IncomingHttpHeaders } from 'node:http';

import type { Language } from '@timecard/domain';

import { languageOf } from '../../http/errors';

/** The app's own language, from `ui_locales`, comes before the browser's. */
export function pageLanguageOf({ headers }: { headers: IncomingHttpHeaders }, uiLocales?: unknown): Language {
  const wishes = typeof uiLocales === 'string' ? uiLocales.split(' ') : [];
  return languageOf({ headers: { 'accept-language': [...wishes, headers['accept-language']].join() } });
}
