import { sortNaturally, type DayLoad, type Invite, type Member } from '@janitorial/domain';
import { onlineQueries } from '../store/onlineQueries';
import type { Workspace } from '../workspace';

const TOPICS = ['members', 'invites', 'workload'] as const;

const queries = onlineQueries.enhanceEndpoints({ addTagTypes: TOPICS }).injectEndpoints({
  endpoints: (build) => ({
    members: build.query<Member[], void>({
      query: () => async (api) =>
        sortNaturally(await api.members(), ({ displayName }) => displayName),
      providesTags: ['members'],
      keepUnusedDataFor: 0,
    }),
    invites: build.query<Invite[], void>({
      query: () => async (api) =>
        sortNaturally(
          (await api.invites()).filter(({ status }) => status === 'pending'),
          ({ email }) => email,
        ),
      providesTags: ['invites'],
      keepUnusedDataFor: 0,
    }),
    dayLoads: build.query<DayLoad[], string>({
      query: (day) => (api) => api.dayWorkload(day),
      providesTags: ['workload'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useMembersQuery, useInvitesQuery, useDayLoadsQuery } = queries;

/** Fetches again what is shown of these topics, after any fetch that is under way. */
export function markStale({ store }: Workspace, ...topics: (typeof TOPICS)[number][]): void {
  store.dispatch(queries.util.invalidateTags(topics));
}
