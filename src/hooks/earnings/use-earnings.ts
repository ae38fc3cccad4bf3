import type { Earning } from '@landau/domain';

import { createEarningQuery, createEarningsQuery, type PaymentStatusFilter } from '@/api-client/queries/earnings';
import { FIRST_PAGE_SIZE } from '@/constants/paging';
import { useRuntime } from '@/context/runtime-context';

import { useLiveQuery } from '../use-live-query';
import { usePagedLiveQuery, type PagedResult } from '../use-paged-live-query';
import { useStoredData } from '../use-stored-data';

/** The first page of the unfiltered list is stored, and is returned until the server has answered. */
export function useEarnings(statusFilter: PaymentStatusFilter): PagedResult<Earning> {
  const { userId } = useRuntime();
  const result = usePagedLiveQuery((maxCount) => createEarningsQuery(userId, statusFilter, maxCount));
  const firstPage = useStoredData('earnings', useLiveQuery(createEarningsQuery(userId, 'all', FIRST_PAGE_SIZE)).data);
  return statusFilter === 'all' ? { ...result, data: result.data ?? firstPage } : result;
}

/** Returns the current state of `initialEarning`, or `initialEarning` itself until the server has answered. */
export function useLiveEarning(initialEarning: Earning): Earning {
  return useLiveQuery(createEarningQuery(initialEarning.id)).data ?? initialEarning;
}
