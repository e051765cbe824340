import { useEffect, useRef } from 'react';

import { listPrefetchUrls } from '../domain/audioPrefetch';
import { useAudio } from '../hooks/useAudio';
import { useAppSelector, useAppStore } from '../hooks/useStore';
import { selectSelectedContents, selectStudyWords } from '../stores/catalogueSelectors';
import { selectProgressByWordId } from '../stores/learnerSelectors';

/** The pause between clips, which leaves the JavaScript thread free for taps. */
const CLIP_INTERVAL_MS = 20;

/** While the app is online and in front, downloads the audio that the learner will need next. */
export function useAudioPrefetch(): void {
  const { prepareClip } = useAudio();
  const store = useAppStore();
  const canDownload = useAppSelector(({ device }) => device.isOnline && device.isForeground);
  const isServerVoice = useAppSelector((state) => state.preferences.voice === 'server');
  const studyWords = useAppSelector(selectStudyWords);
  // Progress is followed at each sync, not at each answer.
  const syncedProgress = useAppSelector((state) => state.learner.synced.progress);
  const cachedUrls = useRef(new Set<string>());

  useEffect(() => {
    if (!canDownload) return;
    let isCancelled = false;

    async function downloadClips(): Promise<void> {
      const state = store.getState();
      for (const url of listPrefetchUrls(selectSelectedContents(state), studyWords, selectProgressByWordId(state))) {
        if (cachedUrls.current.has(url)) continue;
        await new Promise((resolve) => setTimeout(resolve, CLIP_INTERVAL_MS));
        if (isCancelled) return;
        if ((await prepareClip({ url, text: '' })) && isServerVoice) cachedUrls.current.add(url);
      }
    }

    void downloadClips();
    return () => {
      isCancelled = true;
    };
  }, [canDownload, isServerVoice, prepareClip, store, studyWords, syncedProgress]);
}
