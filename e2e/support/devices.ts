import { expect, test as base } from '@playwright/test';

import { API_URL } from './environment';

export { expect };

/** Points the page at the test server and hides the developer panel, unless it has dev settings already. */
async function prepareContext(context, pageErrors) {
  context.on('weberror', (error) => pageErrors.push(error.error()));
  await context.addInitScript(
    (settings) => {
      if (location.protocol === 'http:' && !localStorage.getItem('dev/settings'))
        localStorage.setItem('dev/settings', settings);
    },
    JSON.stringify({ apiUrl: API_URL, isPanelHidden: true }),
  );
}

/** `page` is a fresh install, and `openDevice` gives another. An uncaught error in any page fails the test. */
export const test = base.extend({
  context: async ({ context }, use) => {
    const pageErrors = [];
    await prepareContext(context, pageErrors);
    await use(context);
    expect(pageErrors).toEqual([]);
  },
  openDevice: async ({ browser }, use) => {
    const pageErrors = [];
    const contexts = [];
    await use(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the app and signs in through the Welcome screen, in either language. */
export async function signIn(page, { email, password }) {
  await page.goto('/');
  const passwordField = page.getByLabel(/^(Password|パスワード)$/);
  await page.getByLabel(/^(E-mail address|メールアドレス)$/).fill(email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}

export function advanceClock(page, durationMs) {
  return page.evaluate((milliseconds) => globalThis.genbaDev.clock.advanceTime(milliseconds), durationMs);
}

/** Stops real time from adding to durations, so that only `advanceClock` does. */
export function freezeMonotonicClock(page) {
  return page.evaluate(() => {
    const { clock } = globalThis.genbaDev;
    const baseTime = clock.getMonotonicTime() - clock.offsetMs;
    clock.getMonotonicTime = () => baseTime + clock.offsetMs;
  });
}

/** Sends the app to the background, or brings it back. */
export function setForeground(page, isForeground) {
  return page.evaluate(
    (visibilityState) => {
      Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Asserts the phase counts on an industry's Home card, such as `{ Unstudied: 190, Studying: 10 }`. */
export async function expectPhaseCounts(page, industryName, countsByPhase) {
  const card = page.getByRole('group', { name: industryName, exact: true });
  for (const [phase, count] of Object.entries(countsByPhase)) {
    await expect(card.getByRole('group', { name: `${phase} ${count}`, exact: true })).toBeVisible();
  }
}
