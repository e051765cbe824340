import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { StoreServices } from '../services/services';
import { createSyncScheduler, type SyncScheduler } from '../services/sync/syncScheduler';
import { readClock, saveState } from './deviceThunks';
import { createPersistence, type Persistence } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { attemptSync } from './syncThunks';

interface ThunkContext extends StoreServices {
  persistence: Persistence;
  syncScheduler: SyncScheduler;
}

export type { RootState };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];

export function createAppStore(services: StoreServices) {
  const context: ThunkContext = {
    ...services,
    persistence: createPersistence(services.storage),
    syncScheduler: createSyncScheduler((): Promise<boolean> => store.dispatch(attemptSync())),
  };
  const store = configureStore({
    reducer: rootReducer,
    // The development checks walk the whole catalogue on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: context }, immutableCheck: false, serializableCheck: false }),
  });

  let savedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChanged = (['learner', 'catalogue', 'preferences'] as const).some(
      (name) => state[name] !== savedState[name],
    );
    savedState = state;
    if (hasChanged) void store.dispatch(saveState());
  });
  store.dispatch(readClock());
  return store;
}
