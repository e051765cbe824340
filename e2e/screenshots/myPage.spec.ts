import testLogins from '../../dev/test-logins.json';
import { openTab, signIn } from '../support/devices';
import { callApi, createLearner, getToday } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('My Page with history', async ({ page, t, captureScreen }) => {
  const { email, password } = testLogins.find(({ role }) => role === 'premium');
  const { token } = await callApi('/auth/login', { body: { email, password } });
  await callApi('/sync', { token, body: { settings: { dailyQuizLastDate: getToday() } } });
  await signIn(page, { email, password });
  await openTab(page, t('tabs.MyPage'));
  const lastChart = page.getByRole('group', { name: t('stats:metrics.memorisedCount'), exact: true });
  await page.getByText(t('stats:ring.memorised')).first().waitFor();
  await captureScreen('my-page');

  await lastChart.scrollIntoViewIfNeeded();
  await captureScreen('my-page-charts');

  await page.getByRole('radio', { name: t('stats:period.cumulative') }).click();
  await captureScreen('my-page-cumulative');

  await lastChart.getByRole('img').click();
  await captureScreen('my-page-cumulative-charts');
});

defineScreenshots('My Page on the first day', async ({ page, t, captureScreen }) => {
  await signIn(page, await createLearner());
  await openTab(page, t('tabs.MyPage'));
  await page.getByText(t('stats:ring.memorised')).first().waitFor();
  await captureScreen('my-page-empty');
});
