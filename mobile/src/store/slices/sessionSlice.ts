import type { User, UserUpdate } from '@goodspoke/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings that apply at once, also offline, and reach the server at the next synchronisation. */
export type QueuedUserUpdate = Pick<UserUpdate, 'units' | 'trackingMode'>;

export interface SessionState {
  user: User | null;
  /** The server refused the refresh token. `user` remains, so that recording continues. */
  isExpired: boolean;
  queuedUpdate: QueuedUserUpdate | null;
}

const initialState: SessionState = { user: null, isExpired: false, queuedUpdate: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, action: PayloadAction<SessionState>) => action.payload,
    sessionStarted: (state, action: PayloadAction<User>) => {
      state.user = { ...action.payload, ...state.queuedUpdate };
      state.isExpired = false;
    },
    sessionExpired: (state, { payload: userId }: PayloadAction<string>) => {
      if (state.user?.id === userId) state.isExpired = true;
    },
    sessionEnded: () => initialState,
    userReceived: (state, action: PayloadAction<User>) => {
      if (state.user?.id === action.payload.id) {
        Object.assign(state.user, action.payload, state.queuedUpdate);
      }
    },
    userUpdateQueued: (state, action: PayloadAction<QueuedUserUpdate>) => {
      if (!state.user) return;
      Object.assign(state.user, action.payload);
      state.queuedUpdate = { ...state.queuedUpdate, ...action.payload };
    },
    queuedUpdateSent: (state) => {
      state.queuedUpdate = null;
    },
  },
});

export const {
  sessionRestored,
  sessionStarted,
  sessionExpired,
  sessionEnded,
  userReceived,
  userUpdateQueued,
  queuedUpdateSent,
} = sessionSlice.actions;
