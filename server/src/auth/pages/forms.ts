import type { Language } from '@timecard/domain';

import type { Identity } from '../identities';
import { MIN_PASSWORD_LENGTH } from '../passwords';
import { html, type Html } from './html';
import { page } from './layout';
import { WORDS } from './words';

const problemBox = (problem?: string): Html | undefined =>
  problem ? html`<p class="problem" id="problem" role="alert">${problem}</p>` : undefined;

function passwordField(language: Language, label: string, attributes: Html): Html {
  const { show, hide } = WORDS[language];
  return html`<label for="password">${label}</label>
    <div class="password">
      <input
        id="password"
        name="password"
        type="password"
        autocapitalize="none"
        spellcheck="false"
        required
        ${attributes}
      />
      <button type="button" data-show="${show}" data-hide="${hide}" hidden>${show}</button>
    </div>`;
}

export function signInPage(language: Language, email: string, problem?: string): string {
  const words = WORDS[language];
  // Not type="email": browsers refuse or rewrite addresses with letters such as å.
  return page(
    language,
    words.signIn,
    html`<p>${words.signInLead}</p>
      ${problemBox(problem)}
      <form method="post">
        <label for="email">${words.email}</label>
        <input
          id="email"
          name="email"
          value="${email}"
          inputmode="email"
          autocomplete="username"
          autocapitalize="none"
          spellcheck="false"
          required
          ${!email && html`autofocus`}
        />
        ${passwordField(
          language,
          words.password,
          html`autocomplete="current-password" ${!!email && html`autofocus`}
          ${!!problem && html`aria-describedby="problem"`}`,
        )}
        <button class="button" type="submit">${words.signIn}</button>
      </form>
      <p class="hint">${words.forgot}</p>`,
  );
}

export function companyChoicePage(language: Language, identities: Identity[]): string {
  const words = WORDS[language];
  const choices = identities.map(
    ({ id, companyName }) =>
      html`<button class="button quiet" name="account" value="${id}">${companyName}</button>`,
  );
  return page(
    language,
    words.chooseCompany,
    html`<p>${words.chooseCompanyLead}</p>
      <form method="post">${choices}</form>`,
  );
}

export function invitationPage(language: Language, identity: Identity, problem?: string): string {
  const words = WORDS[language];
  return page(
    language,
    words.invitation,
    html`<p>${words.invitationLead(identity.firstName, identity.companyName)}</p>
      ${problemBox(problem)}
      <form method="post">
        <label for="email">${words.email}</label>
        <input id="email" name="email" value="${identity.workEmail}" autocomplete="username" readonly />
        ${passwordField(
          language,
          words.newPassword,
          html`autocomplete="new-password" minlength="${`${MIN_PASSWORD_LENGTH}`}" autofocus
          ${problem ? html`aria-invalid="true" aria-describedby="problem hint"` : html`aria-describedby="hint"`}`,
        )}
        <p class="hint" id="hint">${words.passwordHint(MIN_PASSWORD_LENGTH)}</p>
        <button class="button" type="submit">${words.savePassword}</button>
      </form>`,
  );
}
