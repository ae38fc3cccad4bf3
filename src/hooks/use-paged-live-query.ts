import { useState } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';
import type { LiveQuery } from '@/api-client/live-query';
import { FIRST_PAGE_SIZE } from '@/constants/paging';

import { useLiveQuery } from './use-live-query';

export interface PagedResult<Item> extends LiveResult<Item[]> {
  isLoadingMore: boolean;
  /** Does nothing while a page is loading, or after the last page. */
  loadMore(): void;
}

/**
 * Pages by raising the limit of one listener, so that every loaded row stays live. A new limit downloads the earlier
 * rows again; doubling it keeps the total under twice the rows loaded.
 */
export function usePagedLiveQuery<Item>(createQuery: (maxCount: number) => LiveQuery<Item[]>): PagedResult<Item> {
  const firstPageKey = createQuery(FIRST_PAGE_SIZE).key;
  const [lastRequest, setLastRequest] = useState<{ firstPageKey: string; maxCount: number; previousItems: Item[] }>();
  const request = lastRequest?.firstPageKey === firstPageKey ? lastRequest : undefined;
  const maxCount = request?.maxCount ?? FIRST_PAGE_SIZE;
  const { data, error } = useLiveQuery(createQuery(maxCount));

  return {
    data: data ?? request?.previousItems,
    error,
    isLoadingMore: request !== undefined && data === undefined,
    loadMore() {
      if (data?.length === maxCount) setLastRequest({ firstPageKey, maxCount: maxCount * 2, previousItems: data });
    },
  };
}
