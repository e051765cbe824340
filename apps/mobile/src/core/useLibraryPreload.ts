import { useEffect } from 'react';

import { libraryLoaders } from './libraryLoaders';

/** The pause before each library, which leaves the JavaScript thread free for taps. */
const LOAD_INTERVAL_MS = 100;

/** Evaluates the large libraries that Home does without, so that neither the launch nor a tap waits for them. */
export function useLibraryPreload(): void {
  useEffect(() => {
    let timer = setTimeout(() => loadLibrary(0), LOAD_INTERVAL_MS);
    function loadLibrary(index: number): void {
      libraryLoaders[index]?.();
      if (index + 1 < libraryLoaders.length) timer = setTimeout(() => loadLibrary(index + 1), LOAD_INTERVAL_MS);
    }
    return () => clearTimeout(timer);
  }, []);
}
