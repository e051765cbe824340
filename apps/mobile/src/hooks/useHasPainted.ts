import { useDeferredValue } from 'react';

/** False for the first frame, then true in an interruptible render. It keeps costly parts out of a tap's response. */
export function useHasPainted(): boolean {
  return useDeferredValue(true, false);
}
