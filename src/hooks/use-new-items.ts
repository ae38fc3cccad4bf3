import { useEffect, useEffectEvent, useRef } from 'react';

/** Reports the items whose key has not appeared before. The first loaded list is the baseline. */
export function useNewItems<Item>(
  items: Item[] | undefined,
  getKey: (item: Item) => string,
  listener: (newItems: [Item, ...Item[]]) => void,
): void {
  const knownKeysRef = useRef<Set<string>>(null);

  const reportNewItems = useEffectEvent((loadedItems: Item[]) => {
    const knownKeys = (knownKeysRef.current ??= new Set(loadedItems.map(getKey)));
    const [firstItem, ...otherItems] = loadedItems.filter((item) => !knownKeys.has(getKey(item)));
    loadedItems.forEach((item) => knownKeys.add(getKey(item)));
    if (firstItem) listener([firstItem, ...otherItems]);
  });

  useEffect(() => {
    if (items) reportNewItems(items);
  }, [items]);
}
