import { useEffect, useEffectEvent } from 'react';

import { libraryLoaders } from './libraryLoaders';

/** The pause before each step, which leaves the JavaScript thread free for taps. */
const STEP_INTERVAL_MS = 100;

/**
 * After Home's first frame, evaluates the libraries that it does without, then renders My Page hidden.
 * The list tabs are not preloaded, because a hidden list cannot measure its rows.
 */
export function Preloader({ preloadTab }: { preloadTab: (name: 'MyPage') => void }) {
  const preloadMyPage = useEffectEvent(() => preloadTab('MyPage'));

  useEffect(() => {
    let timer = setTimeout(() => runStep(0), STEP_INTERVAL_MS);
    function runStep(index: number): void {
      const loadLibrary = libraryLoaders[index];
      if (!loadLibrary) return preloadMyPage();
      loadLibrary();
      timer = setTimeout(() => runStep(index + 1), STEP_INTERVAL_MS);
    }
    return () => clearTimeout(timer);
  }, []);

  return null;
}
