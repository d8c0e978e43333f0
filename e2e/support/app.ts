import { createRequire } from 'node:module';

import { expect } from '@playwright/test';

const { source: AXE } = createRequire(import.meta.url)('axe-core');

/** Fills in the company's sign-in page, which `open` makes the app open. */
export async function passSignInPage(page, open, { email, password }) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), open()]);
  await popup.locator('[name=email]').fill(email);
  await popup.locator('[name=password]').fill(password);
  const closed = popup.waitForEvent('close');
  await popup.locator('form button').last().click({ noWaitAfter: true });
  await closed;
}

/** The toast's see-through layer spans the screen, and axe judges no contrast under anything. */
function hideToastLayer() {
  const toast = document.querySelector<HTMLElement>('[data-testid=toastAnimatedContainer]');
  if (!toast?.parentElement) return;
  toast.parentElement.style.visibility = 'hidden';
  toast.style.visibility = 'visible';
}

export async function expectAccessible(page) {
  // Evaluated rather than added as a script, which the page's content policy forbids.
  await page.evaluate(AXE);
  await page.evaluate(hideToastLayer);
  const { violations, passes } = await page.evaluate(() => globalThis.axe.run());
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(found).toEqual([]);
  // axe gives no verdict on text whose background it cannot work out.
  const judged = passes.find(({ id }) => id === 'color-contrast')?.nodes.map(({ html }) => html);
  expect(judged).toContainEqual(expect.stringMatching(/^<h[12]/));
}

/** What a person does with the phone, beyond tapping. */
export function appOn(page, url, employee) {
  const context = page.context();
  const ownFiles = `${url}/app/**`;
  const button = (name) => page.getByRole('button', { name, exact: true });
  return {
    button,
    /** Visible text only: screens stay mounted behind the one in front. */
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name) => button(name).last().click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    async signIn(person = employee) {
      if (!page.url().startsWith(url)) await page.goto(`${url}/app/`);
      const start = page.getByRole('button', { name: /company account|företagskonto/ });
      await passSignInPage(page, () => start.click(), person);
      await expect(page.getByRole('tablist')).toBeVisible();
    },
    /** Starts the app afresh, on Home. */
    restart: () => page.goto(`${url}/app/`),
    /** The app's own files stay at hand, as they do on a phone, so it can be restarted offline. */
    async goOffline() {
      await context.route(ownFiles, async (route) => {
        const reply = await fetch(route.request().url());
        const body = Buffer.from(await reply.arrayBuffer());
        await route.fulfill({ status: reply.status, contentType: reply.headers.get('content-type'), body });
      });
      await context.setOffline(true);
    },
    async goOnline() {
      await context.setOffline(false);
      await context.unroute(ownFiles);
    },
    expectAccessible: () => expectAccessible(page),
  };
}
