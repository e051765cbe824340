import { useCallback, useDeferredValue, useEffect, useId, useLayoutEffect } from 'react';

import type { QuestionSource } from '../../domain/studySession';
import { useAudio, useStopAudioOnBlur } from '../../hooks/useAudio';
import { useHaptics } from '../../hooks/useHaptics';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStudyEvent } from '../../hooks/useStudyEvent';
import { selectIsOnline } from '../../stores/deviceSlice';
import { selectStudySession, sessionClosed } from '../../stores/studySessionSlice';
import { showNextQuestion, startStudySession, submitAnswer } from '../../stores/studySessionThunks';
import { requestSync } from '../../stores/syncThunks';
import { getFeedbackClip, getHeadwordClip } from './wordClips';

const PREFETCH_WORD_COUNT = 3;

/** Runs one session while the calling component is mounted. `source` must keep its identity. */
export function useStudySession(source: QuestionSource) {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { prepareClip, stopAudio } = useAudio();
  const sessionId = useId();
  const storedSession = useAppSelector((state) => selectStudySession(state, sessionId));
  // The choices mark an answer in the first frame, and the rest of the screen follows in the background.
  const deferredSession = useDeferredValue(storedSession);
  const session = deferredSession?.question === storedSession?.question ? deferredSession : storedSession;
  const questionNumber = session?.questionNumber ?? 0;
  const isOnline = useAppSelector(selectIsOnline);
  const isFinished = session?.question === null;
  const queue = session?.queue;
  const recorder = useStudyEvent({ kind: 'quiz', sourceId: null, isPaused: isFinished });
  useStopAudioOnBlur();

  useLayoutEffect(() => {
    dispatch(startStudySession(sessionId, source));
    return () => void dispatch(sessionClosed(sessionId));
  }, [dispatch, sessionId, source]);

  useEffect(() => {
    if (!isOnline || !queue) return;
    for (const word of queue.slice(0, PREFETCH_WORD_COUNT)) {
      void prepareClip(getHeadwordClip(word));
      void prepareClip(getFeedbackClip(word));
    }
  }, [isOnline, prepareClip, queue]);

  useEffect(() => {
    if (isFinished) void dispatch(requestSync());
  }, [dispatch, isFinished]);

  const answerQuestion = useCallback(
    (response: string | null): void => {
      const answeredSession = dispatch(submitAnswer(sessionId, response));
      if (!answeredSession) return;
      playHaptic(answeredSession.answer?.isCorrect ? 'success' : 'error');
      recorder.saveEvent({ wordsStudied: Object.keys(answeredSession.resultsByWordId).length });
    },
    [dispatch, playHaptic, recorder, sessionId],
  );

  const leaveQuestion = useCallback((): void => {
    stopAudio();
    void dispatch(showNextQuestion(sessionId, questionNumber));
  }, [dispatch, questionNumber, sessionId, stopAudio]);

  return { session, isFinished, getDurationSec: recorder.getDurationSec, answerQuestion, leaveQuestion };
}
