import type { Industry } from '@genba/api-types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { IndustryContent } from '../domain/content';
import type { Catalogue } from '../services/storage/catalogueStorage';
import { signedIn, signedOut } from './accountSlice';

const EMPTY_CATALOGUE: Catalogue = { industries: [], contentByIndustryId: {} };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState: EMPTY_CATALOGUE,
  reducers: {
    industriesReceived(state, action: PayloadAction<Industry[]>) {
      state.industries = action.payload;
    },
    contentReceived(state, { payload }: PayloadAction<{ industryId: string; content: IndustryContent }>) {
      state.contentByIndustryId[payload.industryId] = payload.content;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (_state, action) => action.payload.catalogue).addCase(signedOut, () => EMPTY_CATALOGUE);
  },
});

export const { industriesReceived, contentReceived } = catalogueSlice.actions;
