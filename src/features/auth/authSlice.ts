import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface AuthState {
  token: string | null;
  /** The user whom the cache belongs to. It outlives a refused token, as the cache does. */
  userId: string | null;
  /** True when the server refused the token, so that Sign-in can say why it is shown. */
  isSessionExpired: boolean;
}

const initialState: AuthState = { token: null, userId: null, isSessionExpired: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<{ token: string; userId: string }>) => ({
      ...action.payload,
      isSessionExpired: false,
    }),
    signedOut: () => initialState,
    /** The payload is the refused token: a late 401 must not end a newer session. */
    tokenRefused(state, action: PayloadAction<string>) {
      if (state.token === action.payload) {
        state.token = null;
        state.isSessionExpired = true;
      }
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedIn: (state) => state.token !== null,
    selectIsSessionExpired: (state) => state.isSessionExpired,
    selectSignedInUserId: (state) => (state.token === null ? null : state.userId),
  },
});

export const { signedIn, signedOut, tokenRefused } = authSlice.actions;
export const { selectToken, selectIsSignedIn, selectIsSessionExpired, selectSignedInUserId } =
  authSlice.selectors;
