import type { Language } from '@timecard/domain';

import { html } from './html';
import { page } from './layout';
import { WORDS } from './words';

const withAppLink = (language: Language, title: string, lead: string): string =>
  page(
    language,
    title,
    html`<p>${lead}</p>
      <a class="button" href="/app/">${WORDS[language].openInBrowser}</a>`,
  );

export const passwordSavedPage = (language: Language, email: string): string =>
  withAppLink(language, WORDS[language].passwordSaved, WORDS[language].passwordSavedLead(email));

export const linkSpentPage = (language: Language): string =>
  withAppLink(language, WORDS[language].linkSpent, WORDS[language].linkSpentLead);

export const signInExpiredPage = (language: Language): string =>
  page(language, WORDS[language].signInStopped, html`<p>${WORDS[language].signInExpiredLead}</p>`);

export const badRequestPage = (language: Language, detail: string): string =>
  page(
    language,
    WORDS[language].signInStopped,
    html`<p>${WORDS[language].badRequestLead}</p>
      <p class="problem" lang="en">${detail}</p>`,
  );

export const failurePage = (language: Language): string =>
  page(language, WORDS[language].failed, html`<p>${WORDS[language].failedLead}</p>`);
