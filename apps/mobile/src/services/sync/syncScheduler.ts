import { getRetryDelayMs } from './backoff';

export interface SyncScheduler {
  /** Syncs now, or once more after the sync in flight. Resolves when that ends, and never rejects. */
  requestSync(): Promise<void>;
  cancelRetry(): void;
}

/** Runs `attemptSync`, which resolves to its success, one call at a time, and retries with backoff. */
export function createSyncScheduler(attemptSync: () => Promise<boolean>): SyncScheduler {
  let activeRun: Promise<void> | null = null;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRequestedSyncs(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      failureCount = (await attemptSync()) ? 0 : failureCount + 1;
    }
    activeRun = null;
    if (failureCount > 0) retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
  }

  function requestSync(): Promise<void> {
    cancelRetry();
    isRequested = true;
    activeRun ??= Promise.resolve().then(runRequestedSyncs);
    return activeRun;
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  return { requestSync, cancelRetry };
}
