import { advanceClock, expect, expectPhaseCounts, pressButton, signIn, test } from '../support/devices';
import { buildProgress, createCredentials, createLearner, HOUR_MS } from '../support/learners';
import {
  answerQuestions,
  chooseCorrectMeaning,
  excludeOtherWords,
  leaveFeedback,
  startSession,
  typeSpelling,
} from '../support/study';

/** Signs in a learner whose range holds only "invoice", with `progressFields` if they are given. */
async function signInWithInvoice(page, progressFields = undefined) {
  const learner = await createLearner();
  const word = learner.content.words.find(({ headword }) => headword === 'invoice');
  await excludeOtherWords(learner, [word]);
  if (progressFields) await learner.syncData({ progress: [buildProgress(word, progressFields)] });
  await signIn(page, learner);
  return word;
}

test('picking Hotels leads to a Home card in which every word is unstudied', async ({ page }) => {
  const { email, password } = createCredentials();
  await page.goto('/');
  await page.getByRole('radio', { name: 'Sign up' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Create account');
  await page.getByRole('checkbox', { name: /Hotels/ }).click();
  await page.getByRole('button', { name: /^Start/ }).click();

  await expectPhaseCounts(page, 'Hotels', { Unstudied: 200, Studying: 0, Memorised: 0, Spelled: 0 });
});

test('the third correct Step 1 answer makes the next question Step 2', async ({ page }) => {
  const word = await signInWithInvoice(page, { step1Streak: 2 });
  await startSession(page);
  await expect(page.getByText(/^Step 1 ·/)).toBeVisible();
  await answerQuestions(page, [word], 1);
  await pressButton(page, 'Keep going');

  await expect(page.getByText(/^Step 2 ·/)).toBeVisible();
});

test('a word answered in Step 2 ten hours ago is not offered', async ({ page }) => {
  const learner = await createLearner();
  const [waitingWord, otherWord] = learner.content.words;
  const lastStep2At = new Date(Date.now() - 10 * HOUR_MS).toISOString();
  await excludeOtherWords(learner, [waitingWord, otherWord]);
  await learner.syncData({ progress: [buildProgress(waitingWord, { step1Streak: 3, step2Correct: 2, lastStep2At })] });
  await signIn(page, learner);
  await startSession(page);

  await expect(page.getByRole('progressbar', { name: 'Word 1 of 1', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: otherWord.headword })).toBeVisible();
});

test('typing " Invoice " in Step 3 makes the word spelled', async ({ page }) => {
  await signInWithInvoice(page, { phase: 'memorised', step1Streak: 3, step2Correct: 3 });
  await startSession(page);
  await typeSpelling(page, ' Invoice ');
  await leaveFeedback(page);
  await pressButton(page, 'Back to Home');

  await expectPhaseCounts(page, 'Hotels', { Memorised: 0, Spelled: 1 });
});

test('a session completed offline appears on a second device after reconnecting', async ({
  page,
  context,
  openDevice,
}) => {
  const learner = await createLearner();
  await signIn(page, learner);
  await expectPhaseCounts(page, 'Hotels', { Studying: 0 });
  await context.setOffline(true);
  await startSession(page);
  await answerQuestions(page, learner.content.words, 10);
  await pressButton(page, 'Back to Home');
  await expectPhaseCounts(page, 'Hotels', { Studying: 10 });
  expect((await learner.syncData()).progress).toEqual([]);

  await context.setOffline(false);
  await expect.poll(async () => (await learner.syncData()).progress.length).toBe(10);
  const secondPage = await openDevice();
  await signIn(secondPage, learner);
  await expectPhaseCounts(secondPage, 'Hotels', { Unstudied: 190, Studying: 10 });
});

test('a relaunch after finishing the Daily Quiz goes straight to Home', async ({ page }) => {
  const learner = await createLearner({ settings: { dailyQuizLastDate: null } });
  await signIn(page, learner);
  await answerQuestions(page, learner.content.words, 5);
  await pressButton(page, 'Finish');
  await expectPhaseCounts(page, 'Hotels', { Studying: 5 });
  await page.reload();

  await expectPhaseCounts(page, 'Hotels', { Studying: 5 });
  await expect(page.getByText('Daily Quiz')).toHaveCount(0);
});

test('a word goes from unstudied to spelled over three days', async ({ page }) => {
  const word = await signInWithInvoice(page);
  await startSession(page);
  for (let answerIndex = 0; answerIndex < 3; answerIndex += 1) {
    await answerQuestions(page, [word], 1);
    await pressButton(page, 'Keep going');
  }

  for (let dayIndex = 0; dayIndex < 2; dayIndex += 1) {
    await expect(page.getByText('Step 2 · Listen and pick')).toBeVisible();
    await chooseCorrectMeaning(page, word);
    await leaveFeedback(page);
    await expect(page.getByRole('status').getByText(/^Next review/)).toBeVisible();
    await advanceClock(page, 20 * HOUR_MS);
    await pressButton(page, 'Keep going');
  }
  await answerQuestions(page, [word], 1);
  await expect(page.getByRole('img', { name: 'From Studying to Memorised' })).toBeVisible();

  await pressButton(page, 'Keep going');
  await typeSpelling(page, word.headword);
  await leaveFeedback(page);
  await pressButton(page, 'Back to Home');
  await expectPhaseCounts(page, 'Hotels', { Unstudied: 199, Spelled: 1 });
});
