import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Closes a sheet whose tab loses focus, so that it never covers a screen that opens by itself, such as the Daily Quiz.
 * A tab gets no `blur` event when the tab and the stack change together, so `useFocusEffect` cannot do this.
 */
export function useCloseOnBlur(onClose: () => void): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) onClose();
  }, [isFocused, onClose]);
}
