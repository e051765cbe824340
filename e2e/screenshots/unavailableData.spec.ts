import { openTab, pressButton, signIn } from '../support/devices';
import { buildProgress, createLearner } from '../support/learners';
import { getToken, openArticle } from '../support/reader';
import { CONTENT_URL_PATTERN, overrideContent, suspendRequests } from '../support/requests';
import { openRoute } from '../support/routes';
import { defineScreenshots } from '../support/screenshots';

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

defineScreenshots('Tabs without content', async ({ page, t, captureScreen }) => {
  const abortRequests = await suspendRequests(page, CONTENT_URL_PATTERN);
  await signIn(page, await createLearner());
  for (const [tab, name] of Object.entries({
    Conversation: 'dialogue-list',
    Reading: 'reading-list',
    MyPage: 'my-page',
  })) {
    await openTab(page, t(`tabs.${tab}`));
    await captureScreen(`${name}-loading`);
  }

  abortRequests();
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await captureScreen('my-page-retry');
});

defineScreenshots('Pushed screens without content', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  const [{ industryId }] = learner.content.words;
  await page.route(CONTENT_URL_PATTERN, (route) => route.abort());
  await signIn(page, learner);
  const routes = {
    'word-list': ['WordList', { industryId }],
    'study-setup': ['StudySetup', { industryId }],
    dialogue: ['Dialogue', { industryId, dialogueId: learner.content.dialogues[0].id }],
    reader: ['Reader', { industryId, articleId: learner.content.articles[0].id }],
  };
  for (const [name, [routeName, params]] of Object.entries(routes)) {
    await page.getByRole('button', { name: t('actions.retry') }).waitFor();
    const abortRequests = await suspendRequests(page, CONTENT_URL_PATTERN);
    await openRoute(page, routeName, params);
    await captureScreen(`${name}-loading`);

    abortRequests();
    await page.getByRole('button', { name: t('actions.retry') }).waitFor();
    await captureScreen(`${name}-retry`);
    await pressButton(page, t('actions.back'));
  }
});

defineScreenshots('Removed article and locked dialogue', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  const { id: dialogueId, industryId } = learner.content.dialogues.find(({ isLocked }) => isLocked);
  await signIn(page, learner);
  await openRoute(page, 'Reader', { industryId, articleId: crypto.randomUUID() });
  await page.getByText(t('reading:reader.removed')).waitFor();
  await captureScreen('reader-removed');

  await pressButton(page, t('actions.back'));
  await openRoute(page, 'Dialogue', { industryId, dialogueId });
  await page.getByText(t('dialogues:locked.title')).waitFor();
  await captureScreen('dialogue-locked');
});

defineScreenshots('Industry Picker without industries', async ({ page, t, captureScreen }) => {
  const abortRequests = await suspendRequests(page, '**/industries');
  await signIn(page, await createLearner({ settings: { selectedIndustryIds: [] } }));
  await page.getByText(t('industries:firstTitle')).waitFor();
  await captureScreen('industry-picker-loading');

  abortRequests();
  await page.getByText(t('industries:loadFailed')).waitFor();
  await captureScreen('industry-picker-retry');
});

defineScreenshots('Industry without articles', async ({ page, t, captureScreen }) => {
  await overrideContent(page, { articles: [] });
  await signIn(page, await createLearner());
  await openTab(page, t('tabs.Reading'));
  await page.getByText(t('reading:list.emptyTitle')).waitFor();
  await captureScreen('reading-list-empty');
});

defineScreenshots('Slow dictionary', async ({ page, captureScreen }) => {
  await suspendRequests(page, '**/dictionary/*');
  await signIn(page, await createLearner());
  await openArticle(page);
  await getToken(page, 'business').click();
  await captureScreen('dictionary-loading');
});
