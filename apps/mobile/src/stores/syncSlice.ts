import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './accountSlice';

interface SyncState {
  isSyncing: boolean;
  /** Whether the last attempt failed. */
  hasFailed: boolean;
  /** The time of the last success since launch. */
  lastSyncedAt: number | null;
}

const initialState: SyncState = { isSyncing: false, hasFailed: false, lastSyncedAt: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: (state) => ({ ...state, isSyncing: true }),
    syncSucceeded: (_state, action: PayloadAction<number>) => ({
      isSyncing: false,
      hasFailed: false,
      lastSyncedAt: action.payload,
    }),
    syncFailed: (state) => ({ ...state, isSyncing: false, hasFailed: true }),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;
