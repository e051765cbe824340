import { useEffect, useRef, useState } from 'react';

import { getMsUntilNextToken, getPacemakerPosition } from '../../domain/pacemaker';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsForeground } from '../../stores/deviceSlice';
import { TokenCursor } from './TokenCursor';

interface Pacemaker {
  cursor: TokenCursor;
  isOn: boolean;
  /** It is on, in the foreground and not paused. */
  isRunning: boolean;
  /** Without `tokenIndex` it continues where it stopped. */
  startPacemaker: (tokenIndex?: number) => void;
  stopPacemaker: () => void;
}

/** Moves `cursor` through `tokenCount` tokens at the learner's speed, and turns off after the last. */
export function usePacemaker(tokenCount: number, isPaused: boolean): Pacemaker {
  const { clock } = useServices();
  const wpm = useAppSelector((state) => state.preferences.pacemakerWpm);
  const isForeground = useAppSelector(selectIsForeground);
  const [cursor] = useState(() => new TokenCursor());
  const [isOn, setIsOn] = useState(false);
  const positionRef = useRef(0);
  const isRunning = isOn && isForeground && !isPaused;

  useEffect(() => {
    if (!isRunning) return;
    const startPosition = positionRef.current;
    const startTime = clock.getMonotonicTime();
    const getPosition = () => getPacemakerPosition(startPosition, clock.getMonotonicTime() - startTime, wpm);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function moveCursor(): void {
      const position = getPosition();
      if (position < tokenCount) {
        cursor.setIndex(Math.floor(position));
        timer = setTimeout(moveCursor, getMsUntilNextToken(position, wpm));
      } else {
        cursor.setIndex(null);
        setIsOn(false);
      }
    }

    moveCursor();
    return () => {
      clearTimeout(timer);
      positionRef.current = cursor.getIndex() === null ? 0 : getPosition();
    };
  }, [clock, cursor, isRunning, tokenCount, wpm]);

  return {
    cursor,
    isOn,
    isRunning,
    startPacemaker(tokenIndex) {
      if (tokenIndex !== undefined) positionRef.current = tokenIndex;
      setIsOn(true);
    },
    stopPacemaker: () => setIsOn(false),
  };
}
