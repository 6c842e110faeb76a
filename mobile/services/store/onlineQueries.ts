import { createApi } from '@reduxjs/toolkit/query/react';
import type { Api } from '../api/endpoints';
import { failureCodeOf, type FailureCode } from '../api/failure';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';

const callApi: BaseQueryFn<(api: Api) => Promise<unknown>, unknown, FailureCode> = (
  call,
  { extra },
) =>
  call(extra as Api).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: failureCodeOf(error) }),
  );

/** Server data that needs a connection and is never stored. Features inject their endpoints. */
export const onlineQueries = createApi({
  reducerPath: 'online',
  baseQuery: callApi,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
