import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { PlaybackResult } from '../services/audio/audioPlayer';
import { useServices } from './useServices';
import { useAppStore } from './useStore';

export interface Clip {
  /** The server-relative audio URL, or null when the server has none. */
  url: string | null;
  text: string;
}

interface Audio {
  /** Whether the clip would start at once, without a download. */
  isClipReady(clip: Clip): boolean;
  /** Downloads the clip if needed, and resolves to whether it is ready. */
  prepareClip(clip: Clip): Promise<boolean>;
  /** Stops other playback, and resolves when this one ends. It never rejects. */
  playClip(clip: Clip, rate?: number): Promise<PlaybackResult>;
  stopAudio(): void;
}

const RECORDING_URL_PREFIX = '/media/recordings/';

/** Counts play and stop requests, so that a download that ends late does not start its clip. */
let playbackRequestCount = 0;

/** Plays clips in the learner's chosen voice. An editor's recording is preferred to the phone's voice. */
export function useAudio(): Audio {
  const { api, audioCache, audioPlayer } = useServices();
  const store = useAppStore();

  return useMemo(() => {
    const isSpokenByDevice = ({ url }: Clip) =>
      store.getState().preferences.voice === 'device' && !url?.startsWith(RECORDING_URL_PREFIX);

    async function loadUri({ url }: Clip): Promise<string | null> {
      if (url === null) return null;
      const absoluteUrl = api.resolveUrl(url);
      if (!store.getState().device.isOnline && !audioCache.hasClip(absoluteUrl)) return null;
      return audioCache.loadClip(absoluteUrl).catch(() => null);
    }

    function stopAudio(): void {
      playbackRequestCount += 1;
      audioPlayer.stopPlayback();
    }

    return {
      isClipReady: (clip) =>
        isSpokenByDevice(clip) || (clip.url !== null && audioCache.hasClip(api.resolveUrl(clip.url))),
      prepareClip: async (clip) => isSpokenByDevice(clip) || (await loadUri(clip)) !== null,
      async playClip(clip, rate = 1) {
        stopAudio();
        if (isSpokenByDevice(clip)) return audioPlayer.speakText(clip.text, rate);
        const requestNumber = playbackRequestCount;
        const uri = await loadUri(clip);
        if (requestNumber !== playbackRequestCount) return 'stopped';
        return uri ? audioPlayer.playFile(uri, rate) : 'failed';
      },
      stopAudio,
    };
  }, [api, audioCache, audioPlayer, store]);
}

/** Stops the audio when the calling screen loses focus or unmounts. */
export function useStopAudioOnBlur(): void {
  const { stopAudio } = useAudio();
  useFocusEffect(useCallback(() => stopAudio, [stopAudio]));
}
