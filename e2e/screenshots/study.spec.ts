import { pressButton, signIn } from '../support/devices';
import { buildProgress, createLearner, HOUR_MS } from '../support/learners';
import { defineScreenshots } from '../support/screenshots';
import {
  answerQuestions,
  chooseCorrectMeaning,
  chooseWrongMeaning,
  excludeOtherWords,
  leaveFeedback,
  typeSpelling,
} from '../support/study';

function openSetup(page, t) {
  return page.getByText(t('words:home.study'), { exact: true }).click();
}

defineScreenshots('Study session', async ({ page, t, captureScreen }) => {
  const learner = await createLearner();
  const words = learner.content.words.slice(0, 6);
  const [misspelledWord, listeningWord, choiceWord, newWord, spelledWord, waitingWord] = words;
  const lastStep2At = new Date(Date.now() - 5 * HOUR_MS).toISOString();
  await excludeOtherWords(learner, words);
  await learner.syncData({
    progress: [
      buildProgress(misspelledWord, { phase: 'memorised' }),
      buildProgress(listeningWord, { step1Streak: 3, step2Correct: 1 }),
      buildProgress(choiceWord, { step1Streak: 1 }),
      buildProgress(spelledWord, { phase: 'memorised' }),
      buildProgress(waitingWord, { step1Streak: 3, step2Correct: 1, lastStep2At }),
    ],
  });
  await signIn(page, learner);
  await openSetup(page, t);
  await captureScreen('study-setup');

  await pressButton(page, t('study:setup.start'));
  await captureScreen('study-step-3');
  await typeSpelling(page, 'accomodation', t);
  await captureScreen('study-step-3-wrong');
  await leaveFeedback(page, t);

  await captureScreen('study-step-2');
  await pressButton(page, t('study:session.cannotListen'));
  await answerQuestions(page, words, 1, t);

  await captureScreen('study-step-1');
  await chooseCorrectMeaning(page, choiceWord);
  await captureScreen('study-correct');
  await leaveFeedback(page, t);

  await chooseWrongMeaning(page, newWord, t);
  await captureScreen('study-wrong');
  await leaveFeedback(page, t);

  await page.getByLabel(t('study:session.spellingField')).fill(spelledWord.headword);
  await captureScreen('study-step-3-hint');
  await pressButton(page, t('study:session.check'));
  await captureScreen('study-spelled');
  await leaveFeedback(page, t);

  await answerQuestions(page, words, 1, t);
  await captureScreen('study-summary');
});

defineScreenshots('Daily Quiz and an empty range', async ({ page, t, captureScreen }) => {
  const learner = await createLearner({ settings: { dailyQuizLastDate: null } });
  const { words } = learner.content;
  await excludeOtherWords(learner, words.slice(0, 2));
  await learner.syncData({ progress: words.slice(0, 2).map((word) => buildProgress(word, { step1Streak: 3 })) });
  await signIn(page, learner);
  await page.getByText(t('study:session.dontKnow')).waitFor();
  await captureScreen('daily-quiz');

  await answerQuestions(page, words, 2, t);
  await captureScreen('daily-quiz-summary');

  await pressButton(page, t('study:quiz.finish'));
  await openSetup(page, t);
  await captureScreen('study-setup-empty');
});
