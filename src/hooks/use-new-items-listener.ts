import { useEffect, useEffectEvent } from 'react';

import type { LiveQuery } from '@/api-client/live-query';
import { useRuntime } from '@/context/runtime-context';

/** Reports the documents that join `query`. When nothing is stored, the first snapshot is the baseline. */
export function useNewItemsListener<Item extends { id: string }>(
  query: LiveQuery<Item[]>,
  listener: (newItems: Item[]) => void,
): void {
  const { listeners } = useRuntime();
  const handleNewItems = useEffectEvent(listener);

  const subscribeToQuery = useEffectEvent(() => {
    const initialItems = listeners.getData(query);
    const knownIds = new Set(initialItems?.map((item) => item.id));
    let hasBaseline = initialItems !== undefined;

    return listeners.retain(query, (items) => {
      const newItems = items.filter((item) => !knownIds.has(item.id));
      newItems.forEach((item) => knownIds.add(item.id));
      if (hasBaseline && newItems.length > 0) handleNewItems(newItems);
      hasBaseline = true;
    });
  });
  useEffect(() => subscribeToQuery(), [query.key]);
}
