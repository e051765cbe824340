import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** False while the screen is preloaded, and true from the render in which it first opens. */
export function useHasBeenFocused(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused;
}
