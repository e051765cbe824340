import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LEARNER_PREFERENCES, DEFAULT_PREFERENCES, type Preferences } from '../services/storage/deviceSchemas';
import { signedOut } from './accountSlice';

/** Choices that stay on this device. Synced settings are in the learner slice. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => {
      Object.assign(state, DEFAULT_LEARNER_PREFERENCES);
    });
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
