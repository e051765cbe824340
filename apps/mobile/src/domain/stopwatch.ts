/** Measures the time spent running. Times come from a monotonic clock, in milliseconds. */
export interface Stopwatch {
  accumulatedMs: number;
  runningSince: number | null;
}

export const STOPPED_STOPWATCH: Stopwatch = { accumulatedMs: 0, runningSince: null };

export function getElapsedMs({ accumulatedMs, runningSince }: Stopwatch, now: number): number {
  return accumulatedMs + (runningSince === null ? 0 : now - runningSince);
}

export function setStopwatchRunning(stopwatch: Stopwatch, isRunning: boolean, now: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, now), runningSince: isRunning ? now : null };
}
