import { SECOND_MS } from '@landau/domain';
import * as v from 'valibot';

import type { Unsubscribe } from './platform';
import { createStoredValue, getDeviceKey, type KeyValueStorage } from './storage';

/** The device clock, corrected by its stored offset from the server's. All times are epoch milliseconds. */
export interface ServerClock {
  /** Reads the stored offset. Only the first call does any work. */
  loadOffset(): Promise<void>;
  getTime(): number;
  getOffset(): number;
  toServerTime(deviceTimeMs: number): number;
  /** Measures the offset with `fetchServerTime`, and rejects when that rejects. */
  synchronizeOffset(fetchServerTime: () => Promise<number>): Promise<void>;
  /** Calls `listener` every second, when the offset changes, and on `notifySubscribers`. */
  subscribe(listener: () => void): Unsubscribe;
  notifySubscribers(): void;
}

export function createServerClock(storage: KeyValueStorage, getDeviceTime: () => number): ServerClock {
  const storedOffset = createStoredValue(storage, getDeviceKey('clock-offset'), v.number());
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  let loadPromise: Promise<void> | undefined;
  let tickInterval: ReturnType<typeof setInterval> | undefined;

  const notifySubscribers = () => listeners.forEach((listener) => listener());
  const toServerTime = (deviceTimeMs: number) => Math.floor(deviceTimeMs + offsetMs);

  return {
    loadOffset() {
      loadPromise ??= storedOffset.read().then((storedOffsetMs = 0) => {
        offsetMs = storedOffsetMs;
      }, console.error);
      return loadPromise;
    },
    getTime: () => toServerTime(getDeviceTime()),
    getOffset: () => offsetMs,
    toServerTime,
    async synchronizeOffset(fetchServerTime) {
      const requestTimeMs = getDeviceTime();
      const serverTimeMs = await fetchServerTime();
      const minOffsetMs = serverTimeMs - getDeviceTime();
      const maxOffsetMs = serverTimeMs - requestTimeMs;
      // The true offset is inside these bounds, so clamping never increases the error, however slow the response was.
      const clampedOffsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
      if (clampedOffsetMs === offsetMs) return;

      offsetMs = clampedOffsetMs;
      notifySubscribers();
      await storedOffset.write(offsetMs).catch(console.error);
    },
    subscribe(listener) {
      if (listeners.size === 0) tickInterval = setInterval(notifySubscribers, SECOND_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(tickInterval);
      };
    },
    notifySubscribers,
  };
}
