import { deviceStateChanged } from './deviceSlice';
import type { AppThunk } from './store';

export function readClock(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(deviceStateChanged({ now: clock.getTime(), utcOffsetMinutes: clock.getUtcOffsetMinutes() }));
  };
}

/** Resolves when the current state is stored or the write has failed. The store runs it after every change. */
export function saveState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence, crashReporter }) => {
    const hasStorageFailure = !(await persistence.writeState(getState()));
    if (hasStorageFailure === getState().device.hasStorageFailure) return;
    dispatch(deviceStateChanged({ hasStorageFailure }));
    if (hasStorageFailure) crashReporter.recordError(new Error('Device storage write failed'));
  };
}
