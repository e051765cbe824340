import { buildSyncBatch, countQueuedChanges } from '../domain/learnerData';
import { getErrorCode } from '../services/api/apiError';
import { selectAccount } from './accountSlice';
import { premiumUntilChanged, syncResponseReceived } from './learnerSlice';
import type { AppThunk } from './store';
import { syncFailed, syncStarted, syncSucceeded } from './syncSlice';

/** Syncs as soon as possible and retries with backoff. It never rejects: `state.sync` has the outcome. */
export function requestSync(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncScheduler }) => syncScheduler.requestSync();
}

/** Pushes the queue and pulls every page. Resolves to false when a retry is needed. */
export function attemptSync(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api, clock, crashReporter }) => {
    const account = selectAccount(getState());
    if (!account) return true;
    const hasSignedOut = () => selectAccount(getState()) !== account;

    dispatch(syncStarted());
    try {
      let hasMore = true;
      while (hasMore || countQueuedChanges(getState().learner) > 0) {
        const { learner } = getState();
        const batch = buildSyncBatch(learner);
        const response = await api.syncLearnerData(batch);
        if (hasSignedOut()) return true;

        // A purchase that was verified while the request was in flight is newer than the response.
        if (getState().learner.premiumUntil === learner.premiumUntil)
          dispatch(premiumUntilChanged(response.premiumUntil));
        dispatch(syncResponseReceived({ batch, response }));
        for (const { collection, field } of response.rejected) {
          crashReporter.recordError(new Error(`Sync row rejected: collection=${collection}, field=${field}`));
        }
        hasMore = response.hasMore;
      }
      dispatch(syncSucceeded(clock.getTime()));
      return true;
    } catch (error) {
      if (hasSignedOut()) return true;
      if (getErrorCode(error) !== 'network') crashReporter.recordError(error);
      dispatch(syncFailed());
      return false;
    }
  };
}
