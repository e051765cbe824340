import { createI18n } from '@genba/mobile/i18n/i18n';

import { expect, pressButton } from './devices';

/** The helpers take the translate function of the page's language, which is English by default. */
const translateEnglish = createI18n('en').t;

function getChoices(page, t) {
  return page.getByRole('group', { name: t('study:session.instructions.read') }).getByRole('button');
}

/** Opens Study Setup from Home and starts a session with the remembered values. */
export async function startSession(page, industryName = 'Hotels', t = translateEnglish) {
  await pressButton(page, t('words:home.studyIndustry', { name: industryName }));
  await pressButton(page, t('study:setup.start'));
}

/** Returns which of `words` the four-choice question asks about. It switches an audio question to spelling. */
export async function readQuestionWord(page, words, t = translateEnglish) {
  await expect(getChoices(page, t).first()).toBeEnabled();
  const showSpellingButton = page.getByRole('button', { name: t('study:session.showSpelling') });
  if (await showSpellingButton.isVisible()) await showSpellingButton.click();
  const headword = await page.getByRole('heading').last().textContent();
  return words.find((word) => word.headword === headword);
}

export function chooseCorrectMeaning(page, word) {
  return pressButton(page, word.meaningsJa[0]);
}

export function chooseWrongMeaning(page, word, t = translateEnglish) {
  return getChoices(page, t).filter({ hasNotText: word.meaningsJa[0] }).first().click();
}

export async function typeSpelling(page, text, t = translateEnglish) {
  await page.getByLabel(t('study:session.spellingField')).fill(text);
  await pressButton(page, t('study:session.check'));
}

/** Presses Next, which reads "See results" after the last answer. */
export function leaveFeedback(page, t = translateEnglish) {
  const name = new RegExp(`^(${t('study:session.next')}|${t('study:session.showResults')})$`);
  return page.getByRole('button', { name }).click();
}

/** Answers `questionCount` four-choice questions correctly, and returns their words. */
export async function answerQuestions(page, words, questionCount, t = translateEnglish) {
  const answeredWords = [];
  while (answeredWords.length < questionCount) {
    const word = await readQuestionWord(page, words, t);
    await chooseCorrectMeaning(page, word);
    await leaveFeedback(page, t);
    answeredWords.push(word);
  }
  return answeredWords;
}

/** Marks every word but `keptWords` as already known, so that sessions ask only those. */
export function excludeOtherWords(learner, keptWords) {
  const excludedWordIds = learner.content.words.filter((word) => !keptWords.includes(word)).map((word) => word.id);
  return learner.syncData({ settings: { excludedWordIds } });
}
