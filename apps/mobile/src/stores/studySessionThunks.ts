import { isResponseCorrect } from '../domain/questions';
import {
  addAnswer,
  advanceSession,
  createSession,
  type QuestionSource,
  type StudySession,
} from '../domain/studySession';
import type { StudySetup } from '../domain/studySetup';
import { selectToday } from './deviceSlice';
import { readClock, saveState } from './deviceThunks';
import { selectWordProgress } from './learnerSelectors';
import { recordAnswer, updateSettings } from './learnerThunks';
import { preferencesChanged } from './preferencesSlice';
import { createQuestionBuilder } from './questionBuilder';
import type { AppThunk } from './store';
import { selectIsDailyQuizDue, selectSessionWords } from './studySessionSelectors';
import { selectStudySession, sessionChanged } from './studySessionSlice';

export function startStudySession(sessionId: string, source: QuestionSource): AppThunk {
  return (dispatch, getState) => {
    dispatch(readClock());
    const words = selectSessionWords(getState(), source, Math.random);
    const session = createSession(words, source.kind !== 'dailyQuiz', createQuestionBuilder(getState()));
    dispatch(sessionChanged({ sessionId, session }));
  };
}

/** Returns the updated session, or null if the current question already has an answer. */
export function submitAnswer(sessionId: string, response: string | null): AppThunk<StudySession | null> {
  return (dispatch, getState) => {
    const previousSession = selectStudySession(getState(), sessionId);
    if (!previousSession?.question || previousSession.answer) return null;
    const { question } = previousSession;
    const isCorrect = isResponseCorrect(question, response);
    dispatch(recordAnswer(question.word.id, isCorrect));
    const progress = selectWordProgress(getState(), question.word.id) ?? question.progress;
    const session = addAnswer(previousSession, question, { response, isCorrect, progress });
    dispatch(sessionChanged({ sessionId, session }));
    return session;
  };
}

/** Leaves question `questionNumber` once its answer is stored. A repeated call for that number does nothing. */
export function showNextQuestion(sessionId: string, questionNumber: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(saveState());
    const session = selectStudySession(getState(), sessionId);
    if (session?.questionNumber !== questionNumber) return;
    dispatch(sessionChanged({ sessionId, session: advanceSession(session, createQuestionBuilder(getState())) }));
  };
}

export function rememberStudySetup(industryId: string, setup: StudySetup): AppThunk {
  return (dispatch, getState) => {
    const { studySetupsByIndustryId } = getState().preferences;
    dispatch(preferencesChanged({ studySetupsByIndustryId: { ...studySetupsByIndustryId, [industryId]: setup } }));
  };
}

/** "I can't listen now". It lasts until the end of the local day. */
export function setListeningOff(isOff: boolean): AppThunk {
  return (dispatch, getState) => {
    dispatch(preferencesChanged({ listeningOffDate: isOff ? selectToday(getState()) : null }));
  };
}

/** Records a finished or skipped Daily Quiz. */
export function completeDailyQuiz(): AppThunk {
  return (dispatch, getState) => {
    dispatch(readClock());
    if (selectIsDailyQuizDue(getState())) dispatch(updateSettings({ dailyQuizLastDate: selectToday(getState()) }));
  };
}
