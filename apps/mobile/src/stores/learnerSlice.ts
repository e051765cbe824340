import type { SyncResponse, UserSettingsPatch } from '@genba/api-types';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { applySyncResponse, EMPTY_LEARNER_DATA, queueRows, type SyncBatch } from '../domain/learnerData';
import type { RowLists } from '../domain/learnerRows';
import { signedIn, signedOut } from './accountSlice';

export const learnerSlice = createSlice({
  name: 'learner',
  initialState: EMPTY_LEARNER_DATA,
  reducers: {
    rowsWritten: (state, action: PayloadAction<Partial<RowLists>>) => queueRows(current(state), action.payload),
    settingsChanged(state, action: PayloadAction<UserSettingsPatch>) {
      Object.assign(state.queuedSettings, action.payload);
    },
    premiumUntilChanged(state, action: PayloadAction<string | null>) {
      state.premiumUntil = action.payload;
    },
    syncResponseReceived: (state, { payload }: PayloadAction<{ batch: SyncBatch; response: SyncResponse }>) =>
      applySyncResponse(current(state), payload.batch, payload.response),
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (_state, action) => action.payload.learner).addCase(signedOut, () => EMPTY_LEARNER_DATA);
  },
});

export const { rowsWritten, settingsChanged, premiumUntilChanged, syncResponseReceived } = learnerSlice.actions;
