import { randomUUID } from 'node:crypto';

import { advanceClock, expect, freezeMonotonicClock, openTab, pressButton, signIn, test } from '../support/devices';
import { buildProgress, createLearner, DAY_MS } from '../support/learners';
import { openArticle } from '../support/reader';
import { excludeOtherWords, leaveFeedback, startSession, typeSpelling } from '../support/study';

function buildPastEvent(daysAgo) {
  const startedAt = new Date(Date.now() - daysAgo * DAY_MS);
  return {
    id: randomUUID(),
    kind: 'quiz',
    startedAt,
    localDate: startedAt.toLocaleDateString('en-CA', { timeZone: 'Asia/Tokyo' }),
    durationSec: 60,
    wordsStudied: 10,
    readingWords: null,
    readingSec: null,
    sourceId: null,
    updatedAt: startedAt,
  };
}

test('spelling a word updates the phase ring', async ({ page }) => {
  const learner = await createLearner();
  const word = learner.content.words.find(({ headword }) => headword === 'invoice');
  await excludeOtherWords(learner, [word]);
  await learner.syncData({ progress: [buildProgress(word, { phase: 'memorised' })] });
  await signIn(page, learner);
  await openTab(page, 'My Page');
  await expect(page.getByRole('group', { name: 'Memorised: 1 word' })).toBeVisible();

  await openTab(page, 'Words');
  await startSession(page);
  await typeSpelling(page, ' Invoice ');
  await leaveFeedback(page);
  await pressButton(page, 'Back to Home');

  await openTab(page, 'My Page');
  await expect(page.getByRole('group', { name: 'Spelled: 1 word' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Memorised: 0 words' })).toBeVisible();
});

test('600 words read in 3 minutes are 200 WPM for today', async ({ page }) => {
  await signIn(page, await createLearner());
  await freezeMonotonicClock(page);
  await openArticle(page);
  await advanceClock(page, 180_000);
  await pressButton(page, 'Finish');
  await expect(page.getByRole('img', { name: '200 WPM' })).toBeVisible();
  await page.reload();

  await openTab(page, 'My Page');
  const todayButton = page.getByRole('group', { name: 'Reading speed' }).getByRole('button').last();
  await expect(todayButton).toHaveAccessibleName(/: 200 WPM$/);
});

test('tapping the cumulative chart shows the running total of that day', async ({ page }) => {
  const learner = await createLearner();
  await learner.syncData({ events: [1000, 600, 0].map(buildPastEvent) });
  await signIn(page, learner);
  await openTab(page, 'My Page');
  await page.getByRole('radio', { name: 'Cumulative' }).click();
  const chart = page.getByRole('group', { name: 'Words studied' }).getByRole('img', { name: 'words' });
  await expect(chart).toContainText('30 words');

  await chart.tap();
  await expect(chart).toContainText('20 words');
});
