import { openTab, pressButton, signIn } from '../support/devices';
import { buildProgress, createLearner } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';

const CONTENT_URL_PATTERN = '**/content?*';

/** Leaves the requests that match `urlPattern` unanswered until the returned function aborts them. */
async function suspendRequests(page, urlPattern) {
  let abortRequests;
  const abortSignal = new Promise((resolve) => (abortRequests = resolve));
  await page.route(urlPattern, (route) => abortSignal.then(() => route.abort()));
  return abortRequests;
}

/** Answers content downloads with `fields` in place of the server's. */
function overrideContent(page, fields) {
  return page.route(CONTENT_URL_PATTERN, async (route) => {
    const response = await route.fetch({ headers: { authorization: route.request().headers().authorization } });
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

defineScreenshots('First sync', async ({ page, t, captureScreen }) => {
  const abortRequests = await suspendRequests(page, '**/sync');
  await signIn(page, await createLearner());
  await captureScreen('first-sync-loading');

  abortRequests();
  await page.getByText(t('auth:firstSync.failed')).waitFor();
  await captureScreen('first-sync-retry');
});

defineScreenshots('Daily Quiz and Home without content', async ({ page, t, captureScreen }) => {
  const abortRequests = await suspendRequests(page, CONTENT_URL_PATTERN);
  await signIn(page, await createLearner({ settings: { dailyQuizLastDate: null } }));
  await page.getByText(t('study:quiz.title')).waitFor();
  await captureScreen('daily-quiz-loading');

  abortRequests();
  await page.getByText(t('study:quiz.loadFailed')).waitFor();
  await captureScreen('daily-quiz-retry');

  await pressButton(page, t('study:quiz.skip'));
  await suspendRequests(page, CONTENT_URL_PATTERN);
  await pressButton(page, t('actions.retry'));
  await captureScreen('home-loading');
});

defineScreenshots('Session without questions', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  const [word] = learner.content.words;
  await learner.syncData({ progress: [buildProgress(word, {})] });
  // A four-choice question cannot be built from one word.
  await overrideContent(page, { words: [word] });
  await signIn(page, learner);
  await pressButton(page, t('words:today.review'));
  await page.getByText(t('study:session.empty')).waitFor();
  await captureScreen('study-empty');
});

defineScreenshots('Removed dialogue', async ({ page, context, t, captureScreen }) => {
  const learner = await createLearner();
  await signIn(page, learner);
  await openTab(page, t('tabs.Conversation'));
  await page.getByRole('button', { name: learner.content.dialogues[0].title }).click();

  await overrideContent(page, { tombstones: learner.content.dialogues.map(({ id }) => ({ id })) });
  // Reconnecting refreshes the content.
  await context.setOffline(true);
  await context.setOffline(false);
  await page.getByText(t('dialogues:removed')).waitFor();
  await captureScreen('dialogue-removed');

  await page.getByText(t('actions.back'), { exact: true }).click();
  await captureScreen('dialogue-list-empty');
});
