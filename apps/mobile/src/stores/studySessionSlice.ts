import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StudySession } from '../domain/studySession';
import { signedOut } from './accountSlice';

/** Sessions are keyed by id, because a closing screen and an opening one are mounted at the same time. */
type SessionsById = Record<string, StudySession>;

export const studySessionSlice = createSlice({
  name: 'studySession',
  initialState: {} as SessionsById,
  reducers: {
    sessionChanged(state, { payload }: PayloadAction<{ sessionId: string; session: StudySession }>) {
      state[payload.sessionId] = payload.session;
    },
    sessionClosed(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => ({}));
  },
  selectors: {
    selectStudySession: (state, sessionId: string) => state[sessionId],
    selectHasFinishedSession: (state) => Object.values(state).some((session) => session.question === null),
  },
});

export const { sessionChanged, sessionClosed } = studySessionSlice.actions;
export const { selectStudySession, selectHasFinishedSession } = studySessionSlice.selectors;
