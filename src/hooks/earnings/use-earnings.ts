import type { Earning } from '@landau/domain';

import { createEarningQuery, createEarningsQuery, type PaymentStatusFilter } from '@/api-client/queries/earnings';
import { useRuntime } from '@/context/runtime-context';

import { useLiveQuery } from '../use-live-query';
import { usePagedLiveQuery, type PagedResult } from '../use-paged-live-query';

export function useEarnings(statusFilter: PaymentStatusFilter): PagedResult<Earning> {
  const { userId } = useRuntime();
  return usePagedLiveQuery((maxCount) => createEarningsQuery(userId, statusFilter, maxCount));
}

/** Returns the current state of `initialEarning`, or `initialEarning` itself until the server has answered. */
export function useLiveEarning(initialEarning: Earning): Earning {
  return useLiveQuery(createEarningQuery(initialEarning.id)).data ?? initialEarning;
}
