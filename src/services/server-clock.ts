import { SECOND_MS } from '@landau/domain';
import * as v from 'valibot';

import type { Unsubscribe } from './platform';
import { createStoredValue, getDeviceKey, type KeyValueStorage } from './storage';

/** The device clock, corrected by its stored offset from the server's. All times are epoch milliseconds. */
export type ServerClock = ReturnType<typeof createServerClock>;

export function createServerClock(storage: KeyValueStorage, getDeviceTime: () => number) {
  const storedOffset = createStoredValue(storage, getDeviceKey('clock-offset'), v.number());
  const storedTime = createStoredValue(storage, getDeviceKey('clock-time'), v.number());
  const listeners = new Set<() => void>();
  const correctionListeners = new Set<(correctionMs: number) => void>();
  let offsetMs = 0;
  let lastDeviceTimeMs = 0;
  let loadPromise: Promise<void> | undefined;
  let tickInterval: ReturnType<typeof setInterval> | undefined;

  const notifySubscribers = () => listeners.forEach((listener) => listener());

  function adjustOffset(adjustmentMs: number): void {
    offsetMs += adjustmentMs;
    storedOffset.write(offsetMs).catch(console.error);
  }

  /** A device clock that has run backwards was set, so the offset absorbs the step. That needs no connection. */
  function readDeviceTime(): number {
    const deviceTimeMs = getDeviceTime();
    if (deviceTimeMs < lastDeviceTimeMs) adjustOffset(lastDeviceTimeMs - deviceTimeMs);
    return (lastDeviceTimeMs = deviceTimeMs);
  }

  const getTime = () => Math.floor(readDeviceTime() + offsetMs);
  const storeTime = () => storedTime.write(getTime()).catch(console.error);

  async function readOffset(): Promise<void> {
    offsetMs = (await storedOffset.read()) ?? 0;
    const backwardsStepMs = ((await storedTime.read()) ?? 0) - getTime();
    if (backwardsStepMs > 0) adjustOffset(backwardsStepMs);
  }

  return {
    /** Reads the stored offset. Only the first call does any work. */
    loadOffset: () => (loadPromise ??= readOffset().catch(console.error)),
    getTime,
    /** Makes the current time the earliest of the next process, whose device clock may have been set back. */
    storeTime,
    getOffset(): number {
      readDeviceTime();
      return offsetMs;
    },
    /** Measures the offset with `fetchServerTime`, and rejects when that rejects. */
    async synchronizeOffset(fetchServerTime: () => Promise<number>): Promise<void> {
      const requestTimeMs = readDeviceTime();
      const serverTimeMs = await fetchServerTime();
      const minOffsetMs = serverTimeMs - readDeviceTime();
      const maxOffsetMs = serverTimeMs - requestTimeMs;
      // The true offset is inside these bounds, so clamping never increases the error, however slow the response was.
      const correctionMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs) - offsetMs;
      if (correctionMs === 0) return;

      adjustOffset(correctionMs);
      void storeTime();
      correctionListeners.forEach((listener) => listener(correctionMs));
      notifySubscribers();
    },
    /** Calls `listener` when `synchronizeOffset` moves the time by `correctionMs`. */
    onCorrection(listener: (correctionMs: number) => void): Unsubscribe {
      correctionListeners.add(listener);
      return () => correctionListeners.delete(listener);
    },
    /** Calls `listener` every second, after a correction, and on `notifySubscribers`. */
    subscribe(listener: () => void): Unsubscribe {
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

/**
 * Returns a function that adds a negative `correctionMs` to those of `timesMs` that were read from the wrong clock.
 * They are the latest ones: each is after `nowMs`, or after its corrected successor.
 */
export function createTimeCorrection(timesMs: number[], nowMs: number, correctionMs: number) {
  let maxCorrectTimeMs = nowMs;
  for (const timeMs of [...timesMs].sort((first, second) => second - first)) {
    if (timeMs > maxCorrectTimeMs) maxCorrectTimeMs = Math.min(maxCorrectTimeMs, timeMs + correctionMs);
  }
  return (timeMs: number) => (timeMs > maxCorrectTimeMs ? timeMs + correctionMs : timeMs);
}
