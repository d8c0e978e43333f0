import { createHash } from 'node:crypto';

import type { Language } from '@timecard/domain';

import { Html, html } from './html';
import { STYLE } from './style';

// The forms work without this. It lets people see what they typed, and makes a double tap one submission.
const SCRIPT = `
for (const button of document.querySelectorAll('.password button')) {
  const input = button.previousElementSibling;
  button.hidden = false;
  button.onclick = () => {
    const show = input.type === 'password';
    input.type = show ? 'text' : 'password';
    button.textContent = show ? button.dataset.hide : button.dataset.show;
  };
}
let sentAt = -Infinity;
addEventListener('submit', (event) => {
  if (event.timeStamp - sentAt < 5000) event.preventDefault();
  else sentAt = event.timeStamp;
});`;

const sourceOf = (inline: string): string =>
  `'sha256-${createHash('sha256').update(inline).digest('base64')}'`;

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000',
  // An invitation's address is a secret.
  'referrer-policy': 'no-referrer',
  // No form-action: browsers apply it to the redirect back to the app too.
  'content-security-policy': `default-src 'none'; style-src ${sourceOf(STYLE)}; script-src ${sourceOf(SCRIPT)}; img-src data:; base-uri 'none'; frame-ancestors 'none'`,
};

const INLINE_STYLE = new Html(`<style>${STYLE}</style>`);
const INLINE_SCRIPT = new Html(`<script>${SCRIPT}</script>`);

export const page = (language: Language, title: string, content: Html): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title} · Timecard</title>
        ${INLINE_STYLE}
      </head>
      <body>
        <header>
          <div>
            <svg
              viewBox="0 0 96 96"
              fill="none"
              stroke="currentColor"
              stroke-width="7"
              stroke-linecap="round"
              stroke-linejoin="round"
              aria-hidden="true"
            >
              <path
                d="M48 11a37 37 0 1 0 0 74 37 37 0 1 0 0-74ZM36 40 48 52 64 33M48 12v7M84 48h-7M48 84v-7M12 48h7"
              />
            </svg>
            Timecard
          </div>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${INLINE_SCRIPT}
      </body>
    </html>`.markup;
