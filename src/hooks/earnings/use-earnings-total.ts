import { SECOND_MS, type TimeRange } from '@landau/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { createEarningsQuery, fetchEarningsTotal, type EarningsTotal } from '@/api-client/queries/earnings';
import { FIRST_PAGE_SIZE } from '@/constants/paging';
import { useRuntime } from '@/context/runtime-context';
import { useServices } from '@/context/services-context';

import { useIsOffline } from '../use-connection';
import { useLiveQuery } from '../use-live-query';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

interface TotalResult {
  total: EarningsTotal | undefined;
  /** True when `total` is undefined because the server cannot be reached or has failed. The request is retried. */
  isUnavailable: boolean;
}

/** The previous total is returned during a refresh, so give the calling component a new `key` when an argument changes. */
export function useEarningsTotal(range: TimeRange, currency: string): TotalResult {
  const { api } = useServices();
  const { userId } = useRuntime();
  const isOffline = useIsOffline();
  // An aggregation has no listener. A new earning changes the ids of the first page, and so the query key.
  const firstPage = useLiveQuery(createEarningsQuery(userId, 'all', FIRST_PAGE_SIZE));
  const newestIds = firstPage.data?.map((earning) => earning.id);

  const { data: total, isError } = useQuery({
    queryKey: ['earnings-total', range, currency, newestIds],
    queryFn: () => fetchEarningsTotal(api, { driverId: userId, currency, range }),
    enabled: newestIds !== undefined && !isOffline,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    gcTime: 0,
  });

  return { total, isUnavailable: total === undefined && (isError || isOffline || firstPage.error !== undefined) };
}
