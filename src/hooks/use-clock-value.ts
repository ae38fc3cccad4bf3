import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/services-context';

/**
 * Returns a value derived from the server's time, and renders again only when that value changes.
 * `select` must be coarser than a millisecond: return a label or a flag, not the time itself.
 */
export function useClockValue<Value extends string | number | boolean | null>(select: (nowMs: number) => Value): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getTime()));
}
