import { type Team, type TeamJoinRequest, type TeamNameRequest, teamSchema } from '@goodspoke/core';
import { toRequestFailure } from '../../api/RequestError';
import type { AppServices } from '../services';
import { baseApi, type Persisted, runUserQuery } from './baseApi';

/** Invalidated also by a failed mutation, which may have committed or been based on stale data. */
const TEAM_TAGS = ['Team', 'Leaderboard'] as const;

const teamQueryApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getCurrentTeam: builder.query<Persisted<{ team: Team | null }>, void>({
      queryFn: (_argument, queryApi) =>
        runUserQuery(queryApi, async ({ services, userId }) => ({
          team: await services.apiClient
            .requestJson(userId, { path: '/teams/current', schema: teamSchema })
            .catch((error: unknown) => {
              if (toRequestFailure(error).code === 'not_in_team') return null;
              throw error;
            }),
          fetchedAtMs: services.platform.clock.getTimeMs(),
        })),
      providesTags: ['Team'],
    }),
  }),
});

interface TeamMutationLifecycle {
  dispatch: (action: ReturnType<typeof teamQueryApi.util.updateQueryData>) => unknown;
  extra: unknown;
  queryFulfilled: Promise<{ data: Team | null }>;
}

/** Shows a mutation's result without waiting for the refetch. */
async function cacheResultingTeam(
  _argument: unknown,
  { dispatch, extra, queryFulfilled }: TeamMutationLifecycle,
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  const fetchedAtMs = (extra as AppServices).platform.clock.getTimeMs();
  dispatch(
    teamQueryApi.util.updateQueryData('getCurrentTeam', undefined, () => ({
      team: result.data,
      fetchedAtMs,
    })),
  );
}

const teamsApi = teamQueryApi.injectEndpoints({
  endpoints: (builder) => ({
    createTeam: builder.mutation<Team, TeamNameRequest>({
      query: (body) => ({ method: 'POST', path: '/teams', body, schema: teamSchema }),
      onQueryStarted: cacheResultingTeam,
      invalidatesTags: TEAM_TAGS,
    }),
    joinTeam: builder.mutation<Team, TeamJoinRequest>({
      query: (body) => ({ method: 'POST', path: '/teams/join', body, schema: teamSchema }),
      onQueryStarted: cacheResultingTeam,
      invalidatesTags: TEAM_TAGS,
    }),
    renameCurrentTeam: builder.mutation<Team, TeamNameRequest>({
      query: (body) => ({ method: 'PUT', path: '/teams/current', body, schema: teamSchema }),
      onQueryStarted: cacheResultingTeam,
      invalidatesTags: TEAM_TAGS,
    }),
    leaveTeam: builder.mutation<null, void>({
      query: () => ({ method: 'POST', path: '/teams/leave' }),
      onQueryStarted: cacheResultingTeam,
      invalidatesTags: TEAM_TAGS,
    }),
    removeTeamMember: builder.mutation<null, string>({
      query: (userId) => ({ method: 'DELETE', path: `/teams/current/members/${userId}` }),
      invalidatesTags: TEAM_TAGS,
    }),
  }),
});

export const {
  useGetCurrentTeamQuery,
  useCreateTeamMutation,
  useJoinTeamMutation,
  useRenameCurrentTeamMutation,
  useLeaveTeamMutation,
  useRemoveTeamMemberMutation,
} = teamsApi;
