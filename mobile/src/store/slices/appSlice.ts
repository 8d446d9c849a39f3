import { BUNDLED_TRAIL, listTrailPolylines, type Trail } from '@goodspoke/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

type LaunchStatus = 'loading' | 'ready' | 'failed';

interface AppState {
  launchStatus: LaunchStatus;
  trailPolylines: string[];
  /** True from an account deletion until the next sign-in or launch. */
  isAccountDeleted: boolean;
}

const initialState: AppState = {
  launchStatus: 'loading',
  trailPolylines: listTrailPolylines(BUNDLED_TRAIL),
  isAccountDeleted: false,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    launchStatusChanged: (state, action: PayloadAction<LaunchStatus>) => {
      state.launchStatus = action.payload;
    },
    trailChanged: (state, action: PayloadAction<Trail>) => {
      state.trailPolylines = listTrailPolylines(action.payload);
    },
    accountDeleted: (state) => {
      state.isAccountDeleted = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state) => {
      state.isAccountDeleted = false;
    }),
});

export const { launchStatusChanged, trailChanged, accountDeleted } = appSlice.actions;

/** Dispatched for a signed-in user at sign-in, launch, resume and reconnection. */
export const synchronizationStarted = createAction<{ userId: string }>(
  'app/synchronizationStarted',
);
