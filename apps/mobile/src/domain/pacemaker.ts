import { millisecondsInMinute } from 'date-fns/constants';

export const MIN_PACEMAKER_WPM = 100;
export const MAX_PACEMAKER_WPM = 400;
export const PACEMAKER_WPM_STEP = 10;

/** Fractions of the viewport's height: a line may stay between the first two, and is scrolled to the third. */
const VIEW_TOP_FRACTION = 0.05;
const VIEW_BOTTOM_FRACTION = 0.7;
export const REVEAL_FRACTION = 0.25;

/** A position is a fractional token index. It depends on elapsed time only, so late timers cause no drift. */
export function getPacemakerPosition(startPosition: number, elapsedMs: number, wpm: number): number {
  return startPosition + (elapsedMs * wpm) / millisecondsInMinute;
}

export function getMsUntilNextToken(position: number, wpm: number): number {
  return Math.ceil(((Math.floor(position) + 1 - position) * millisecondsInMinute) / wpm);
}

/** Returns the scroll offset that brings a line into view, or null when it is in view already. */
export function getRevealOffset(lineTop: number, viewport: { offset: number; height: number }): number | null {
  const fraction = (lineTop - viewport.offset) / viewport.height;
  if (fraction >= VIEW_TOP_FRACTION && fraction <= VIEW_BOTTOM_FRACTION) return null;
  return Math.max(0, lineTop - REVEAL_FRACTION * viewport.height);
}
