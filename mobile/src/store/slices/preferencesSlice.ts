import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of this device, whoever is signed in. */
export interface Preferences {
  theme: ThemePreference;
  areNotificationsEnabled: boolean;
  hasRequestedNotificationPermission: boolean;
}

const initialState: Preferences = {
  theme: 'system',
  areNotificationsEnabled: true,
  hasRequestedNotificationPermission: false,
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
});

export const { preferencesChanged } = preferencesSlice.actions;
