import { buildQuestion, isResponseCorrect } from '../domain/questions';
import {
  addAnswer,
  advanceSession,
  createSession,
  type QuestionBuilder,
  type QuestionSource,
  type StudySession,
} from '../domain/studySession';
import type { StudySetup } from '../domain/studySetup';
import { selectIndustryContent } from './catalogueSelectors';
import { selectNow, selectToday } from './deviceSlice';
import { readClock, saveState } from './deviceThunks';
import { selectExcludedWordIds, selectWordProgress } from './learnerSelectors';
import { recordAnswer, updateSettings } from './learnerThunks';
import { preferencesChanged } from './preferencesSlice';
import type { AppThunk, RootState } from './store';
import { selectIsDailyQuizDue, selectSessionWords } from './studySessionSelectors';
import { selectStudySession, sessionChanged } from './studySessionSlice';

/** The builder reads each word again, because it can be edited, removed, locked or excluded mid-session. */
function createQuestionBuilder(state: RootState): QuestionBuilder {
  return ({ id, industryId }) => {
    const industryWords = selectIndustryContent(state, industryId)?.words ?? [];
    const word = industryWords.find((candidate) => candidate.id === id);
    if (!word || word.isLocked || selectExcludedWordIds(state).has(id)) return null;
    return buildQuestion(word, selectWordProgress(state, id), industryWords, selectNow(state), Math.random);
  };
}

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
