import { randomUUID } from 'node:crypto';

import { expect, expectPhaseCounts, pressButton, signIn, test } from '../support/devices';
import { buildProgress, callApi, createLearner } from '../support/learners';
import { openSettings } from '../support/settings';

async function createLearnerWithProgress() {
  const learner = await createLearner();
  await learner.syncData({ progress: [buildProgress(learner.content.words[0], { phase: 'spelled' })] });
  return learner;
}

async function signOut(page) {
  await openSettings(page);
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
}

async function submitCredentials(page, { email, password }) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function signInWithApple(page, subject) {
  await page.evaluate((identityToken) => {
    globalThis.genbaDev.appleSignIn.requestCredential = async () => ({
      identityToken,
      authorizationCode: 'dev',
      nonce: crypto.randomUUID(),
    });
  }, `dev:${subject}`);
  await pressButton(page, 'Sign in with Apple');
}

test('deleting the account erases every device, and signing in again fails', async ({ page, openDevice }) => {
  const learner = await createLearnerWithProgress();
  const wordId = learner.content.words[0].id;
  const devices = [page, await openDevice()];
  for (const device of devices) {
    await signIn(device, learner);
    await expect.poll(() => readStorage(device)).toContain(wordId);
  }

  await openSettings(page);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete permanently');

  for (const device of devices) {
    await expect(device.getByText('Your account has been deleted.')).toBeVisible();
    await expect.poll(() => readStorage(device)).not.toMatch(new RegExp(`${wordId}|${learner.email}|sessionToken`));
  }
  await submitCredentials(page, learner);
  await expect(page.getByText('The e-mail address or password is incorrect.')).toBeVisible();
});

test('a change that was unsent at sign-out uploads at the next sign-in', async ({ page, context }) => {
  const learner = await createLearnerWithProgress();
  await signIn(page, learner);
  await expectPhaseCounts(page, 'Hotels', { Spelled: 1 });
  await openSettings(page);
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await pressButton(page, 'Back');
  await signOut(page);

  await context.setOffline(false);
  await submitCredentials(page, learner);
  await expectPhaseCounts(page, 'Hotels', { Spelled: 1 });
  await expect.poll(async () => (await learner.syncData()).settings.reminderEnabled).toBe(true);
});

test('Apple sign-in creates an account and returns to it', async ({ page }) => {
  const subject = randomUUID();
  await page.goto('/');
  await page.getByLabel('E-mail address').waitFor();
  await signInWithApple(page, subject);
  await page.getByRole('checkbox', { name: 'Hotels' }).click();
  await pressButton(page, 'Start with 1 industry');
  await signOut(page);

  await signInWithApple(page, subject);
  await pressButton(page, 'Skip');
  await expect(page.getByRole('button', { name: 'Study Hotels' })).toBeVisible();
});

test('the e-mailed code resets the password and revokes other sessions', async ({ page }) => {
  const learner = await createLearner();
  const password = 'a brand new password';
  const readMailbox = () => callApi(`/dev/mailbox?email=${encodeURIComponent(learner.email)}`);
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(learner.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');

  await expect.poll(readMailbox).toHaveLength(1);
  const [mail] = await readMailbox();
  await page.getByLabel('6-digit code').fill(mail.body.match(/\b\d{6}\b/)[0]);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await pressButton(page, 'Reset and sign in');

  await expect(page.getByRole('button', { name: 'Study Hotels' })).toBeVisible();
  await expect(learner.syncData()).rejects.toThrow('401');
  await expect(callApi('/auth/login', { body: { email: learner.email, password } })).resolves.toHaveProperty('token');
});
