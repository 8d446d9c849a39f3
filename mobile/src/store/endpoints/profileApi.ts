import { type User, userSchema, type UserUpdate } from '@goodspoke/core';
import { userReceived } from '../slices/sessionSlice';
import { baseApi, runUserQuery } from './baseApi';

const profileApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    updateProfile: builder.mutation<User, UserUpdate>({
      queryFn: (body, queryApi) =>
        runUserQuery(queryApi, async ({ services, userId, dispatch }) => {
          const user = await services.apiClient.requestJson(userId, {
            method: 'PUT',
            path: '/me',
            body,
            schema: userSchema,
          });
          dispatch(userReceived(user));
          return user;
        }),
      invalidatesTags: (user) => (user ? ['Stats', 'Leaderboard', 'Team', 'Prizes'] : []),
    }),
    requestDataExport: builder.mutation<null, void>({
      query: () => ({ method: 'POST', path: '/me/export' }),
    }),
  }),
});

export const { useUpdateProfileMutation, useRequestDataExportMutation } = profileApi;
