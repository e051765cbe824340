import type { StudyEvent } from '@genba/api-types';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { getElapsedMs, setStopwatchRunning, STOPPED_STOPWATCH } from '../domain/stopwatch';
import { formatTimestamp, getLocalDate } from '../domain/time';
import type { Clock } from '../services/clock';
import { selectIsForeground } from '../stores/deviceSlice';
import { saveStudyEvent } from '../stores/learnerThunks';
import type { AppDispatch } from '../stores/store';
import { requestSync } from '../stores/syncThunks';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

const AUTOSAVE_INTERVAL_MS = 10_000;
/** A shorter visit without results is not stored, so that a stray tap or a skipped quiz is not a study day. */
const MIN_DURATION_SEC_BY_KIND = { quiz: Infinity, dialogue: 5, reading: 5 };

type EventSource = Pick<StudyEvent, 'kind' | 'sourceId'>;
type EventResults = Pick<StudyEvent, 'wordsStudied' | 'readingWords' | 'readingSec'>;

export interface StudyEventRecorder {
  /** The foreground time so far, without pauses. */
  getDurationSec(): number;
  /** Stores the event with its current duration. `results` carry over to later saves. */
  saveEvent(results?: Partial<EventResults>): void;
}

function createRecorder(source: EventSource, clock: Clock, dispatch: AppDispatch) {
  const startTime = clock.getTime();
  const event = {
    ...source,
    id: randomUUID(),
    startedAt: formatTimestamp(startTime),
    localDate: getLocalDate(startTime, clock.getUtcOffsetMinutes()),
    wordsStudied: 0,
    readingWords: null,
    readingSec: null,
  };
  let stopwatch = STOPPED_STOPWATCH;
  let savedResults: Partial<EventResults> | undefined;

  const getDurationSec = (): number => Math.round(getElapsedMs(stopwatch, clock.getMonotonicTime()) / 1000);

  return {
    getDurationSec,
    saveEvent(results?: Partial<EventResults>): void {
      if (results) savedResults = { ...savedResults, ...results };
      const durationSec = getDurationSec();
      if (savedResults || durationSec >= MIN_DURATION_SEC_BY_KIND[source.kind])
        dispatch(saveStudyEvent({ ...event, ...savedResults, durationSec }));
    },
    setRunning(isRunning: boolean): void {
      stopwatch = setStopwatchRunning(stopwatch, isRunning, clock.getMonotonicTime());
    },
  };
}

/**
 * Records the calling component's foreground time as one StudyEvent. The event is saved
 * periodically and on every pause, so killing the app keeps it, and it syncs on unmount.
 */
export function useStudyEvent({
  isPaused = false,
  ...source
}: EventSource & { isPaused?: boolean }): StudyEventRecorder {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector(selectIsForeground) && !isPaused;
  const [recorder] = useState(() => createRecorder(source, clock, dispatch));

  useEffect(() => {
    if (!isRunning) return;
    recorder.setRunning(true);
    const timer = setInterval(() => recorder.saveEvent(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      recorder.setRunning(false);
      recorder.saveEvent();
    };
  }, [isRunning, recorder]);

  useEffect(() => () => void dispatch(requestSync()), [dispatch]);

  return recorder;
}
