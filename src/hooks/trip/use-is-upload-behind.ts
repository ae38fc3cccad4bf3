import { useClockValue } from '../use-clock-value';
import { useIsOffline } from '../use-connection';

/** True when the app is offline, or when the oldest entry of a queue has waited for more than `maxDelayMs`. */
export function useIsUploadBehind(oldestTimeMs: number | undefined, maxDelayMs: number): boolean {
  const isDelayed = useClockValue((nowMs) => oldestTimeMs !== undefined && nowMs - oldestTimeMs > maxDelayMs);
  return useIsOffline() || isDelayed;
}
