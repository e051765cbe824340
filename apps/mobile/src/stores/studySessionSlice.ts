import { createSlice } from '@reduxjs/toolkit';

export const studySessionSlice = createSlice({ name: 'studySession', initialState: null, reducers: {} });
