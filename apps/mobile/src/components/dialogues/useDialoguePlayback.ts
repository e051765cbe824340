import type { DialogueLine } from '@genba/api-types';
import { useIsFocused } from '@react-navigation/native';
import { type Dispatch, useEffect, useReducer } from 'react';

import {
  createPlaybackState,
  getRepeatDurationMs,
  LINE_GAP_MS,
  type PlaybackAction,
  type PlaybackState,
  reducePlayback,
} from '../../domain/dialoguePlayback';
import { useAudio } from '../../hooks/useAudio';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsForeground } from '../../stores/deviceSlice';

const actionTypesByResult = { finished: 'clipFinished', failed: 'clipFailed', stopped: 'pause' } as const;

export interface DialoguePlayback {
  state: PlaybackState;
  dispatch: Dispatch<PlaybackAction>;
  repeatDurationMs: number;
}

/** Runs the audio and the timers of `reducePlayback`. It pauses whenever the screen is not in front. */
export function useDialoguePlayback(lines: readonly DialogueLine[], initialLineIndex: number): DialoguePlayback {
  const { playClip, stopAudio } = useAudio();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const rate = useAppSelector(({ preferences }) => preferences.dialogueRate);
  const [state, dispatch] = useReducer(
    (previous: PlaybackState, action: PlaybackAction) => reducePlayback(lines, previous, action),
    initialLineIndex,
    createPlaybackState,
  );
  const { stage, lineIndex, clipRequestCount } = state;
  const url = lines[lineIndex]?.audioUrl ?? null;
  const text = lines[lineIndex]?.textEn ?? '';
  const repeatDurationMs = getRepeatDurationMs(text, rate);

  useEffect(() => {
    if (stage !== 'playing' && stage !== 'previewing') return;
    let isCancelled = false;
    void playClip({ url, text }, rate).then((result) => {
      if (!isCancelled) dispatch({ type: actionTypesByResult[result] });
    });
    return () => {
      isCancelled = true;
      stopAudio();
    };
  }, [clipRequestCount, playClip, rate, stage, stopAudio, text, url]);

  useEffect(() => {
    if (stage !== 'gap' && stage !== 'repeating') return;
    const timer = setTimeout(() => dispatch({ type: 'next' }), stage === 'gap' ? LINE_GAP_MS : repeatDurationMs);
    return () => clearTimeout(timer);
  }, [repeatDurationMs, stage]);

  useEffect(() => {
    if (!isFocused || !isForeground) dispatch({ type: 'pause' });
  }, [isFocused, isForeground]);

  return { state, dispatch, repeatDurationMs };
}
