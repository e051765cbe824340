import { useEffect, useState } from 'react';

/** Longer than the interval between the taps of a double tap. */
export const ENTRY_DURATION_MS = 300;

/** True for `ENTRY_DURATION_MS` after mount. Controls ignore taps meanwhile, so a double tap counts once. */
export function useIsEntering(): boolean {
  const [isEntering, setIsEntering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), ENTRY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isEntering;
}
