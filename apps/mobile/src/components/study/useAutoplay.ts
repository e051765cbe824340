import { useEffect, useEffectEvent } from 'react';

import { type Clip, useAudio } from '../../hooks/useAudio';
import { useAppStore } from '../../hooks/useStore';
import { selectIsListeningOff } from '../../stores/studySessionSelectors';

/** Plays `clip` once on mount, unless it is null, autoplay is off or the learner cannot listen today. */
export function useAutoplay(clip: Clip | null, onFailure?: () => void): void {
  const { playClip } = useAudio();
  const store = useAppStore();

  const startPlayback = useEffectEvent(async () => {
    const state = store.getState();
    if (!clip || !state.preferences.isAutoplayEnabled || selectIsListeningOff(state)) return;
    if ((await playClip(clip)) === 'failed') onFailure?.();
  });

  useEffect(() => {
    void startPlayback();
  }, []);
}
