import { BUNDLED_TRAIL, listTrailPolylines, type Trail } from '@goodspoke/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

type LaunchStatus = 'loading' | 'ready' | 'failed';

interface AppState {
  launchStatus: LaunchStatus;
  trailPolylines: string[];
}

const initialState: AppState = {
  launchStatus: 'loading',
  trailPolylines: listTrailPolylines(BUNDLED_TRAIL),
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
  },
});

export const { launchStatusChanged, trailChanged } = appSlice.actions;

/** Dispatched for a signed-in user at sign-in, launch, resume and reconnection. */
export const synchronizationStarted = createAction<{ userId: string }>(
  'app/synchronizationStarted',
);
