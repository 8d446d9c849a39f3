import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from './endpoints/baseApi';
import type { AppServices } from './services';
import { appSlice } from './slices/appSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { responseCacheSlice } from './slices/responseCacheSlice';
import { sessionSlice } from './slices/sessionSlice';
import { trackingSlice } from './slices/trackingSlice';

export const rootReducer = combineSlices(
  appSlice,
  sessionSlice,
  preferencesSlice,
  trackingSlice,
  responseCacheSlice,
  baseApi,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  AppServices,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;
