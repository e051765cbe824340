import { advanceClock, expect, pressButton, setForeground, signIn, test } from '../support/devices';
import { createLearner } from '../support/learners';
import { openSettings } from '../support/settings';

test('a reminder set 2 minutes ahead is scheduled, and its tap opens the Daily Quiz', async ({ page }) => {
  const date = new Date(Date.now() + 120_000);
  const time = date.toLocaleTimeString('en-GB', { timeZone: 'Asia/Tokyo', timeStyle: 'short' });
  const [hour, minute] = time.split(':').map(Number);
  await signIn(page, await createLearner());
  await openSettings(page);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await pressButton(page, 'Time: 20:00');
  await page.getByRole('radio', { name: `Hour: ${hour}`, exact: true }).click();
  await page.getByRole('radio', { name: `Minute: ${minute - (minute % 5)}`, exact: true }).click();
  for (let stepCount = 0; stepCount < minute % 5; stepCount += 1) await pressButton(page, 'One minute later');
  await pressButton(page, 'Save');
  await expect.poll(() => page.evaluate(() => globalThis.genbaDev.reminders.scheduledReminder?.time)).toBe(time);

  await setForeground(page, false);
  await advanceClock(page, 120_000);
  await setForeground(page, true);
  await page.evaluate(() => globalThis.genbaDev.reminders.fireOpen());
  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  await expect(page.getByText('Daily Quiz', { exact: true })).toBeVisible();
});
