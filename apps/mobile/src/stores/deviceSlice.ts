import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getLocalDate } from '../domain/time';

interface DeviceState {
  /** The time of the last clock tick, at most a minute old. Writes read the clock itself. */
  now: number;
  utcOffsetMinutes: number;
  isOnline: boolean;
  isForeground: boolean;
  /** The last write to the device's storage failed, typically because it is full. */
  hasStorageFailure: boolean;
}

const initialState: DeviceState = {
  now: 0,
  utcOffsetMinutes: 0,
  isOnline: true,
  isForeground: true,
  hasStorageFailure: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => getLocalDate(state.now, state.utcOffsetMinutes),
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { deviceStateChanged } = deviceSlice.actions;
export const { selectNow, selectToday, selectIsOnline, selectIsForeground } = deviceSlice.selectors;
