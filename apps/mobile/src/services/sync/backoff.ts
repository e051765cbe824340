const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns an exponential delay. The jitter spreads out the devices that one outage disconnected. */
export function getRetryDelayMs(failureCount: number, random: () => number = Math.random): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + random() / 2);
}
