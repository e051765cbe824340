import { pressButton, signIn } from '../support/devices';
import { createLearner } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';
import { openSettings } from '../support/settings';

defineScreenshots('Account', async ({ page, context, t, captureScreen }) => {
  await signIn(page, await createLearner({ isPremium: true }));
  await openSettings(page);
  await context.setOffline(true);
  await page.getByRole('switch', { name: t('settings:reminder.enabled') }).click();
  await page.getByText(t('settings:sync.title')).scrollIntoViewIfNeeded();
  await captureScreen('account-offline');

  await pressButton(page, t('actions.signOut'));
  await captureScreen('account-sign-out');
  await pressButton(page, t('actions.cancel'));

  await pressButton(page, t('settings:deleteAccount.row'));
  await captureScreen('account-delete');

  await pressButton(page, t('settings:deleteAccount.confirm'));
  await page.getByRole('alert').waitFor();
  await captureScreen('account-delete-failed');
});
