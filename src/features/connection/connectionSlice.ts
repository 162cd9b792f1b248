import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** Follows the event stream. It is `unknown` until the first attempt ends. */
  status: 'unknown' | 'online' | 'offline';
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** Each increment makes the stream reconnect, which shows whether the server is reachable. */
  unansweredRequestCount: number;
}

const initialState: ConnectionState = {
  status: 'unknown',
  clockOffsetMs: 0,
  unansweredRequestCount: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionStatusChanged(state, action: PayloadAction<ConnectionState['status']>) {
      state.status = action.payload;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
    requestUnanswered(state) {
      state.unansweredRequestCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.status === 'online',
    selectIsOffline: (state) => state.status === 'offline',
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectUnansweredRequestCount: (state) => state.unansweredRequestCount,
  },
});

export const { connectionStatusChanged, clockOffsetMeasured, requestUnanswered } =
  connectionSlice.actions;
export const {
  selectIsOnline,
  selectIsOffline,
  selectClockOffsetMs,
  selectUnansweredRequestCount,
} = connectionSlice.selectors;
