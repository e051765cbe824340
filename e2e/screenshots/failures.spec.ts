import { pressButton, signIn } from '../support/devices';
import { createLearner } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('Storage failure', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  await signIn(page, learner);
  await page.getByRole('button', { name: learner.content.units[0].title }).waitFor();
  await page.evaluate(() => {
    globalThis.genbaDev.storage.multiSet = () => Promise.reject(new Error('multiSet failed'));
  });
  await page.getByText(t('words:home.study'), { exact: true }).click();
  await pressButton(page, t('study:setup.start'));
  await pressButton(page, t('study:session.dontKnow'));
  await pressButton(page, t('actions.close'));
  await page.getByText(t('notices.storageFailure')).waitFor();
  await captureScreen('storage-write-failed');

  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!key.startsWith('dev/')) throw new Error(`getItem failed for key ${key}`);
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await page.getByText(t('errors.storageReadTitle')).waitFor();
  await captureScreen('storage-read-failed');
});

defineScreenshots('Crash', async ({ page, t, captureScreen }) => {
  const { email, password } = await createLearner();
  await page.goto('/');
  await page.getByLabel(t('auth:email')).fill(email);
  await page.getByLabel(t('auth:password'), { exact: true }).fill(password);
  // The signed-in navigator calls `onOpen` when it mounts.
  await page.evaluate(() => {
    globalThis.genbaDev.reminders.onOpen = () => {
      throw new Error('onOpen failed');
    };
  });
  await pressButton(page, t('auth:signIn'));
  await page.getByText(t('errors.crashTitle')).waitFor();
  await captureScreen('crash');
});
