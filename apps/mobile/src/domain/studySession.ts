import type { Phase, Word, WordProgress } from '@genba/api-types';

import type { Question } from './questions';
import type { SessionSource } from './studySetup';

/** The number of other questions between a wrong answer and its repeat. */
const REQUEUE_GAP = 2;

export type QuestionSource = SessionSource | { kind: 'dailyQuiz' };

export interface Answer {
  /** The chosen meaning, the typed word, or null for "I don't know". */
  response: string | null;
  isCorrect: boolean;
  /** The word's progress after the answer. */
  progress: WordProgress;
}

export interface WordResult {
  word: Word;
  initialPhase: Phase;
  progress: WordProgress;
}

export interface StudySession {
  isRequeueEnabled: boolean;
  /** The number of distinct words at the start. */
  wordCount: number;
  /** The words after the current question. */
  queue: Word[];
  /** null once the session has finished. */
  question: Question | null;
  /** Counts the questions shown, repeats included. */
  questionNumber: number;
  /** The answer to `question`, while its feedback is shown. */
  answer: Answer | null;
  answerCount: number;
  correctCount: number;
  /** One entry per answered word, in the order of the first answers. */
  resultsByWordId: Record<string, WordResult>;
}

/** Returns null for a word that cannot be asked any more, which the session then skips. */
export type QuestionBuilder = (word: Word) => Question | null;

export function createSession(words: Word[], isRequeueEnabled: boolean, buildQuestion: QuestionBuilder): StudySession {
  const session: StudySession = {
    isRequeueEnabled,
    wordCount: words.length,
    queue: words,
    question: null,
    questionNumber: 0,
    answer: null,
    answerCount: 0,
    correctCount: 0,
    resultsByWordId: {},
  };
  return advanceSession(session, buildQuestion);
}

export function addAnswer(session: StudySession, { word, progress }: Question, answer: Answer): StudySession {
  const initialPhase = session.resultsByWordId[word.id]?.initialPhase ?? progress.phase;
  return {
    ...session,
    answer,
    answerCount: session.answerCount + 1,
    correctCount: session.correctCount + Number(answer.isCorrect),
    resultsByWordId: { ...session.resultsByWordId, [word.id]: { word, initialPhase, progress: answer.progress } },
  };
}

/** Returns whether the current word will be asked again. Step 3 never repeats: its feedback shows the spelling. */
export function isRequeuePending({ isRequeueEnabled, question, answer }: StudySession): boolean {
  return isRequeueEnabled && answer?.isCorrect === false && question?.step !== 3;
}

/** Moves to the next word that can be asked. An unanswered question is dropped without a result. */
export function advanceSession(session: StudySession, buildQuestion: QuestionBuilder): StudySession {
  const queue = [...session.queue];
  if (session.question && isRequeuePending(session)) queue.splice(REQUEUE_GAP, 0, session.question.word);

  for (const [index, word] of queue.entries()) {
    const question = buildQuestion(word);
    if (!question) continue;
    const questionNumber = session.questionNumber + 1;
    return { ...session, queue: queue.slice(index + 1), question, questionNumber, answer: null };
  }
  return { ...session, queue: [], question: null, answer: null };
}

/** `wordNumber` starts at 1. Neither value advances on a word that is requeued. */
export function getSessionPosition(session: StudySession): { wordNumber: number; completedFraction: number } {
  const wordNumber = session.wordCount - session.queue.length;
  const isWordCompleted = session.answer !== null && !isRequeuePending(session);
  return { wordNumber, completedFraction: (isWordCompleted ? wordNumber : wordNumber - 1) / session.wordCount };
}
