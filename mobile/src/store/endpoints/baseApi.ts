import { type BaseQueryApi, type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import {
  createSignedOutError,
  type RequestFailure,
  toRequestFailure,
} from '../../api/RequestError';
import type { ApiRequest } from '../../api/sendRequest';
import type { AppServices } from '../services';
import type { SessionState } from '../slices/sessionSlice';

/** All are invalidated at each synchronisation and after each upload or deletion. */
export const SERVER_TAGS = [
  'Admin',
  'Challenge',
  'History',
  'Leaderboard',
  'Prizes',
  'Stats',
  'Team',
] as const;
/** Queries that read SQLite. */
const LOCAL_TAGS = ['LocalJourneys', 'LocalGuide'] as const;

/** The result of a request with `isPersisted`. It is kept in AsyncStorage for offline use. */
export type Persisted<Data> = Data & { fetchedAtMs: number };

interface EndpointRequest extends ApiRequest<unknown> {
  isPersisted?: boolean;
}

interface QueryContext {
  services: AppServices;
  userId: string;
  dispatch: BaseQueryApi['dispatch'];
}

type QueryResult<Data> = { data: Data } | { error: RequestFailure };

/** Adapts `operation` to a `queryFn` that runs for the signed-in user. */
export async function runUserQuery<Data>(
  { extra, getState, dispatch }: BaseQueryApi,
  operation: (context: QueryContext) => Promise<Data>,
): Promise<QueryResult<Data>> {
  try {
    const userId = (getState() as { session: SessionState }).session.user?.id;
    if (!userId) throw createSignedOutError();
    return { data: await operation({ services: extra as AppServices, userId, dispatch }) };
  } catch (error) {
    return { error: toRequestFailure(error) };
  }
}

const sendEndpointRequest: BaseQueryFn<EndpointRequest, unknown, RequestFailure> = (
  request,
  queryApi,
) =>
  runUserQuery(queryApi, async ({ services, userId }) => {
    const data = (await services.apiClient.requestJson(userId, request)) ?? null;
    return request.isPersisted
      ? { ...data, fetchedAtMs: services.platform.clock.getTimeMs() }
      : data;
  });

/** Each resource adds its endpoints with `injectEndpoints`, in its own file. */
export const baseApi = createApi({
  baseQuery: sendEndpointRequest,
  tagTypes: [...SERVER_TAGS, ...LOCAL_TAGS],
  // The default waits for every running query, so a slow request would delay SQLite queries.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
