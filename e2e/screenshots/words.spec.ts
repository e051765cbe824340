import testLogins from '../../dev/test-logins.json';
import { pressButton, signIn } from '../support/devices';
import { buildProgress, callApi, createLearner, getToday } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('Home with history', async ({ page, context, t, captureScreen }) => {
  const { email, password } = testLogins.find(({ role }) => role === 'premium');
  const { token } = await callApi('/auth/login', { body: { email, password } });
  await callApi('/sync', { token, body: { settings: { dailyQuizLastDate: getToday() } } });
  await signIn(page, { email, password });
  await page.getByRole('button', { name: '予約' }).first().waitFor();
  await captureScreen('home');

  await context.setOffline(true);
  await captureScreen('home-offline');

  await pressButton(page, t('words:home.search'));
  await page.getByRole('searchbox').fill('room');
  await captureScreen('word-search');
});

defineScreenshots('Home on the first day', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  await signIn(page, learner);
  await page.getByRole('button', { name: learner.content.units[0].title }).waitFor();
  await page.getByText(t('words:guide.type.message')).scrollIntoViewIfNeeded();
  await captureScreen('home-first-day');
});

defineScreenshots('Word list', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  const { words, units } = learner.content;
  await learner.syncData({
    progress: [
      buildProgress(words[0], { step1Streak: 2, wrongCount: 1 }),
      buildProgress(words[2], { phase: 'memorised' }),
    ],
  });
  await signIn(page, learner);
  await pressButton(page, units[0].title);
  await captureScreen('word-list');

  await page.getByRole('button', { name: words[0].meaningsJa[0] }).first().click();
  await captureScreen('word-detail');
  await page.keyboard.press('Escape');

  await pressButton(page, t('words:list.select'));
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen('word-list-selecting');

  await pressButton(page, t('words:list.markKnown', { count: 1 }));
  await page.getByRole('radio', { name: units[2].title }).click();
  await captureScreen('word-list-locked');
});

defineScreenshots('Home with every word spelled', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  const freeWords = learner.content.words.filter((word) => !word.isLocked);
  await learner.syncData({ progress: freeWords.map((word) => buildProgress(word, { phase: 'spelled' })) });
  await signIn(page, learner);
  await page.getByText(t('words:completed.title')).waitFor();
  await captureScreen('home-completed');
});
