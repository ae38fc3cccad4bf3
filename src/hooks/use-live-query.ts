import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { LiveResult } from '@/api-client/listener-registry';
import type { LiveQuery } from '@/api-client/live-query';
import { useRuntime } from '@/context/runtime-context';

/** Runs the listener of `query` while mounted. `query` can be a new object on each render; only its key is compared. */
export function useLiveQuery<Data>(query: LiveQuery<Data>): LiveResult<Data> {
  const { listeners } = useRuntime();
  const retainQuery = useEffectEvent(() => listeners.retainListener(query));
  useEffect(() => retainQuery(), [query.key]);

  return useQuery<LiveResult<Data>>({ queryKey: [query.key], queryFn: skipToken }).data ?? {};
}
