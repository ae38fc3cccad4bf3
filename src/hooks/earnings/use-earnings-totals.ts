import { SECOND_MS } from '@landau/domain';
import { useQuery } from '@tanstack/react-query';

import { createEarningsQuery, fetchEarningsTotal } from '@/api-client/queries/earnings';
import { FIRST_PAGE_SIZE } from '@/constants/paging';
import { useFormatter } from '@/context/formatter-context';
import { useRuntime } from '@/context/runtime-context';

import { useOperator } from '../use-account';
import { useIsOffline } from '../use-connection';
import { useLiveQuery } from '../use-live-query';
import { useStoredData } from '../use-stored-data';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/** The totals of the operator's current week and month. One is undefined until it has been loaded for its period. */
export function useEarningsTotals() {
  const { api, clock, userId } = useRuntime();
  const { calendar, today } = useFormatter();
  const { currency } = useOperator();
  const isOffline = useIsOffline();
  const ranges = [calendar.getWeekRange(today), calendar.getMonthRange(today)];
  // An aggregation has no listener. A new earning changes the ids of the first page, and so the query key.
  const firstPage = useLiveQuery(createEarningsQuery(userId, 'all', FIRST_PAGE_SIZE));
  const newestIds = firstPage.data?.map((earning) => earning.id);

  const { data, isError } = useQuery({
    queryKey: ['earnings-totals', ranges, currency, newestIds],
    queryFn: async () => ({
      fetchedAtMs: clock.getTime(),
      totals: await Promise.all(ranges.map((range) => fetchEarningsTotal(api, { driverId: userId, currency, range }))),
    }),
    enabled: newestIds !== undefined && !isOffline,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    gcTime: 0,
  });
  const result = useStoredData('earningsTotals', data);
  const [weekTotal, monthTotal] = ranges.map(({ startMs, endMs }) =>
    result?.totals.find(
      (total) => total.range.startMs === startMs && total.range.endMs === endMs && total.currency === currency,
    ),
  );

  return {
    weekTotal,
    monthTotal,
    fetchedAtMs: result?.fetchedAtMs,
    /** The server cannot be reached or has failed, so the totals are not being updated. The request is retried. */
    isStale: isError || isOffline || firstPage.error !== undefined,
  };
}
