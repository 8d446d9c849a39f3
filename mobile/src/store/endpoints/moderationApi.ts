import {
  type Journey,
  type JourneyPage,
  journeyPageSchema,
  type JourneyRejection,
  journeySchema,
  type ModeratedTeam,
  type ModeratedTeamPage,
  moderatedTeamPageSchema,
  moderatedTeamSchema,
  type ModeratedUser,
  type ModeratedUserPage,
  moderatedUserPageSchema,
  moderatedUserSchema,
  type TeamNameRequest,
  type UserRename,
} from '@goodspoke/core';
import { baseApi, SERVER_TAGS } from './baseApi';
import { CURSOR_PAGING_OPTIONS } from './cursorPaging';

/** Responses hold other users' addresses and journeys, so none is persisted on the device. */
const moderationApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    searchModeratedUsers: builder.infiniteQuery<ModeratedUserPage, string, string>({
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      query: ({ queryArg: query, pageParam: cursor }) => ({
        path: '/admin/users',
        query: { query, cursor },
        schema: moderatedUserPageSchema,
      }),
      providesTags: ['Admin'],
    }),
    getModeratedUser: builder.query<ModeratedUser, string>({
      query: (userId) => ({ path: `/admin/users/${userId}`, schema: moderatedUserSchema }),
      providesTags: ['Admin'],
    }),
    renameModeratedUser: builder.mutation<ModeratedUser, UserRename & { userId: string }>({
      query: ({ userId, ...body }) => ({
        method: 'PUT',
        path: `/admin/users/${userId}`,
        body,
        schema: moderatedUserSchema,
      }),
      invalidatesTags: SERVER_TAGS,
    }),
    listModeratedJourneys: builder.infiniteQuery<JourneyPage, string, string>({
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      query: ({ queryArg: userId, pageParam: cursor }) => ({
        path: `/admin/users/${userId}/journeys`,
        query: { cursor },
        schema: journeyPageSchema,
      }),
      providesTags: ['Admin'],
    }),
    getModeratedJourney: builder.query<Journey, string>({
      query: (journeyId) => ({ path: `/admin/journeys/${journeyId}`, schema: journeySchema }),
      providesTags: ['Admin'],
    }),
    rejectJourney: builder.mutation<Journey, JourneyRejection & { journeyId: string }>({
      query: ({ journeyId, ...body }) => ({
        method: 'POST',
        path: `/admin/journeys/${journeyId}/reject`,
        body,
        schema: journeySchema,
      }),
      invalidatesTags: SERVER_TAGS,
    }),
    searchModeratedTeams: builder.infiniteQuery<ModeratedTeamPage, string, string>({
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      query: ({ queryArg: query, pageParam: cursor }) => ({
        path: '/admin/teams',
        query: { query, cursor },
        schema: moderatedTeamPageSchema,
      }),
      providesTags: ['Admin'],
    }),
    renameModeratedTeam: builder.mutation<ModeratedTeam, TeamNameRequest & { teamId: string }>({
      query: ({ teamId, ...body }) => ({
        method: 'PUT',
        path: `/admin/teams/${teamId}`,
        body,
        schema: moderatedTeamSchema,
      }),
      invalidatesTags: SERVER_TAGS,
    }),
  }),
});

export const {
  useSearchModeratedUsersInfiniteQuery,
  useGetModeratedUserQuery,
  useRenameModeratedUserMutation,
  useListModeratedJourneysInfiniteQuery,
  useGetModeratedJourneyQuery,
  useRejectJourneyMutation,
  useSearchModeratedTeamsInfiniteQuery,
  useRenameModeratedTeamMutation,
} = moderationApi;
