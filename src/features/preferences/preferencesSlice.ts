import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | 'pt-BR' | 'en';

/** Choices of this device. Settings of the whole business live on the server. */
export interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  isJoinSoundOn: boolean;
  isJoinerNameSpoken: boolean;
  servicePointId: string | null;
  queueId: string | null;
  /** The setup checklist's state, by business, because another account may sign in here. */
  printedPosterBusinessId: string | null;
  dismissedChecklistBusinessId: string | null;
}

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  isJoinSoundOn: true,
  isJoinerNameSpoken: true,
  servicePointId: null,
  queueId: null,
  printedPosterBusinessId: null,
  dismissedChecklistBusinessId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectPreferences: (state) => state,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
