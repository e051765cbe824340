import { combineSlices } from '@reduxjs/toolkit';

import { accountSlice } from './accountSlice';
import { catalogueSlice } from './catalogueSlice';
import { deviceSlice } from './deviceSlice';
import { learnerSlice } from './learnerSlice';
import { preferencesSlice } from './preferencesSlice';
import { studySessionSlice } from './studySessionSlice';
import { syncSlice } from './syncSlice';

export const rootReducer = combineSlices(
  accountSlice,
  catalogueSlice,
  deviceSlice,
  learnerSlice,
  preferencesSlice,
  studySessionSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
