import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RideState } from '../../tracking/RideRecorder';
import { INITIAL_TRACKING_STATUS, type TrackingStatus } from '../../tracking/trackingStatus';

/** A read-only mirror of the tracking controller and the recorder. */
interface TrackingState {
  status: TrackingStatus;
  ride: RideState;
}

const initialState: TrackingState = { status: INITIAL_TRACKING_STATUS, ride: { phase: 'idle' } };

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    trackingStatusChanged: (state, action: PayloadAction<TrackingStatus>) => {
      state.status = action.payload;
    },
    rideChanged: (state, action: PayloadAction<RideState>) => {
      state.ride = action.payload;
    },
  },
});

export const { trackingStatusChanged, rideChanged } = trackingSlice.actions;
