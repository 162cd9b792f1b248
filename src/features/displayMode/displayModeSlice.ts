import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DisplayKind } from '../../../common/display';
import { signedOut } from '../auth/authSlice';

const MAX_FAILED_PIN_COUNT = 5;
const PIN_LOCKOUT_MS = 60_000;

export interface DisplayMode {
  kind: DisplayKind;
  /** A display token. The mode never uses the staff token. */
  token: string;
  pin: string;
}

export interface DisplayModeState {
  mode: DisplayMode | null;
  failedPinCount: number;
  /** Epoch milliseconds. */
  pinLockedUntil: number;
}

const initialState: DisplayModeState = { mode: null, failedPinCount: 0, pinLockedUntil: 0 };

export const displayModeSlice = createSlice({
  name: 'displayMode',
  initialState,
  reducers: {
    displayModeStarted: (_state, action: PayloadAction<DisplayMode>) => ({
      ...initialState,
      mode: action.payload,
    }),
    displayModeEnded: () => initialState,
    /** The payload is the time of the attempt. Past the limit, each wrong PIN locks again. */
    pinRefused(state, action: PayloadAction<number>) {
      state.failedPinCount += 1;
      if (state.failedPinCount >= MAX_FAILED_PIN_COUNT) {
        state.pinLockedUntil = action.payload + PIN_LOCKOUT_MS;
      }
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectDisplayMode: (state) => state.mode,
  },
});

export const { displayModeStarted, displayModeEnded, pinRefused } = displayModeSlice.actions;
export const { selectDisplayMode } = displayModeSlice.selectors;
