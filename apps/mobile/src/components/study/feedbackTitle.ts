import type { TFunction } from 'i18next';

import { getStep, getStepCorrectCount, REQUIRED_CORRECT_COUNT } from '../../domain/phases';
import type { Question } from '../../domain/questions';
import { compareSpelling } from '../../domain/spelling';
import type { Answer } from '../../domain/studySession';

/** States the verdict and what it means for the word's progress. */
export function getFeedbackTitle(t: TFunction<'study'>, question: Question, answer: Answer): string {
  return answer.isCorrect ? getCorrectTitle(t, question, answer) : getWrongTitle(t, question, answer);
}

function getCorrectTitle(t: TFunction<'study'>, question: Question, { progress }: Answer): string {
  if (question.step === 3) return t(question.progress.phase === 'spelled' ? 'feedback.correct' : 'feedback.spelled');
  if (getStep(progress) > question.step) return t(question.step === 1 ? 'feedback.step2Reached' : 'feedback.memorised');
  const count = REQUIRED_CORRECT_COUNT - getStepCorrectCount(progress);
  return t(question.step === 1 ? 'feedback.untilStep2' : 'feedback.untilMemorised', { count });
}

function getWrongTitle(t: TFunction<'study'>, { step, word }: Question, { response }: Answer): string {
  if (step === 2) return t('feedback.backToStep1');
  if (response === null) return t('feedback.unknown');
  const nearMiss = step === 3 ? compareSpelling(response, word.headword).nearMiss : null;
  return t(`feedback.${nearMiss ?? 'wrong'}`);
}
