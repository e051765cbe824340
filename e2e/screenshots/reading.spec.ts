import { randomUUID } from 'node:crypto';

import { advanceClock, openTab, pressButton, signIn } from '../support/devices';
import { buildProgress, createLearner, getToday } from '../support/learners';
import { getToken, longPressToken, openArticle, scrollUntilMounted } from '../support/reader';
import { defineScreenshots } from '../support/screenshots';

function buildReadingEvent(article, readingSec) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    kind: 'reading',
    sourceId: article.id,
    startedAt: now,
    updatedAt: now,
    localDate: getToday(),
    durationSec: readingSec,
    wordsStudied: 0,
    readingWords: article.wordCount,
    readingSec,
  };
}

defineScreenshots('Reading with history', async ({ page, context, t, captureScreen }) => {
  const learner = await createLearner({ industryNames: ['Hotels', 'Dining'] });
  const { words, articles } = learner.content;
  const finishedArticle = articles.find(({ level }) => level === 2);
  await learner.syncData({
    progress: words.slice(0, 30).map((word) => buildProgress(word, {})),
    events: [buildReadingEvent(finishedArticle, Math.round(finishedArticle.wordCount / 3))],
  });
  await signIn(page, learner);
  await openTab(page, t('tabs.Reading'));
  await captureScreen('reading-list');

  await pressButton(page, t('reading:filter.others'));
  await captureScreen('reading-industries');
  await context.setOffline(true);
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen('reading-list-offline');
  await context.setOffline(false);
  await page.getByRole('radio').first().click();

  await openArticle(page);
  await pressButton(page, t('reading:reader.startPacemaker'));
  await advanceClock(page, 5_000);
  await captureScreen('reader');
  await pressButton(page, t('reading:reader.pausePacemaker'));

  await getToken(page, 'duty').click();
  await captureScreen('dictionary-locked');
  await page.keyboard.press('Escape');
  await scrollUntilMounted(page, getToken(page, 'cancellation'));
  await getToken(page, 'cancellation').click();
  await captureScreen('dictionary-term');
  await page.keyboard.press('Escape');

  await advanceClock(page, 165_000);
  await pressButton(page, t('reading:reader.finish'));
  await captureScreen('reading-result');
});

defineScreenshots('First reading', async ({ page, context, t, captureScreen }) => {
  await signIn(page, await createLearner());
  await openArticle(page, 'The First Five Minutes');
  await pressButton(page, t('reading:reader.textSize'));
  await captureScreen('reader-hints');
  await pressButton(page, t('reading:reader.finish'));
  await captureScreen('reading-result-uncounted');
  await pressButton(page, t('actions.done'));

  await openArticle(page);
  await longPressToken(page, 'rainy');
  await captureScreen('reader-phrase');
  await longPressToken(page, 'fewer');
  await pressButton(page, t('reading:phrase.adjust'));
  await captureScreen('reader-adjust');
  await page.keyboard.press('Escape');

  await getToken(page, 'watching').click();
  await captureScreen('dictionary-general');
  await page.keyboard.press('Escape');
  await getToken(page, 'Mori,').click();
  await captureScreen('dictionary-not-found');
  await page.keyboard.press('Escape');
  await context.setOffline(true);
  await scrollUntilMounted(page, getToken(page, 'cancellation'));
  await getToken(page, 'cancellation').click();
  await captureScreen('dictionary-offline');
});
