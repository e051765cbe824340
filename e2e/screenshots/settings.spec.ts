import { pressButton, signIn } from '../support/devices';
import { createLearner } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';
import { openSettings } from '../support/settings';

defineScreenshots('Settings', async ({ page, t, captureScreen }) => {
  await signIn(page, await createLearner({ industryNames: ['Hotels', 'Dining'], settings: { reminderEnabled: true } }));
  await page.evaluate(() => globalThis.genbaDev.reminders.setPermission('denied'));
  await openSettings(page);
  await captureScreen('settings');

  await page.getByRole('button', { name: t('settings:reminder.time') }).click();
  await captureScreen('settings-time');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: t('settings:voice.title') }).click();
  await captureScreen('settings-voice');
  await page.keyboard.press('Escape');

  await page.getByText(t('settings:version')).scrollIntoViewIfNeeded();
  await captureScreen('settings-about');

  await pressButton(page, t('settings:licenses.title'));
  await captureScreen('licenses');

  await page.getByRole('button', { name: 'source-serif-4' }).click();
  await captureScreen('license');
});
